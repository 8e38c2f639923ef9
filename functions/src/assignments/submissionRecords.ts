import { courseworkEntryId, termOf, type ClassAssignment, type WorkSubmission } from '@rehal/domain';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { readMany, type Database } from '../core/database';

type SubmissionContent = Pick<WorkSubmission, 'text' | 'file_urls'>;

export const hasSameContent = (a: SubmissionContent, b: SubmissionContent): boolean =>
  a.text === b.text && isEqual(a.file_urls, b.file_urls);

export const querySubmissions = (db: Database, assignmentId: string) =>
  db.all('submissions').where('assignment_id', '==', assignmentId);

/**
 * `tx` must already have read the assignment, which blocks new submissions because each increments `submitted_count`.
 * The query runs outside `tx`, since its range lock would deadlock with those blocked submissions.
 */
export async function lockSubmissions(db: Database, tx: Transaction, assignmentId: string): Promise<WorkSubmission[]> {
  const { docs } = await querySubmissions(db, assignmentId).get();
  return readMany(
    docs.map(({ ref }) => ref),
    tx,
  );
}

/** The state of a submission before its first write. */
export const createSubmissionBase = (assignment: ClassAssignment, studentId: string) => ({
  id: courseworkEntryId(assignment.id, studentId),
  assignment_id: assignment.id,
  student_id: studentId,
  class_id: assignment.class_id,
  ...termOf(assignment),
  score: null,
  comment: null,
  revision: assignment.max_deleted_revision,
});
