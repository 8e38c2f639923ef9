import type { Day, TimeOfDay } from '../core/days';
import { MARKS, tallyMarks, type Mark } from '../core/marks';
import { attendanceRate } from '../core/rounding';
import type { AttendanceMonth } from './records';

export interface MarkedLesson {
  session_id: string;
  class_id: string;
  subject: string;
  start: TimeOfDay;
  mark: Mark;
}

export const byStartTime = (a: { start: TimeOfDay }, b: { start: TimeOfDay }): number =>
  a.start < b.start ? -1 : Number(a.start > b.start);

/** A day is present if any lesson was attended, otherwise sick, then permitted, then absent. */
export const markOfDay = (marks: readonly (Mark | null)[]): Mark | null =>
  MARKS.find((mark) => marks.includes(mark)) ?? null;

/** A student's recorded lessons on one day, earliest first. */
export const markedLessonsOn = (month: AttendanceMonth | null | undefined, day: Day): MarkedLesson[] =>
  Object.entries(month?.days[day] ?? {})
    .flatMap(([session_id, mark]) => {
      const lesson = month?.lessons[session_id];
      return lesson ? [{ session_id, ...lesson, mark }] : [];
    })
    .sort(byStartTime);

export const missedAmong = (lessons: readonly MarkedLesson[]): MarkedLesson[] =>
  lessons.filter(({ mark }) => mark !== 'present');

/** What a family sees of a month. The counts and the rate are per lesson; the newest day comes first. */
export function summarizeAttendance(month: AttendanceMonth | null) {
  const days = Object.keys(month?.days ?? {})
    .sort()
    .reverse()
    .map((day) => ({ id: day, lessons: markedLessonsOn(month, day) }));
  const marks = days.flatMap(({ lessons }) => lessons.map(({ mark }) => mark));
  const tally = tallyMarks(marks);
  return { days, tally, total: marks.length, rate: attendanceRate(tally.present, marks.length) };
}
