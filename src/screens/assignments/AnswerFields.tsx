import { courseworkEntryId, MAX_SUBMISSION_FILES } from '@rehal/domain';
import { TextField, type Editable } from '../../components';
import { useWords } from '../../hooks/useWords';
import { FilesField } from '../files/FilesField';

interface Props {
  assignmentId: string;
  studentId: string;
  textField: Omit<Editable<string>, 'label'>;
  filesField: Omit<Editable<string[]>, 'label'>;
}

export function AnswerFields({ assignmentId, studentId, textField, filesField }: Props) {
  const { t } = useWords('assignments');
  return (
    <>
      <TextField kind="paragraphs" lines={8} label={t('answer')} {...textField} />
      <FilesField
        label={t('files')}
        hint={t('filesHint')}
        collection="submissions"
        record={courseworkEntryId(assignmentId, studentId)}
        most={MAX_SUBMISSION_FILES}
        {...filesField}
      />
    </>
  );
}
