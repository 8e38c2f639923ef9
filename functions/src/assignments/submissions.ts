import { courseworkEntryId, isPastDeadline, Problem, termOf, wasSetFor, type WorkSubmission } from '@rehal/domain';
import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { need, read } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { mustTeach } from '../grades/courses';
import { needUploads } from '../media/uploads';
import { familyOf, notify } from '../notifications/notify';
import { gradedNotice } from './notices';

// Read outside the transaction and counted by increments, so a class handing in at once does not queue on one record.
const assignmentAndStudent = ({ db }: CallerContext, assignmentId: string, studentId: string) =>
  Promise.all([need(db.ref('assignments', assignmentId)), need(db.ref('students', studentId))]);

/** The assignment, if the caller is that student and it was set for them. */
export async function ownAssignment(context: CallerContext, assignmentId: string, studentId: string) {
  const { caller, school } = context;
  if (!caller.roles.includes('student') || !caller.student_ids.includes(studentId)) return null;
  const [assignment, student] = await assignmentAndStudent(context, assignmentId, studentId);
  return student.user_id === caller.id && student.active && wasSetFor(assignment, student, school) ? assignment : null;
}

export const handInWork: Handler<'handInWork'> = async (input, context) => {
  const { db, now } = context;
  const { assignment_id, student_id, revision, text, file_urls } = input;
  const assignment = await ownAssignment(context, assignment_id, student_id);
  allowIf(assignment !== null);

  return db.transaction(async (tx) => {
    const ref = db.ref('submissions', courseworkEntryId(assignment_id, student_id));
    const stored = await read(ref, tx);
    if (stored && isEqual([stored.text, stored.file_urls], [text, file_urls])) return stored;
    if (stored && stored.score !== null) throw new Problem('work-graded');
    // A teacher's comment since the student began is no conflict.
    if (stored && revision < stored.work_revision) throw new Problem('stale', { revision: stored.revision });
    const late = isPastDeadline(assignment, now);
    if (late && stored?.late === false && !input.accepts_late) throw new Problem('work-would-be-late');
    await needUploads(db, { collection: 'submissions', record: ref.id }, file_urls, tx);

    const next = (stored?.revision ?? 0) + 1;
    const submission: WorkSubmission = {
      id: ref.id,
      assignment_id,
      student_id,
      class_id: assignment.class_id,
      ...termOf(assignment),
      due_at: assignment.due_at,
      text,
      file_urls,
      submitted_at: now,
      late,
      score: null,
      comment: stored?.comment ?? null,
      revision: next,
      work_revision: next,
    };
    tx.set(ref, submission);
    if (!stored) tx.update(db.ref('assignments', assignment_id), { submitted_count: FieldValue.increment(1) });
    return submission;
  });
};

export const gradeWork: Handler<'gradeWork'> = async ({ assignment_id, student_id, revision, ...mark }, context) => {
  const { db } = context;
  const [assignment, student] = await assignmentAndStudent(context, assignment_id, student_id);
  await mustTeach(context, assignment);

  return db.transaction(async (tx) => {
    const ref = db.ref('submissions', courseworkEntryId(assignment_id, student_id));
    const stored = await need(ref, tx);
    if (revision < stored.work_revision) throw new Problem('work-resubmitted');
    if (!isNewEdit(stored, revision, mark)) return stored;

    const submission = { ...stored, ...mark, revision: revision + 1 };
    const added = Number(mark.score !== null) - Number(stored.score !== null);
    tx.set(ref, submission);
    if (added !== 0) tx.update(db.ref('assignments', assignment_id), { graded_count: FieldValue.increment(added) });
    notify(context, tx, familyOf(student), gradedNotice(assignment, student, submission));
    return submission;
  });
};
