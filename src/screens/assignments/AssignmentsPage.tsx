import type { ClassAssignment } from '@rehal/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, FilterChips, Line, ListPage, Pill } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useWorkSet } from '../../services/assignments/teaching';
import { useTaughtClasses } from '../../services/grades/courses';
import { useCache } from '../../services/reads';
import { AssignmentCard } from './AssignmentCard';

function WorkSetCard({ assignment }: { assignment: ClassAssignment }) {
  const { t } = useWords('assignments');
  const navigation = useNavigator();
  const cache = useCache();
  const { id, class_id, submitted_count, graded_count } = assignment;
  function open() {
    cache.previewRecord('assignments', assignment);
    navigation.navigate('WorkRoster', { id, classId: class_id });
  }
  return (
    <AssignmentCard assignment={assignment} showsClass onPress={open}>
      <Line gap="xs" wrap>
        <Pill label={t('handedIn', { count: submitted_count })} tone={submitted_count > 0 ? 'neutral' : 'plain'} />
        {submitted_count > graded_count && (
          <Pill label={t('toGrade', { count: submitted_count - graded_count })} tone="waiting" />
        )}
      </Line>
    </AssignmentCard>
  );
}

export function AssignmentsPage() {
  const { t } = useWords('assignments');
  const grades = useWords('grades');
  const navigation = useNavigator();
  const classes = useTaughtClasses(useSchool());
  const [classId, setClassId] = useState<string | null>(null);
  const choices = (classes.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const hasNoClasses = classes.data?.length === 0;
  return (
    <ListPage
      title={t('title')}
      subtitle={t('subtitle')}
      toolbar={
        choices.length > 1 && (
          <FilterChips
            label={t('common:class')}
            choices={[{ value: null, label: t('common:all') }, ...choices]}
            value={classId}
            onChange={setClassId}
          />
        )
      }
      initialRowCount={5}
      read={useWorkSet(classes, classId)}
      row={(assignment) => <WorkSetCard assignment={assignment} />}
      empty={
        hasNoClasses
          ? { icon: ClipboardList, title: grades.t('noCourses'), hint: grades.t('noCoursesHint') }
          : { icon: ClipboardList, title: t('empty'), hint: t('emptyHint') }
      }
      footer={
        !hasNoClasses && (
          <Button
            icon={Plus}
            label={t('create')}
            needsNetwork
            onPress={() => navigation.navigate('AssignmentEditor', classId ? { classId } : undefined)}
          />
        )
      }
    />
  );
}
