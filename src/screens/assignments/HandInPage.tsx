import {
  courseworkEntryId,
  isPastDeadline,
  MOST_SUBMISSION_FILES,
  type CommandInput,
  type Problem,
} from '@rehal/domain';
import { assignmentsCommands } from '@rehal/domain/assignments/commands';
import { askUser, FormPage, Notice, Text, TextField, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useHandInWork, useWorkAndAnswer } from '../../services/assignments/studying';
import { useThisMinute } from '../../services/assignments/useThisMinute';
import { FilesField } from '../files/FilesField';
import type { WorkAndAnswer } from './workParts';

function HandIn({ assignment, submission, studentId }: WorkAndAnswer & { studentId: string }) {
  const { t } = useWords('assignments');
  const { account } = useSession();
  const navigation = useNavigator();
  const now = useThisMinute();
  const handIn = useHandInWork();
  const record = courseworkEntryId(assignment.id, studentId);
  const initial = {
    assignment_id: assignment.id,
    student_id: studentId,
    revision: submission?.revision ?? 0,
    text: submission?.text ?? '',
    file_urls: submission?.file_urls ?? [],
    accepts_late: false,
  };
  // The server raises the warning, since the phone's clock may be wrong.
  const send = (input: CommandInput<'handInWork'>) =>
    handIn.run(input).catch(async (problem: Problem) => {
      const warning = { title: t('turnsLate.title'), body: t('turnsLate.body'), confirm: t('turnsLate.confirm') };
      if (problem.reason !== 'work-would-be-late' || !(await askUser(warning))) throw problem;
      return handIn.run({ ...input, accepts_late: true });
    });
  const form = useSavingForm({
    schema: assignmentsCommands.handInWork.input,
    initial,
    keepAs: `submission/${account.id}/${record}`,
    save: send,
    onSaved() {
      toast(t('sent'));
      navigation.goBack();
    },
  });
  return (
    <FormPage
      title={t(submission ? 'handInAgain' : 'handIn')}
      subtitle={assignment.title}
      form={form}
      submitLabel={t('common:send')}
    >
      {isPastDeadline(assignment, now) && <Notice text={t('duePassed')} />}
      {assignment.instructions ? <Text ink="muted">{assignment.instructions}</Text> : null}
      <TextField kind="paragraphs" lines={8} label={t('answer')} {...form.field('text')} />
      <FilesField
        label={t('files')}
        hint={t('filesHint')}
        collection="submissions"
        record={record}
        most={MOST_SUBMISSION_FILES}
        {...form.field('file_urls')}
      />
    </FormPage>
  );
}

export function HandInPage() {
  const { t } = useWords('assignments');
  const { id, studentId } = useParams<'HandIn'>();
  const read = useWorkAndAnswer(id, studentId);
  return (
    <WhenLoaded title={t('handIn')} read={read}>
      {(work) => <HandIn key={id} {...work} studentId={studentId} />}
    </WhenLoaded>
  );
}
