import { byName, courseworkEntryId, workStanding, type ClassAssignment, type WorkSubmission } from '@rehal/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { askUser, Glyph, Group, ItemCard, ListPage, RoundButton, toast } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useDeleteAssignment, useWorkRoster } from '../../services/assignments/teaching';
import { useThisMinute } from '../../services/assignments/useThisMinute';
import { useCache } from '../../services/reads';
import { derive } from '../../utils/loadable';
import { StandingPills, WorkBrief } from './workParts';

/** Work to grade comes first, then what is missing, then what is done. */
const getSortPriority = ({ entry }: { entry: WorkSubmission | null }) => (!entry ? 1 : entry.score === null ? 2 : 0);

export function WorkRosterPage() {
  const { classId, id } = useParams<'WorkRoster'>();
  const { t } = useWords('assignments');
  const grades = useWords('grades');
  const navigation = useNavigator();
  const cache = useCache();
  const now = useThisMinute();
  const isStaff = useSession().role === 'staff';
  const deleteAssignment = useDeleteAssignment();
  const { assignment, rows } = useWorkRoster(classId, id);
  const submissionCount = rows.data?.filter(({ entry }) => entry).length;

  async function confirmDeletion({ submitted_count }: ClassAssignment) {
    const body = submitted_count > 0 ? t('remove.withAnswers', { total: submitted_count }) : t('remove.body');
    if (!(await askUser({ title: t('remove.title'), body, confirm: t('common:remove'), danger: true }))) return;
    await deleteAssignment.run({ id, confirmed_submission_count: submitted_count });
    toast(t('common:removed'));
    navigation.goBack();
  }

  function openAnswer(studentId: string, submission: WorkSubmission | null) {
    if (submission) {
      cache.previewRecord('submissions', submission);
      navigation.navigate('GradeWork', { id, studentId });
    } else {
      cache.putRecord('submissions', courseworkEntryId(id, studentId), null);
      navigation.navigate('AnswerCorrection', { id, studentId });
    }
  }

  return (
    <ListPage
      title={t('one')}
      actions={
        assignment && (
          <>
            <RoundButton
              kind="danger"
              icon={Trash}
              label={t('remove.action')}
              busy={deleteAssignment.busy}
              needsNetwork
              onPress={() => confirmDeletion(assignment)}
            />
            <RoundButton
              icon={Pencil}
              label={t('edit')}
              needsNetwork
              onPress={() => navigation.navigate('AssignmentEditor', { id })}
            />
          </>
        )
      }
      above={
        assignment && (
          <>
            <WorkBrief assignment={assignment} />
            {rows.data && <Group label={t('roster', { done: submissionCount, total: rows.data.length })} />}
          </>
        )
      }
      read={derive(rows, (all) => [...all].sort((a, b) => getSortPriority(b) - getSortPriority(a) || byName(a, b)))}
      empty={{ icon: Users, title: t('common:students.none'), hint: grades.t('noStudentsHint') }}
      row={({ id: studentId, name, entry }) => (
        <ItemCard
          title={name}
          onPress={entry || isStaff ? () => openAnswer(studentId, entry) : undefined}
          trailing={
            assignment && (
              <>
                <StandingPills standing={workStanding(assignment, entry, now)} submission={entry} />
                {(entry || isStaff) && <Glyph icon={ChevronRight} size={18} />}
              </>
            )
          }
        />
      )}
    />
  );
}
