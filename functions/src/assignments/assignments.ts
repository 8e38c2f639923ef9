import {
  courseKey,
  deadlineAt,
  getDeadlineFields,
  isAssignedTo,
  Problem,
  rosterOn,
  termOf,
  type CheckedInput,
  type ClassAssignment,
} from '@rehal/domain';
import { audit } from '../core/audit';
import type { CommandContext } from '../core/context';
import { read } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { everInClass, lessonsOfCourse, mustTeach, newCoursework } from '../grades/courses';
import { needUploads } from '../media/uploads';
import { familyOf, notify } from '../notifications/notify';
import { assignedNotice } from './notices';
import { lockSubmissions } from './submissionRecords';

/** An assignment that staff create is attributed to the lesson's teacher. */
async function createAssignmentBase(
  context: CommandContext,
  { id, class_id, subject }: CheckedInput<'saveAssignment'>,
) {
  const { caller, school } = context;
  const course = { class_id, subject, ...termOf(school) };
  const [work, lessons] = await Promise.all([
    newCoursework(context, id, course),
    context.isStaff ? lessonsOfCourse(context, course) : [],
  ]);
  const lesson = lessons.find(({ teacher_id }) => teacher_id === caller.id) ?? lessons[0];
  return {
    ...work,
    course_key: courseKey(work),
    teacher_id: lesson?.teacher_id ?? caller.id,
    teacher_name: lesson?.teacher_name ?? caller.name,
    submitted_count: 0,
    graded_count: 0,
    max_deleted_revision: 0,
  };
}

export const saveAssignment: Handler<'saveAssignment'> = (input, context) =>
  context.db.transaction(async (tx) => {
    const { db, school, today } = context;
    const { id, revision, title, instructions, attachment_url } = input;
    const due_at = deadlineAt(input.due_day, input.due_time, school.zone);
    const fields = { title, instructions, attachment_url, due_at };
    const ref = db.ref('assignments', id);
    const stored = await read(ref, tx);
    await mustTeach(context, stored ?? { ...input, ...termOf(school) });
    // After a lost reply, the form may have been pointed at another class.
    if (stored && revision === 0 && stored.course_key !== courseKey(input))
      throw new Problem('assignment-already-set', { class: stored.class_name, subject: stored.subject });
    if (!isNewEdit(stored, revision, fields) && stored) return stored;

    const isDeadlineChanged = stored !== null && stored.due_at !== due_at;
    const shouldNotify = isDeadlineChanged || stored?.title !== title;
    await needUploads(db, { collection: 'assignments', record: id }, [attachment_url], tx);
    const [base, students, submissions] = await Promise.all([
      stored ?? createAssignmentBase(context, input),
      shouldNotify ? everInClass(context, (stored ?? input).class_id) : [],
      isDeadlineChanged ? lockSubmissions(db, tx, id) : [],
    ]);
    const assignment: ClassAssignment = { ...base, ...fields, revision: revision + 1 };
    tx.set(ref, assignment);
    for (const submission of submissions)
      tx.update(db.ref('submissions', submission.id), getDeadlineFields(assignment, submission.submitted_at));
    const recipients = rosterOn(students, assignment.class_id, today).filter((student) =>
      isAssignedTo(assignment, student, school),
    );
    for (const student of recipients)
      notify(context, tx, familyOf(student), assignedNotice(assignment, student, school.zone));
    return assignment;
  });

export const deleteAssignment: Handler<'deleteAssignment'> = ({ id, confirmed_submission_count }, context) =>
  context.db.transaction(async (tx) => {
    const { db } = context;
    const ref = db.ref('assignments', id);
    const stored = await read(ref, tx);
    if (!stored) return;
    await mustTeach(context, stored);
    if (stored.submitted_count > confirmed_submission_count) throw new Problem('assignment-has-new-submissions');

    const [submissions, notifications] = await Promise.all([
      lockSubmissions(db, tx, id),
      tx.get(db.all('notifications').where('target_type', '==', 'assignment').where('target_id', '==', id)),
    ]);
    for (const submission of submissions) tx.delete(db.ref('submissions', submission.id));
    for (const notification of notifications.docs) tx.delete(notification.ref);
    tx.delete(ref);
    if (submissions.length > 0) audit(context, tx, { type: 'assignments', id }, { before: stored });
  });
