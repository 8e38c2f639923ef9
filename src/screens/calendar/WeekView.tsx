import { mondayOf, plusDays, type Day } from '@rehal/domain';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { Blank, Page, PeriodStepper, PickerField } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useClasses, useClassLessons, useFamilyStudents, useTeacherLessons } from '../../services/school/directory';
import { derive } from '../../utils/loadable';
import { ChildPicker } from '../students/ChildPicker';
import { WeekOfLessons } from './WeekOfLessons';

function TeacherWeek({ monday }: { monday: Day }) {
  return <WeekOfLessons monday={monday} lessons={useTeacherLessons(useSession().account.id)} classId={null} />;
}

function FamilyWeek({ monday }: { monday: Day }) {
  const { t } = useWords('common');
  const { studentId } = useSession();
  const students = useFamilyStudents();
  const classId = students.data?.find(({ id }) => id === studentId)?.class_id ?? null;
  const lessons = useClassLessons(classId);
  if (!studentId) return <Blank icon={UserX} title={t('students.noChild')} hint={t('students.noChildHint')} />;
  return (
    <>
      <ChildPicker />
      <WeekOfLessons monday={monday} lessons={classId ? lessons : derive(students, () => [])} classId={classId} />
    </>
  );
}

function AnyClassWeek({ monday }: { monday: Day }) {
  const { t } = useWords('common');
  const [chosenId, setChosenId] = useState<string>();
  const classes = useClasses();
  const choices = (classes.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const classId = chosenId ?? choices[0]?.value ?? null;
  const lessons = useClassLessons(classId);
  return (
    <>
      {classId && <PickerField label={t('class')} choices={choices} value={classId} onChange={setChosenId} />}
      <WeekOfLessons monday={monday} lessons={classId ? lessons : derive(classes, () => [])} classId={classId} />
    </>
  );
}

const WEEK_OF_ROLE = { teacher: TeacherWeek, staff: AnyClassWeek, parent: FamilyWeek, student: FamilyWeek };

export function WeekView({ toolbar }: { toolbar: ReactNode }) {
  const { t, show } = useWords('calendar');
  const Week = WEEK_OF_ROLE[useSession().role];
  const [weeksAhead, setWeeksAhead] = useState(0);
  const monday = plusDays(mondayOf(useToday()), 7 * weeksAhead);
  const sunday = plusDays(monday, 6);
  return (
    <Page title={t('title')} toolbar={toolbar}>
      <PeriodStepper
        text={`${show.shortDay(monday)} – ${show.shortDay(sunday)} ${sunday.slice(0, 4)}`}
        labels={[t('week.previous'), t('week.next')]}
        onStep={(by) => setWeeksAhead(weeksAhead + by)}
      />
      <Week monday={monday} />
    </Page>
  );
}
