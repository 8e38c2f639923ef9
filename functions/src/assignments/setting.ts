import {
  courseKey,
  deadlineAt,
  isPastDeadline,
  Problem,
  rosterOn,
  termOf,
  type CheckedInput,
  type ClassAssignment,
} from '@rehal/domain';
import type { CommandContext } from '../core/context';
import { list, read } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { everInClass, lessonsOfCourse, mustTeach, newCoursework } from '../grades/courses';
import { needUploads } from '../media/uploads';
import { familyOf, notify } from '../notifications/notify';
import { assignedNotice } from './notices';

/** Work that staff set goes under the name of the lesson's teacher. */
async function newAssignment(context: CommandContext, { id, class_id, subject }: CheckedInput<'assignWork'>) {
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
  };
}

export const assignWork: Handler<'assignWork'> = (input, context) =>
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

    const isMoved = stored !== null && stored.due_at !== due_at;
    const isNews = isMoved || stored?.title !== title;
    await needUploads(db, { collection: 'assignments', record: id }, [attachment_url], tx);
    const [base, students, submissions] = await Promise.all([
      stored ?? newAssignment(context, input),
      isNews ? everInClass(context, (stored ?? input).class_id) : [],
      isMoved ? list(db.all('submissions').where('assignment_id', '==', id), tx) : [],
    ]);
    const assignment: ClassAssignment = { ...base, ...fields, revision: revision + 1 };
    tx.set(ref, assignment);
    for (const each of submissions)
      tx.update(db.ref('submissions', each.id), { due_at, late: isPastDeadline(assignment, each.submitted_at) });
    for (const student of rosterOn(students, assignment.class_id, today))
      notify(context, tx, familyOf(student), assignedNotice(assignment, student, school.zone));
    return assignment;
  });

export const withdrawAssignment: Handler<'withdrawAssignment'> = ({ id }, context) =>
  context.db.transaction(async (tx) => {
    const { db } = context;
    const ref = db.ref('assignments', id);
    const stored = await read(ref, tx);
    if (!stored) return;
    await mustTeach(context, stored);
    if (stored.submitted_count > 0) throw new Problem('assignment-has-work');
    const items = db.all('notifications').where('target_type', '==', 'assignment').where('target_id', '==', id);
    for (const item of (await tx.get(items)).docs) tx.delete(item.ref);
    tx.delete(ref);
  });
