import { holidayOn, type SchoolEvent } from '../calendar';
import { plusDays, spanHolds, weekdayOf, type Day, type TimeOfDay } from '../core/days';
import type { Lesson } from './records';

export const isTimetabledOn = (lesson: Lesson, day: Day): boolean =>
  lesson.weekday === weekdayOf(day) && spanHolds(lesson, day);

/** The lessons that take place on a day, earliest first. A holiday removes its classes' lessons. */
export const lessonsOn = (lessons: readonly Lesson[], events: readonly SchoolEvent[], day: Day): Lesson[] =>
  lessons
    .filter((lesson) => isTimetabledOn(lesson, day) && !holidayOn(events, day, lesson.class_id))
    .sort((a, b) => (a.start < b.start ? -1 : Number(a.start > b.start)));

/** Whether the lesson's weekday comes round between its first day and `day`. */
export const hasMetBy = ({ from, weekday }: Pick<Lesson, 'from' | 'weekday'>, day: Day): boolean =>
  plusDays(from, (weekday - weekdayOf(from) + 7) % 7) <= day;

/** Whether a class or a teacher would ever be in both at once. One may start as the other ends. */
export function lessonsClash(a: Lesson, b: Lesson): boolean {
  const sharesSomeone = a.class_id === b.class_id || a.teacher_id === b.teacher_id;
  const sharesHour = a.weekday === b.weekday && a.start < b.end && b.start < a.end;
  const later = a.from > b.from ? a : b;
  return sharesSomeone && sharesHour && [a, b].every(({ to }) => to === null || hasMetBy(later, to));
}

type Hours = Pick<Lesson, 'start' | 'end'>;

const minutesAt = (time: TimeOfDay) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The likely hours of a day's next lesson: straight after the last one, and as long. */
export function hoursAfter(last: Hours | undefined): Hours {
  if (!last) return { start: '07:00', end: '08:30' };
  const end = Math.min(2 * minutesAt(last.end) - minutesAt(last.start), minutesAt('23:59'));
  return { start: last.end, end: new Date(end * 60_000).toISOString().slice(11, 16) };
}
