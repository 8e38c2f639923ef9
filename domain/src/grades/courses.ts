import type { Day, Span } from '../core/days';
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

/** Whether the student was in the class on any day of `span`. */
export const wasInClassDuring = (student: Pick<Student, 'class_history'>, classId: string, span: Span): boolean =>
  student.class_history.some(
    ({ class_id, from, to }) =>
      class_id === classId && (to === null || to >= span.from) && (span.to === null || from <= span.to),
  );

/** A student who joins the class later in the semester can still be given a score. */
export const isAssessedIn = (assessment: Coursework, student: Student, school: Terms): boolean =>
  wasInClassDuring(student, assessment.class_id, { from: assessment.set_on, to: termSpan(school, assessment).to });

/** One row, sorted by name, for each student who has a grade or submission in `entries` or passes `isIncluded`. */
export function buildCourseworkRoster<Entry extends { student_id: string }>(
  students: readonly Student[],
  entries: readonly Entry[],
  isIncluded: (student: Student) => boolean,
): { id: string; name: string; entry: Entry | null }[] {
  return students
    .flatMap((student) => {
      const entry = entries.find(({ student_id }) => student_id === student.id) ?? null;
      return entry || isIncluded(student) ? [{ id: student.id, name: student.name, entry }] : [];
    })
    .sort(byName);
}

/** The id of one student's grade or submission. */
export const courseworkEntryId = (workId: string, studentId: string): string => `${workId}_${studentId}`;
