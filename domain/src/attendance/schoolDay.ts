import type { SchoolEvent } from '../calendar/records';
import type { Day, TimeOfDay } from '../core/days';
import { byName } from '../core/search';
import type { Lesson } from '../school/records';
import { lessonsOn } from '../school/timetable';
import { byStartTime, type MarkedLesson } from './months';
import type { AttendanceSheet, TeacherCheckIn } from './records';

export interface LessonWithSheet extends Lesson {
  sheet: AttendanceSheet | null;
}

/** A day's lessons with their sheets. A recorded lesson stays, even if the day was made a holiday afterwards. */
export function lessonsWithSheets(
  lessons: readonly Lesson[],
  events: readonly SchoolEvent[],
  sheets: readonly AttendanceSheet[],
  day: Day,
): LessonWithSheet[] {
  const held = new Set(lessonsOn(lessons, events, day));
  const sheetOf = new Map(sheets.map((sheet) => [sheet.session_id, sheet]));
  return lessons
    .filter((lesson) => held.has(lesson) || sheetOf.has(lesson.id))
    .map((lesson) => ({ ...lesson, sheet: sheetOf.get(lesson.id) ?? null }))
    .sort((a, b) => byStartTime(a, b) || byName({ name: a.class_name }, { name: b.class_name }));
}

/** Of the unrecorded lessons, the one in progress or the next; after the last, the first that was skipped. */
export function lessonToRecord(lessons: readonly LessonWithSheet[], now: TimeOfDay): LessonWithSheet | undefined {
  const open = lessons.filter(({ sheet }) => !sheet);
  return open.find(({ end }) => now < end) ?? open[0];
}

export interface Absentee {
  id: string;
  name: string;
  class_name: string;
  /** All of the student's recorded lessons that day, attended or not. */
  lessons: MarkedLesson[];
}

/** Everyone who missed a lesson on one day's sheets, by class and name. */
export function absenteesOn(sheets: readonly AttendanceSheet[]): Absentee[] {
  const inOrder = [...sheets].sort(byStartTime);
  const students = new Map(
    inOrder.flatMap(({ absent_names, class_name }) =>
      Object.entries(absent_names).map(([id, name]) => [id, { id, name, class_name }] as const),
    ),
  );
  return [...students.values()]
    .map((student) => ({
      ...student,
      lessons: inOrder.flatMap(({ session_id, class_id, subject, start, marks: { [student.id]: mark } }) =>
        mark ? [{ session_id, class_id, subject, start, mark }] : [],
      ),
    }))
    .sort((a, b) => byName({ name: a.class_name }, { name: b.class_name }) || byName(a, b));
}

/** Every teacher with their check-ins, by name. One who has since left is kept for the days they came. */
export function checkInsByTeacher(teachers: readonly { id: string; name: string }[], all: readonly TeacherCheckIn[]) {
  const names = new Map([
    ...all.map(({ teacher_id, teacher_name }) => [teacher_id, teacher_name] as const),
    ...teachers.map(({ id, name }) => [id, name] as const),
  ]);
  return [...names]
    .map(([id, name]) => ({ id, name, checkIns: all.filter(({ teacher_id }) => teacher_id === id) }))
    .sort(byName);
}
