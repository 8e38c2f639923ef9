import { schoolDate } from '../core/days';
import { wasInClassDuring } from '../grades/courses';
import type { SchoolSettings, Student } from '../school/records';
import type { ClassAssignment } from './records';

/** Whether the student was in the class between `set_on` and `due_at`. One who joined later has no overdue work. */
export function isAssignedTo(
  { class_id, set_on, due_at }: Pick<ClassAssignment, 'class_id' | 'set_on' | 'due_at'>,
  student: Pick<Student, 'class_history'>,
  { zone }: Pick<SchoolSettings, 'zone'>,
): boolean {
  const dueDay = schoolDate(new Date(due_at), zone);
  // An assignment may be created with a `due_at` in the past.
  const lastDay = dueDay > set_on ? dueDay : set_on;
  return wasInClassDuring(student, class_id, { from: set_on, to: lastDay });
}
