import { courseworkEntryId, isPastDeadline, type CommandInput, type Problem } from '@rehal/domain';
import { assignmentsCommands } from '@rehal/domain/assignments/commands';
import { askUser, FormPage, Notice, Text, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useSubmitAnswer, useWorkAndAnswer } from '../../services/assignments/studying';
import { useThisMinute } from '../../services/assignments/useThisMinute';
import { AnswerFields } from './AnswerFields';
import type { WorkAndAnswer } from './workParts';

function HandIn({ assignment, submission, studentId }: WorkAndAnswer & { studentId: string }) {
  const { t } = useWords('assignments');
  const { account } = useSession();
  const navigation = useNavigator();
  const now = useThisMinute();
  const handIn = useSubmitAnswer();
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
  const send = (input: CommandInput<'submitAnswer'>) =>
    handIn.run(input).catch(async (problem: Problem) => {
      const warning = { title: t('turnsLate.title'), body: t('turnsLate.body'), confirm: t('turnsLate.confirm') };
      if (problem.reason !== 'work-would-be-late' || !(await askUser(warning))) throw problem;
      return handIn.run({ ...input, accepts_late: true });
    });
  const form = useSavingForm({
    schema: assignmentsCommands.submitAnswer.input,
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
      <AnswerFields
        assignmentId={assignment.id}
        studentId={studentId}
        textField={form.field('text')}
        filesField={form.field('file_urls')}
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
