import { byStartTime, monthOf, type Lesson, type SchoolEvent } from '@rehal/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { dotted, Group, Loaded, MARK_TONES, Pill, RowItem, Rows } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useLearningDay, useTeachingDay } from '../../services/attendance/lessons';
import { useAttendanceMonth } from '../../services/attendance/months';
import { useClubTimesToday } from '../../services/clubs/today';
import { useIsNarrow } from '../../theme';
import type { Loadable } from '../../utils/loadable';
import { LessonHours, useLessonSummary, whyNoLessons, type StatusPill } from './lessonParts';

interface RowDetails {
  facts: string;
  status?: StatusPill;
  onPress?: () => void;
}

type ScheduleRow = Pick<Lesson, 'id' | 'subject' | 'start' | 'end'> & RowDetails;

interface Props<Item> {
  read: Loadable<{ lessons: Item[]; holiday: SchoolEvent | undefined }>;
  getDetails: (lesson: Item) => RowDetails;
  /** Whose clubs are merged in; null for those that the user advises. */
  studentId: string | null;
}

function ScheduleItem({ facts, status, onPress, subject, start, end }: ScheduleRow) {
  const showsPill = !useIsNarrow();
  return (
    <RowItem
      leading={<LessonHours subject={subject} start={start} end={end} />}
      title={subject}
      facts={showsPill ? facts : dotted(facts, status?.label)}
      trailing={showsPill && status && <Pill {...status} />}
      onPress={onPress}
    />
  );
}

function DaySchedule<Item extends Lesson>({ read, getDetails, studentId }: Props<Item>) {
  const { t } = useWords('attendance');
  const navigation = useNavigator();
  const clubs = (useClubTimesToday(studentId).data ?? []).map(({ id, name, start, end, place }): ScheduleRow => ({
    id,
    subject: name,
    start,
    end,
    facts: dotted(t('home.club'), place),
    onPress: () => navigation.navigate('Club', { id }),
  }));
  return (
    <Group label={t('home.schedule')}>
      <Loaded read={read} small>
        {({ lessons, holiday }) => (
          <Rows>
            {lessons.length === 0 && <RowItem icon={CalendarOff} tone="plain" title={whyNoLessons(holiday)} />}
            {[...lessons.map((lesson): ScheduleRow => ({ ...lesson, ...getDetails(lesson) })), ...clubs]
              .sort(byStartTime)
              .map((row) => (
                <ScheduleItem key={row.id} {...row} />
              ))}
          </Rows>
        )}
      </Loaded>
    </Group>
  );
}

export function TeacherSchedule() {
  const today = useToday();
  const summarizeLesson = useLessonSummary(today);
  return (
    <DaySchedule
      studentId={null}
      read={useTeachingDay(today)}
      getDetails={(lesson) => {
        const { status, openRoster } = summarizeLesson(lesson);
        return { facts: lesson.class_name, status, onPress: openRoster };
      }}
    />
  );
}

export function ClassSchedule({ studentId }: { studentId: string }) {
  const { t } = useWords('common');
  const today = useToday();
  const marked = useAttendanceMonth(studentId, monthOf(today)).data?.days.find(({ id }) => id === today)?.lessons;
  return (
    <DaySchedule
      studentId={studentId}
      read={useLearningDay(studentId)}
      getDetails={({ id, teacher_name }) => {
        const mark = marked?.find(({ session_id }) => session_id === id)?.mark;
        return { facts: teacher_name, status: mark && { label: t(`marks.${mark}`), tone: MARK_TONES[mark] } };
      }}
    />
  );
}
