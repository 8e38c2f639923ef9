import FileText from 'lucide-react-native/icons/file-text';
import { ListPage } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useDocumentsOf } from '../../services/documents/documents';
import { ChildPicker, ForChosenChild } from '../students/ChildPicker';
import { DocumentCard } from './DocumentCard';

function DocumentsOfChild({ studentId }: { studentId: string }) {
  const { t } = useWords('documents');
  return (
    <ListPage
      title={t('title')}
      subtitle={t('subtitle')}
      toolbar={<ChildPicker />}
      initialRowCount={5}
      read={useDocumentsOf(studentId)}
      empty={{ icon: FileText, title: t('empty'), hint: t('emptyHint') }}
      row={(document) => <DocumentCard document={document} />}
    />
  );
}

export function ChildDocumentsPage() {
  const { t } = useWords('documents');
  return <ForChosenChild title={t('title')}>{(id) => <DocumentsOfChild studentId={id} />}</ForChosenChild>;
}
