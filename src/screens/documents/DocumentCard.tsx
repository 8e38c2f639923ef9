import { schoolDate, type IssuedDocument } from '@rehal/domain';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Button, dotted, ItemCard, Line, Text } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useOpenFile } from '../../services/files/stored';
import { preventLineBreaks } from '../../utils/preventLineBreaks';

interface Props {
  document: IssuedDocument;
  namesStudent?: boolean;
  onVoid?: () => void;
}

export function DocumentCard({ document, namesStudent, onVoid }: Props) {
  const { t, show } = useWords('documents');
  const { zone } = useSchool();
  const download = useOpenFile();
  const { void_reason: reason } = document;
  const owner = namesStudent ? `${dotted(document.student_name, document.class_name)}\n` : '';
  const issueDate = show.day(schoolDate(new Date(document.created_at), zone));
  return (
    <ItemCard
      icon={document.type === 'receipt' ? ReceiptText : FileText}
      title={document.title}
      facts={owner + dotted(document.number, preventLineBreaks(issueDate))}
    >
      {reason !== null && (
        <Text kind="label" ink="bad">
          {t('void.because', { reason })}
        </Text>
      )}
      <Line>
        {onVoid && document.layout === 'letter' && reason === null && (
          <Button kind="quiet" size="share" label={t('void.action')} needsNetwork onPress={onVoid} />
        )}
        <Button
          kind="soft"
          size="share"
          icon={Download}
          label={t('common:download')}
          busy={download.busy}
          needsNetwork
          onPress={() => download.run(document.pdf_url)}
        />
      </Line>
    </ItemCard>
  );
}
