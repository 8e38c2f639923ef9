import { courseworkEntryId, getDeadlineFields, isAssignedTo, Problem, type WorkSubmission } from '@rehal/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { need, read, type Database } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { mustTeach } from '../grades/courses';
import { needUploads } from '../media/uploads';
import { familyOf, notify } from '../notifications/notify';
import { createGradedNotice } from './notices';
import { createSubmissionBase, hasSameContent } from './submissionRecords';

// Read outside the transaction, so that concurrent submissions do not contend for a lock on the assignment.
const readAssignmentAndStudent = (db: Database, assignmentId: string, studentId: string) =>
  Promise.all([need(db.ref('assignments', assignmentId)), need(db.ref('students', studentId))]);

/** Returns null unless the caller is the student `studentId` and the assignment applies to them. */
export async function findOwnAssignment(context: CallerContext, assignmentId: string, studentId: string) {
  const { db, caller, school } = context;
  if (!caller.roles.includes('student') || !caller.student_ids.includes(studentId)) return null;
  const [assignment, student] = await readAssignmentAndStudent(db, assignmentId, studentId);
  const isOwn = student.user_id === caller.id && student.active && isAssignedTo(assignment, student, school);
  return isOwn ? assignment : null;
}

/** Applies a change of `due_at` that was committed between the assignment's read and the submission's write. */
async function syncDeadline(db: Database, submission: WorkSubmission): Promise<WorkSubmission> {
  const assignment = await need(db.ref('assignments', submission.assignment_id));
  if (assignment.due_at === submission.due_at) return submission;
  const deadlineFields = getDeadlineFields(assignment, submission.submitted_at);
  await db.ref('submissions', submission.id).update(deadlineFields);
  return { ...submission, ...deadlineFields };
}

export const submitAnswer: Handler<'submitAnswer'> = async (input, context) => {
  const { db, now } = context;
  const { assignment_id, student_id, revision, text, file_urls } = input;
  const assignment = await findOwnAssignment(context, assignment_id, student_id);
  allowIf(assignment !== null);

  const saved = await db.transaction(async (tx) => {
    const ref = db.ref('submissions', courseworkEntryId(assignment_id, student_id));
    const stored = await read(ref, tx);
    const { due_at, late } = getDeadlineFields(assignment, now);
    if (stored) {
      if (hasSameContent(stored, input)) return stored;
      if (stored.score !== null) throw new Problem('work-graded');
      // Compared with `work_revision`, because a new comment does not conflict with a resubmission.
      if (revision < stored.work_revision) throw new Problem('stale', { revision: stored.revision });
      if (late && !stored.late && !input.accepts_late) throw new Problem('work-would-be-late');
    }
    await needUploads(db, { collection: 'submissions', record: ref.id }, file_urls, tx);

    const base = stored ?? createSubmissionBase(assignment, student_id);
    const submission: WorkSubmission = {
      ...base,
      text,
      file_urls,
      submitted_at: now,
      due_at,
      late,
      corrected_by_name: null,
      revision: base.revision + 1,
      work_revision: base.revision + 1,
    };
    tx.set(ref, submission);
    if (!stored) tx.update(db.ref('assignments', assignment_id), { submitted_count: FieldValue.increment(1) });
    return submission;
  });
  return syncDeadline(db, saved);
};

export const gradeAnswer: Handler<'gradeAnswer'> = async (input, context) => {
  const { db } = context;
  const { assignment_id, student_id, revision, score, comment } = input;
  const [assignment, student] = await readAssignmentAndStudent(db, assignment_id, student_id);
  await mustTeach(context, assignment);

  return db.transaction(async (tx) => {
    const ref = db.ref('submissions', courseworkEntryId(assignment_id, student_id));
    const stored = await need(ref, tx);
    if (revision < stored.work_revision) throw new Problem('work-resubmitted');
    if (!isNewEdit(stored, revision, { score, comment })) return stored;

    const submission = { ...stored, score, comment, revision: revision + 1 };
    const gradedDelta = Number(score !== null) - Number(stored.score !== null);
    tx.set(ref, submission);
    if (gradedDelta !== 0)
      tx.update(db.ref('assignments', assignment_id), { graded_count: FieldValue.increment(gradedDelta) });
    notify(context, tx, familyOf(student), createGradedNotice(assignment, student, submission));
    return submission;
  });
};
