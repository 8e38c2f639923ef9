import type { Instant } from '../core/days';
import type { Coursework } from '../grades/records';
import type { StudentStamp } from '../school/records';

export const MAX_SUBMISSION_FILES = 5;

export interface ClassAssignment extends Coursework {
  /** One `in` query on it finds the assignments of all of a teacher's courses. */
  course_key: string;
  teacher_id: string;
  teacher_name: string;
  title: string;
  instructions: string;
  /** The last millisecond of the chosen minute. */
  due_at: Instant;
  attachment_url: string | null;
  submitted_count: number;
  graded_count: number;
  /** New submissions start above this `revision`, so a score for a deleted submission is refused for its replacement. */
  max_deleted_revision: number;
}

export interface WorkSubmission extends StudentStamp {
  id: string;
  assignment_id: string;
  /** The assignment's, so that a student's submissions page in step with the assignments. */
  due_at: Instant;
  text: string;
  file_urls: string[];
  submitted_at: Instant;
  late: boolean;
  score: number | null;
  comment: string | null;
  /** The staff member who last created or edited the answer; null if the student did. */
  corrected_by_name: string | null;
  revision: number;
  /** The last revision that changed the text or the files. A score must have started from it or a later one. */
  work_revision: number;
}

export interface AssignmentsCollections {
  assignments: ClassAssignment;
  submissions: WorkSubmission;
}
