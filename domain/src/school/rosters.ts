import { spanHolds, type Day } from '../core/days';
import { byName } from '../core/search';
import type { SchoolSettings, Student, StudentStamp } from './records';
import { termOn } from './terms';

/** The class that the student was in on that day, if any. */
export const classOn = (student: Pick<Student, 'class_history'>, day: Day): string | null =>
  student.class_history.find((stay) => spanHolds(stay, day))?.class_id ?? null;

export const rosterOn = (students: readonly Student[], classId: string, day: Day): Student[] =>
  students.filter((student) => classOn(student, day) === classId).sort(byName);

export const stampOf = (student: Student, school: SchoolSettings, day: Day): StudentStamp => ({
  student_id: student.id,
  class_id: classOn(student, day) ?? student.class_id,
  ...termOn(school, day),
});
