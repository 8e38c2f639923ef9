import { schoolDate, schoolTime, type WorkSubmission } from '@rehal/domain';
import { assignmentsCommands } from '@rehal/domain/assignments/commands';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { askUser, ClockField, DayField, dotted, FormPage, Notice, RoundButton, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useWorkAndAnswer } from '../../services/assignments/studying';
import { useCorrectAnswer, useDeleteAnswer } from '../../services/assignments/teaching';
import { useThisMinute } from '../../services/assignments/useThisMinute';
import { useStudent } from '../../services/school/directory';
import { AnswerFields } from './AnswerFields';
import type { WorkAndAnswer } from './workParts';

function AnswerCorrectionForm({ assignment, submission, studentId }: WorkAndAnswer & { studentId: string }) {
  const { t, show } = useWords('assignments');
  const { account } = useSession();
  const { zone } = useSchool();
  const navigation = useNavigator();
  const now = useThisMinute();
  const student = useStudent(studentId);
  const deleteAnswer = useDeleteAnswer();
  const isDeleted = useRef(false);
  const submittedAt = new Date(submission?.submitted_at ?? now);
  const form = useSavingForm({
    schema: assignmentsCommands.correctAnswer.input,
    initial: {
      assignment_id: assignment.id,
      student_id: studentId,
      revision: submission?.revision ?? 0,
      text: submission?.text ?? '',
      file_urls: submission?.file_urls ?? [],
      submitted_day: schoolDate(submittedAt, zone),
      submitted_time: schoolTime(submittedAt, zone),
    },
    keepAs: `answer-correction/${account.id}/${assignment.id}/${studentId}`,
    save: useCorrectAnswer().run,
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });

  async function confirmDeletion({ assignment_id, student_id, revision }: WorkSubmission) {
    const question = { title: t('deleteAnswer.title'), body: t('deleteAnswer.body'), confirm: t('common:remove') };
    if (!(await askUser({ ...question, danger: true }))) return;
    await deleteAnswer.run({ assignment_id, student_id, revision });
    isDeleted.current = true;
    form.discard();
    toast(t('common:removed'));
    navigation.goBack();
  }

  return (
    <FormPage
      title={t(submission ? 'correction.edit' : 'correction.create')}
      subtitle={dotted(student.data?.name, assignment.title)}
      // After a deletion there are no unsaved edits to ask about.
      form={{ ...form, isSaved: () => isDeleted.current || form.isSaved() }}
      actions={
        submission && (
          <RoundButton
            kind="danger"
            icon={Trash}
            label={t('deleteAnswer.action')}
            busy={deleteAnswer.busy}
            needsNetwork
            onPress={() => confirmDeletion(submission)}
          />
        )
      }
    >
      <Notice text={t('correction.notice')} />
      <AnswerFields
        assignmentId={assignment.id}
        studentId={studentId}
        textField={form.field('text')}
        filesField={form.field('file_urls')}
      />
      <DayField label={t('correction.day')} {...form.field('submitted_day')} />
      <ClockField
        label={t('correction.time')}
        hint={t('correction.timeHint', { when: show.instant(assignment.due_at) })}
        {...form.field('submitted_time')}
      />
    </FormPage>
  );
}

export function AnswerCorrectionPage() {
  const { t } = useWords('assignments');
  const { id, studentId } = useParams<'AnswerCorrection'>();
  const read = useWorkAndAnswer(id, studentId);
  return (
    <WhenLoaded title={t('answer')} read={read}>
      {(work) => <AnswerCorrectionForm key={`${id}/${studentId}`} {...work} studentId={studentId} />}
    </WhenLoaded>
  );
}
