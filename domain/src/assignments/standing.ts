import type { Instant } from '../core/days';
import type { SchoolSettings, Student } from '../school/records';
import { isPastDeadline } from './deadlines';
import { isAssignedTo } from './recipients';
import type { ClassAssignment, WorkSubmission } from './records';

export type WorkStanding = 'open' | 'missed' | 'submitted' | 'late' | 'graded';

export function workStanding(
  assignment: ClassAssignment,
  submission: WorkSubmission | null,
  now: Instant,
): WorkStanding {
  if (!submission) return isPastDeadline(assignment, now) ? 'missed' : 'open';
  if (submission.score !== null) return 'graded';
  return submission.late ? 'late' : 'submitted';
}

/** A student's assignments with their submissions: open work by nearest deadline, then the rest, newest first. */
export function listStudentAssignments(
  student: Student,
  assignments: readonly ClassAssignment[],
  submissions: readonly WorkSubmission[],
  school: Pick<SchoolSettings, 'zone'>,
  now: Instant,
) {
  const all = assignments
    .map((assignment) => {
      const submission = submissions.find(({ assignment_id }) => assignment_id === assignment.id) ?? null;
      return { id: assignment.id, assignment, submission, standing: workStanding(assignment, submission, now) };
    })
    .filter(({ assignment, submission }) => submission || isAssignedTo(assignment, student, school))
    .sort((a, b) => Date.parse(a.assignment.due_at) - Date.parse(b.assignment.due_at));
  return [
    ...all.filter(({ standing }) => standing === 'open'),
    ...all.filter(({ standing }) => standing !== 'open').reverse(),
  ];
}
