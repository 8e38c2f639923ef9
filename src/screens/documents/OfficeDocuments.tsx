import type { IssuedDocument } from '@rehal/domain';
import { documentsCommands } from '@rehal/domain/documents/commands';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import {
  Button,
  dotted,
  FilterChips,
  FormSheet,
  ListPage,
  RoundButton,
  TextField,
  type PageProps,
} from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useDocumentsOf, useSchoolDocuments, useVoidLetter } from '../../services/documents/documents';
import { useStudent } from '../../services/school/directory';
import type { Loadable } from '../../utils/loadable';
import { DocumentCard } from './DocumentCard';

function VoidLetterSheet({ letter, onClose }: { letter: IssuedDocument; onClose: () => void }) {
  const { t } = useWords('documents');
  const form = useSavingForm({
    schema: documentsCommands.voidLetter.input,
    initial: { id: letter.id, reason: '' },
    save: useVoidLetter().run,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('void.title')}
      subtitle={dotted(letter.number, letter.student_name)}
      submitLabel={t('void.action')}
      submitKind="danger"
      onClose={onClose}
    >
      <TextField label={t('void.reason')} hint={t('void.hint')} {...form.field('reason')} />
    </FormSheet>
  );
}

interface ListProps extends Pick<PageProps, 'subtitle' | 'toolbar' | 'actions'> {
  read: Loadable<IssuedDocument[]>;
  namesStudent?: boolean;
  onWrite: () => void;
}

function OfficeList({ namesStudent, onWrite, ...page }: ListProps) {
  const { t } = useWords('documents');
  const [voiding, setVoiding] = useState<IssuedDocument | null>(null);
  return (
    <>
      <ListPage
        initialRowCount={5}
        {...page}
        title={t('title')}
        empty={{ icon: FileText, title: t('empty'), hint: t('officeEmptyHint') }}
        footer={<Button icon={FilePlus} label={t('letter.write')} needsNetwork onPress={onWrite} />}
        row={(document) => (
          <DocumentCard document={document} namesStudent={namesStudent} onVoid={() => setVoiding(document)} />
        )}
      />
      {voiding && <VoidLetterSheet letter={voiding} onClose={() => setVoiding(null)} />}
    </>
  );
}

export function SchoolDocumentsPage() {
  const { t } = useWords('documents');
  const navigation = useNavigator();
  const [type, setType] = useState<IssuedDocument['type'] | 'all'>('all');
  const choices = (['all', 'letter', 'receipt'] as const).map((value) => ({ value, label: t(`types.${value}`) }));
  return (
    <OfficeList
      namesStudent
      subtitle={t('subtitle')}
      read={useSchoolDocuments(type)}
      actions={
        <RoundButton icon={Search} label={t('byStudent')} onPress={() => navigation.navigate('DocumentOwners')} />
      }
      toolbar={<FilterChips label={t('type')} choices={choices} value={type} onChange={setType} />}
      onWrite={() => navigation.navigate('LetterRecipients')}
    />
  );
}

export function OwnerDocumentsPage() {
  const { studentId } = useParams<'OwnerDocuments'>();
  const navigation = useNavigator();
  const student = useStudent(studentId).data;
  return (
    <OfficeList
      subtitle={dotted(student?.name, student?.class_name)}
      read={useDocumentsOf(studentId)}
      onWrite={() => navigation.navigate('NewLetter', { studentId })}
    />
  );
}
