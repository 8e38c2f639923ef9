import type { Day } from '../core/days';
import { byName } from '../core/search';
import type { Lesson, SchoolSettings, Student, Term } from '../school/records';
import { termSpan } from '../school/terms';
import type { Course, Coursework } from './records';

type Terms = Pick<SchoolSettings, 'terms'>;

export const courseKey = ({ class_id, subject }: Omit<Course, 'class_name'>): string => `${class_id}:${subject}`;

/** A semester's coursework belongs to whoever has the lesson now, or had it when that semester ended. */
export function isLessonHeld(lesson: Lesson, school: Terms, term: Term, today: Day): boolean {
  const end = termSpan(school, term).to;
  return (lesson.to === null || lesson.to >= (end ?? today)) && (end === null || lesson.from <= end);
}

/** Whether the student was in the class on any day from its setting to the semester's end. */
export function wasSetFor(work: Coursework, student: Student, school: Terms): boolean {
  const end = termSpan(school, work).to;
  return student.class_history.some(
    ({ class_id, from, to }) =>
      class_id === work.class_id && (to === null || to >= work.set_on) && (end === null || from <= end),
  );
}

/** The students that it was set for, by name, each with their grade or submission. No record is left out. */
export function courseworkRoster<Entry extends { student_id: string }>(
  work: Coursework,
  students: readonly Student[],
  entries: readonly Entry[],
  school: Terms,
): { id: string; name: string; entry: Entry | null }[] {
  return students
    .flatMap((student) => {
      const entry = entries.find(({ student_id }) => student_id === student.id) ?? null;
      return entry || wasSetFor(work, student, school) ? [{ id: student.id, name: student.name, entry }] : [];
    })
    .sort(byName);
}

/** The id of one student's grade or submission. */
export const courseworkEntryId = (workId: string, studentId: string): string => `${workId}_${studentId}`;
