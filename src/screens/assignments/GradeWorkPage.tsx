import { courseworkEntryId, type ClassAssignment, type WorkSubmission } from '@rehal/domain';
import { assignmentsCommands } from '@rehal/domain/assignments/commands';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button, FormPage, Notice, RoundButton, TextField, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useGradeAnswer } from '../../services/assignments/teaching';
import { useRecord } from '../../services/reads';
import { useStudent } from '../../services/school/directory';
import { together } from '../../utils/loadable';
import { WorkAnswer } from './workParts';

function GradeWork({ assignment, submission }: { assignment: ClassAssignment; submission: WorkSubmission }) {
  const { t, show } = useWords('assignments');
  const isStaff = useSession().role === 'staff';
  const navigation = useNavigator();
  const { assignment_id, student_id, revision, score, comment } = submission;
  const initial = { assignment_id, student_id, revision, score: score === null ? '' : show.number(score), comment };
  const form = useSavingForm({
    schema: assignmentsCommands.gradeAnswer.input,
    initial,
    save: useGradeAnswer(),
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });
  // The form keeps the revision that it opened with, so newer work must be acknowledged before it can be scored.
  const isUnseen = submission.work_revision > form.values.revision;
  return (
    <FormPage
      title={useStudent(student_id).data?.name ?? t('answer')}
      subtitle={assignment.title}
      actions={
        isStaff && (
          <RoundButton
            icon={Pencil}
            label={t('correction.edit')}
            needsNetwork
            onPress={() => navigation.replace('AnswerCorrection', { id: assignment_id, studentId: student_id })}
          />
        )
      }
      form={form}
      submitLabel={t('saveScore')}
      footer={
        isUnseen && (
          <>
            {!form.problem && <Notice text={t('errors.work-resubmitted')} />}
            <Button
              kind="soft"
              label={t('seenNewWork')}
              onPress={() => form.set('revision', submission.work_revision)}
            />
          </>
        )
      }
    >
      <WorkAnswer assignment={assignment} submission={submission} />
      <TextField kind="decimal" label={t('score')} hint={t('scoreHint')} {...form.field('score')} />
      <TextField kind="paragraphs" label={t('comment')} {...form.field('comment')} />
    </FormPage>
  );
}

export function GradeWorkPage() {
  const { t } = useWords('assignments');
  const { id, studentId } = useParams<'GradeWork'>();
  const read = together({
    assignment: useRecord('assignments', id),
    submission: useRecord('submissions', courseworkEntryId(id, studentId)),
  });
  return (
    <WhenLoaded title={t('answer')} read={read}>
      {(work) => <GradeWork key={work.submission.id} {...work} />}
    </WhenLoaded>
  );
}
