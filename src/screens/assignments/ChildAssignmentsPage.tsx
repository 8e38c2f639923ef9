import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ListPage } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useChildWork } from '../../services/assignments/studying';
import { ChildPicker, ForChosenChild } from '../students/ChildPicker';
import { AssignmentCard } from './AssignmentCard';
import { useOpenChildWork } from './useOpenChildWork';
import { StandingPills } from './workParts';

function WorkOf({ studentId }: { studentId: string }) {
  const { t } = useWords('assignments');
  const { student, work } = useChildWork(studentId);
  const open = useOpenChildWork(studentId);
  return (
    <ListPage
      title={t('title')}
      subtitle={student?.name}
      toolbar={<ChildPicker />}
      read={work}
      empty={{ icon: ClipboardList, title: t('empty'), hint: t('emptyForChild') }}
      row={({ assignment, submission, standing }) => (
        <AssignmentCard
          assignment={assignment}
          onPress={() => open({ assignment, submission })}
          status={<StandingPills standing={standing} submission={submission} />}
        />
      )}
    />
  );
}

export function ChildAssignmentsPage() {
  const { t } = useWords('assignments');
  return <ForChosenChild title={t('title')}>{(studentId) => <WorkOf studentId={studentId} />}</ForChosenChild>;
}
