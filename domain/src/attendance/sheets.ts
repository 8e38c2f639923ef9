import { monthOf, type Day, type Instant } from '../core/days';
import { tallyMarks, type Mark } from '../core/marks';
import { byName } from '../core/search';
import type { Lesson, Student, StudentStamp, Term } from '../school/records';
import { classOn } from '../school/rosters';
import { termOf } from '../school/terms';
import { byStartTime, markedLessonsOn, type MarkedLesson } from './months';
import {
  attendanceMonthId,
  attendanceSheetId,
  type AttendanceMonth,
  type AttendanceSheet,
  type LessonMark,
  type RosterMarks,
} from './records';

/** The class as it was on that day. Whoever is already on the sheet stays on it, even after a backdated move. */
export const rosterOfSheet = (
  students: readonly Student[],
  classId: string,
  day: Day,
  sheet: AttendanceSheet | null,
): Student[] =>
  students.filter((student) => classOn(student, day) === classId || sheet?.marks[student.id]).sort(byName);

/** Those on the sheet whom the class's list no longer holds, as when a wrong first placement was put right. */
export const unlistedOnSheet = (students: readonly Student[], sheet: AttendanceSheet | null): string[] =>
  Object.keys(sheet?.marks ?? {})
    .filter((id) => !students.some((student) => student.id === id))
    .sort();

/** Whether any of `marks` differs from `sheet`. A student with no saved mark defaults to present. */
export const hasChangedMarks = (marks: RosterMarks, sheet: AttendanceSheet | null): boolean =>
  Object.entries(marks).some(([studentId, mark]) => mark !== (sheet?.marks[studentId] ?? 'present'));

/** Why a day's attendance cannot be saved. A teacher has until 23:59 of that day; staff have any day that has come. */
export function sheetLock(date: Day, today: Day, isStaff: boolean) {
  if (date > today) return 'future-date';
  return date < today && !isStaff ? 'attendance-locked' : null;
}

interface Recording {
  lesson: Lesson;
  date: Day;
  term: Term;
  roster: readonly Pick<Student, 'id' | 'name'>[];
  marks: RosterMarks;
  by: { id: string; name: string };
  at: Instant;
}

export function nextSheet(before: AttendanceSheet | null, recording: Recording): AttendanceSheet {
  const { lesson, date, term, roster, by, at } = recording;
  const { class_id, class_name, subject, teacher_id, start } = lesson;
  const marks = { ...before?.marks, ...recording.marks };
  const names = [...Object.entries(before?.absent_names ?? {}), ...roster.map(({ id, name }) => [id, name] as const)];
  return {
    id: attendanceSheetId(lesson.id, date),
    session_id: lesson.id,
    date,
    class_id,
    class_name,
    subject,
    teacher_id,
    start,
    ...termOf(term),
    marks,
    tally: tallyMarks(Object.values(marks)),
    absent_names: Object.fromEntries(names.filter(([id]) => marks[id] !== 'present')),
    revision: (before?.revision ?? 0) + 1,
    recorded_by: by.id,
    recorded_by_name: by.name,
    recorded_at: at,
  };
}

const stampOnSheet = (sheet: AttendanceSheet, student_id: string): StudentStamp => ({
  student_id,
  class_id: sheet.class_id,
  ...termOf(sheet),
});

export function lessonMarkOf(sheet: AttendanceSheet, studentId: string, status: Mark): LessonMark {
  const { session_id, date, recorded_by, recorded_at } = sheet;
  const id = `${sheet.id}_${studentId}`;
  return { id, ...stampOnSheet(sheet, studentId), session_id, date, status, recorded_by, recorded_at };
}

/** A month that holds this one mark. Merging it into the stored month needs no read. */
export function monthPartOf(sheet: AttendanceSheet, studentId: string, mark: Mark): AttendanceMonth {
  const { session_id, date, class_id, subject, start } = sheet;
  const month = monthOf(date);
  return {
    id: attendanceMonthId(studentId, month),
    ...stampOnSheet(sheet, studentId),
    month,
    lessons: { [session_id]: { class_id, subject, start } },
    days: { [date]: { [session_id]: mark } },
  };
}

/** A student's lessons on the sheet's day, once this mark is among them. */
export function dayWithMark(month: AttendanceMonth | undefined, sheet: AttendanceSheet, mark: Mark): MarkedLesson[] {
  const { session_id, date, class_id, subject, start } = sheet;
  const others = markedLessonsOn(month, date).filter((lesson) => lesson.session_id !== session_id);
  return [...others, { session_id, class_id, subject, start, mark }].sort(byStartTime);
}

/** Who was sick or permitted at an earlier lesson of the class's day, and has not been present since. */
export function excusedEarlier(sheets: readonly AttendanceSheet[], lesson: Pick<Lesson, 'start'>): RosterMarks {
  const excused: RosterMarks = {};
  for (const sheet of sheets.filter(({ start }) => start < lesson.start).sort(byStartTime)) {
    for (const [id, mark] of Object.entries(sheet.marks)) {
      if (mark === 'present') delete excused[id];
      else if (mark !== 'absent') excused[id] = mark;
    }
  }
  return excused;
}
