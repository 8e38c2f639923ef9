import {
  courseworkEntryId,
  getDeadlineFields,
  isAssignedTo,
  Problem,
  schoolInstant,
  type Instant,
  type WorkSubmission,
} from '@rehal/domain';
import { audit } from '../core/audit';
import { need, read } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { needUploads } from '../media/uploads';
import { familyOf, notify } from '../notifications/notify';
import { createAnswerDeletedNotice } from './notices';
import { createSubmissionBase, hasSameContent } from './submissionRecords';

const MINUTE_MS = 60_000;

const isSameMinute = (a: Instant, b: Instant) =>
  Math.floor(Date.parse(a) / MINUTE_MS) === Math.floor(Date.parse(b) / MINUTE_MS);

/** Staff set `submitted_at` and not `late`, so that a later change of `due_at` still computes the right value. */
export const correctAnswer: Handler<'correctAnswer'> = (input, context) =>
  context.db.transaction(async (tx) => {
    const { db, caller, school, now, today } = context;
    const { assignment_id, student_id, revision, text, file_urls, submitted_day, submitted_time } = input;
    const enteredAt = schoolInstant(submitted_day, submitted_time, school.zone).toISOString();
    if (submitted_day > today) throw new Problem('future-date', {}, 'submitted_day');
    if (enteredAt > now) throw new Problem('submitted-in-future', {}, 'submitted_time');

    const assignmentRef = db.ref('assignments', assignment_id);
    const submissionRef = db.ref('submissions', courseworkEntryId(assignment_id, student_id));
    const [assignment, student, stored] = await Promise.all([
      need(assignmentRef, tx),
      need(db.ref('students', student_id)),
      read(submissionRef, tx),
    ]);
    if (!stored && !isAssignedTo(assignment, student, school))
      throw new Problem('not-assigned', { name: student.name });
    // The form has no seconds, so an unchanged minute keeps the stored instant.
    const submitted_at = stored && isSameMinute(stored.submitted_at, enteredAt) ? stored.submitted_at : enteredAt;
    const fields = { text, file_urls, submitted_at };
    if (!isNewEdit(stored, revision, fields) && stored) return stored;
    await needUploads(db, { collection: 'submissions', record: submissionRef.id }, file_urls, tx);

    const base = stored ?? createSubmissionBase(assignment, student_id);
    const nextRevision = base.revision + 1;
    const submission: WorkSubmission = {
      ...base,
      ...fields,
      ...getDeadlineFields(assignment, submitted_at),
      corrected_by_name: caller.name,
      revision: nextRevision,
      work_revision: stored && hasSameContent(stored, fields) ? stored.work_revision : nextRevision,
    };
    tx.set(submissionRef, submission);
    if (!stored) tx.update(assignmentRef, { submitted_count: assignment.submitted_count + 1 });
    audit(context, tx, { type: 'submissions', id: submission.id }, { before: stored });
    return submission;
  });

export const deleteAnswer: Handler<'deleteAnswer'> = ({ assignment_id, student_id, revision }, context) =>
  context.db.transaction(async (tx) => {
    const { db } = context;
    const assignmentRef = db.ref('assignments', assignment_id);
    const submissionRef = db.ref('submissions', courseworkEntryId(assignment_id, student_id));
    const stored = await read(submissionRef, tx);
    if (!stored) return;
    if (stored.revision !== revision) throw new Problem('stale', { revision: stored.revision });
    const [assignment, student] = await Promise.all([need(assignmentRef, tx), need(db.ref('students', student_id))]);

    tx.delete(submissionRef);
    tx.update(assignmentRef, {
      submitted_count: assignment.submitted_count - 1,
      graded_count: assignment.graded_count - (stored.score === null ? 0 : 1),
      max_deleted_revision: Math.max(assignment.max_deleted_revision, stored.revision),
    });
    audit(context, tx, { type: 'submissions', id: stored.id }, { before: stored });
    notify(context, tx, familyOf(student), createAnswerDeletedNotice(assignment, student));
  });
