import { holidayOn, lessonsOn, monthOf, plusDays, weekdayOf, weekFrom, type Day, type Lesson } from '@rehal/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { StyleSheet, View } from 'react-native';
import { Blank, dotted, Group, Loaded, RowItem, Rows } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useMonthEvents } from '../../services/calendar/events';
import { CORNER, useSubjectInk } from '../../theme';
import { derive, type Loadable } from '../../utils/loadable';

function SubjectStripe({ subject }: { subject: string }) {
  return <View style={[styles.stripe, { backgroundColor: useSubjectInk(subject) }]} />;
}

interface Props {
  monday: Day;
  lessons: Loadable<Lesson[]>;
  /** Null for a teacher's week, whose rows name the class instead of the teacher. */
  classId: string | null;
}

export function WeekOfLessons({ monday, lessons, classId }: Props) {
  const { t, show } = useWords('calendar');
  const today = useToday();
  const months = [useMonthEvents(monthOf(monday)), useMonthEvents(monthOf(plusDays(monday, 6)))];
  const events = months.flatMap(({ data }) => data ?? []);
  const week = derive(lessons, (all) =>
    weekFrom(monday)
      .map((day) => ({ day, held: lessonsOn(all, events, day), holiday: holidayOn(events, day, classId) }))
      .filter(({ held, holiday }) => held.length > 0 || holiday),
  );
  if (week.data?.length === 0) return <Blank icon={CalendarOff} title={t('week.empty')} hint={t('week.emptyHint')} />;
  return (
    <Loaded read={week}>
      {(days) =>
        days.map(({ day, held, holiday }) => (
          <Group
            key={day}
            label={dotted(`${show.weekday(weekdayOf(day))}, ${show.shortDay(day)}`, day === today && t('common:today'))}
          >
            <Rows>
              {holiday && <RowItem icon={CalendarOff} tone="bad" label={t('kinds.holiday')} title={holiday.title} />}
              {held.map((lesson) => (
                <RowItem
                  key={lesson.id}
                  leading={<SubjectStripe subject={lesson.subject} />}
                  title={lesson.subject}
                  facts={dotted(show.hours(lesson), classId ? lesson.teacher_name : lesson.class_name)}
                />
              ))}
            </Rows>
          </Group>
        ))
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ stripe: { width: 4, alignSelf: 'stretch', borderRadius: CORNER.pill } });
