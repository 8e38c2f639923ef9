import { byName, workStanding, type WorkSubmission } from '@rehal/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { askUser, Glyph, Group, ItemCard, ListPage, RoundButton, toast } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useWithdrawAssignment, useWorkRoster } from '../../services/assignments/teaching';
import { useThisMinute } from '../../services/assignments/useThisMinute';
import { useCache } from '../../services/reads';
import { derive } from '../../utils/loadable';
import { StandingPills, WorkBrief } from './workParts';

/** Work to grade comes first, then what is missing, then what is done. */
const urgencyOf = ({ entry }: { entry: WorkSubmission | null }) => (!entry ? 1 : entry.score === null ? 2 : 0);

export function WorkRosterPage() {
  const { classId, id } = useParams<'WorkRoster'>();
  const { t } = useWords('assignments');
  const grades = useWords('grades');
  const navigation = useNavigator();
  const cache = useCache();
  const now = useThisMinute();
  const withdraw = useWithdrawAssignment();
  const { assignment, rows } = useWorkRoster(classId, id);
  const handedIn = rows.data?.filter(({ entry }) => entry).length;

  async function remove() {
    const question = { title: t('remove.title'), body: t('remove.body'), confirm: t('common:remove'), danger: true };
    if (!(await askUser(question))) return;
    await withdraw.run({ id });
    toast(t('common:removed'));
    navigation.goBack();
  }
  function open(submission: WorkSubmission) {
    cache.previewRecord('submissions', submission);
    navigation.navigate('GradeWork', { id, studentId: submission.student_id });
  }

  return (
    <ListPage
      title={t('one')}
      actions={
        assignment && (
          <>
            {handedIn === 0 && (
              <RoundButton
                kind="danger"
                icon={Trash}
                label={t('remove.action')}
                busy={withdraw.busy}
                needsNetwork
                onPress={remove}
              />
            )}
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
            {rows.data && <Group label={t('roster', { done: handedIn, total: rows.data.length })} />}
          </>
        )
      }
      read={derive(rows, (all) => [...all].sort((a, b) => urgencyOf(b) - urgencyOf(a) || byName(a, b)))}
      empty={{ icon: Users, title: t('common:students.none'), hint: grades.t('noStudentsHint') }}
      row={({ name, entry }) => (
        <ItemCard
          title={name}
          onPress={entry ? () => open(entry) : undefined}
          trailing={
            assignment && (
              <>
                <StandingPills standing={workStanding(assignment, entry, now)} submission={entry} />
                {entry && <Glyph icon={ChevronRight} size={18} />}
              </>
            )
          }
        />
      )}
    />
  );
}
