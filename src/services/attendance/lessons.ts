import { holidayOn, lessonsOn, lessonsWithSheets, monthOf, classOn, termOn, weekdayOf, type Day } from '@rehal/domain';
import { useSchool, useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { derive, ready, together, type Loadable } from '../../utils/loadable';
import { useMonthHolidays } from '../calendar/events';
import { useCount, useList } from '../reads';
import { useFamilyStudents, useTeacherLessons } from '../school/directory';
import { classLessonsOnWeekday, schoolLessonsOnWeekday, sheetsOfDay, sheetsOfTeacherDay } from './queries';

const defaultToEmpty = <Item>(list: Loadable<Item[]>): Loadable<Item[]> => ({ ...list, data: list.data ?? [] });

/** The signed-in teacher's lessons on `date`, each with its sheet. */
export function useTeachingDay(date: Day) {
  const teacher_id = useSession().account.id;
  const isToday = date === useToday();
  const monthEvents = useMonthHolidays(monthOf(date));
  const daySheets = useList(sheetsOfTeacherDay, { teacher_id, date });
  // Today's sheets are uncached every morning, so today's lessons render from the cached timetable without waiting.
  // The server still rejects a holiday or a stale revision.
  const reads = together({
    lessons: useTeacherLessons(teacher_id),
    events: isToday ? defaultToEmpty(monthEvents) : monthEvents,
    sheets: isToday ? defaultToEmpty(daySheets) : daySheets,
  });
  return derive(reads, ({ lessons, events, sheets }) => ({
    lessons: lessonsWithSheets(lessons, events, sheets, date),
    holiday: holidayOn(events, date, null),
  }));
}

/** Today's lessons of one of the family's students. */
export function useLearningDay(studentId: string) {
  const today = useToday();
  const students = useFamilyStudents();
  const student = students.data?.find(({ id }) => id === studentId);
  const class_id = student ? classOn(student, today) : null;
  const timetable = useList(classLessonsOnWeekday, class_id ? { class_id, weekday: weekdayOf(today) } : null);
  const reads = together({
    students,
    lessons: class_id ? timetable : ready([]),
    events: useMonthHolidays(monthOf(today)),
  });
  return derive(reads, ({ lessons, events }) => ({
    lessons: lessonsOn(lessons, events, today),
    holiday: holidayOn(events, today, class_id),
  }));
}

function useWholeTimetable(date: Day) {
  const { academic_year } = termOn(useSchool(), date);
  return {
    lessons: useList(schoolLessonsOnWeekday, { academic_year, weekday: weekdayOf(date) }),
    events: useMonthHolidays(monthOf(date)),
  };
}

/** Every class's lessons on a day, each with its sheet. */
export const useWholeSchoolDay = (date: Day) =>
  derive(
    together({ ...useWholeTimetable(date), sheets: useList(sheetsOfDay, { date }) }),
    ({ lessons, events, sheets }) => ({
      lessons: lessonsWithSheets(lessons, events, sheets, date),
      sheets,
      holiday: holidayOn(events, date, null),
    }),
  );

/** Home is opened often, so it counts the day's sheets without reading them. */
export const useRecordingProgress = (date: Day) =>
  derive(
    together({ ...useWholeTimetable(date), count: useCount(sheetsOfDay, { date }) }),
    ({ lessons, events, count }) => {
      const total = lessonsOn(lessons, events, date).length;
      return { done: Math.min(count, total), total, holiday: holidayOn(events, date, null) };
    },
  );
