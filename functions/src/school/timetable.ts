import { lessonsClash, plusDays, Problem, type CheckedInput, type Lesson } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { refreshAccess } from '../accounts/access';
import type { CommandContext } from '../core/context';
import { list, read, type Database } from '../core/database';
import type { Handler } from '../core/topic';
import { planEnding } from './lessonEnding';
import { needActiveTeacher, needOpenClass } from './lookups';
import { refreshEveryTeacher, refreshTeachersOf } from './teacherAccess';

type Slot = Omit<CheckedInput<'placeLesson'>, 'id' | 'replaces'>;

const fills = (lesson: Lesson, slot: Slot) =>
  Object.entries(slot).every(([field, value]) => lesson[field as keyof Slot] === value);

async function draftLesson(context: CommandContext, tx: Transaction, id: string, slot: Slot): Promise<Lesson> {
  const { db, school, today } = context;
  if (!school.subjects.includes(slot.subject)) throw new Problem('unknown-subject', {}, 'subject');
  if (!school.school_days.includes(slot.weekday)) throw new Problem('not-a-school-day', {}, 'weekday');
  const room = await needOpenClass(context, tx, slot.class_id);
  const teacher = await needActiveTeacher(db, tx, slot.teacher_id, 'teacher_id');
  const { academic_year } = room;
  return { id, ...slot, class_name: room.name, teacher_name: teacher.name, academic_year, from: today, to: null };
}

/** Refuses a slot that is taken. One held by a lesson that ends today is free from tomorrow. */
async function fitIn(db: Database, tx: Transaction, lesson: Lesson, replacedId: string | undefined): Promise<Lesson> {
  const sameDay = db
    .all('sessions')
    .where('academic_year', '==', lesson.academic_year)
    .where('weekday', '==', lesson.weekday);
  const near = await Promise.all([
    list(sameDay.where('class_id', '==', lesson.class_id), tx),
    list(sameDay.where('teacher_id', '==', lesson.teacher_id), tx),
  ]);
  let { from } = lesson;
  for (const other of near.flat()) {
    if (other.id === replacedId || !lessonsClash(other, { ...lesson, from })) continue;
    const { subject, class_name, teacher_name, start, end, to } = other;
    const facts = { subject, class: class_name, teacher: teacher_name, start, end };
    if (to === null) throw new Problem(other.class_id === lesson.class_id ? 'class-clash' : 'teacher-clash', facts);
    from = plusDays(to, 1);
  }
  return { ...lesson, from };
}

export const placeLesson: Handler<'placeLesson'> = async ({ id, replaces, ...slot }, context) => {
  const { db } = context;
  const ref = db.ref('sessions', id);
  const { lesson, isFirst } = await db.transaction(async (tx) => {
    // After a lost reply the lesson is already there, and the form may have been changed since.
    const placed = await read(ref, tx);
    const old = placed ?? (replaces ? await read(db.ref('sessions', replaces), tx) : null);
    if (old && (placed || old.to === null) && fills(old, slot)) return { lesson: old };
    if (old ? old.to !== null : replaces) throw new Problem('lesson-changed');

    const draft = await draftLesson(context, tx, id, slot);
    const ending = old && (await planEnding(context, tx, old));
    if (placed && ending?.hasMet) throw new Problem('lesson-changed');
    const fitted = await fitIn(db, tx, { ...draft, from: ending?.successorFrom ?? draft.from }, old?.id);
    if (!placed) ending?.write();
    tx.set(ref, fitted);
    return { lesson: fitted, isFirst: !old };
  });
  await (isFirst ? refreshAccess(db, [slot.teacher_id]) : refreshTeachersOf(db, slot.class_id, slot.teacher_id));
  return lesson;
};

export const endLesson: Handler<'endLesson'> = async ({ id }, context) => {
  const { db } = context;
  const ended = await db.transaction(async (tx) => {
    const lesson = await read(db.ref('sessions', id), tx);
    if (lesson?.to === null) (await planEnding(context, tx, lesson)).write();
    return lesson;
  });
  // A lesson that an earlier try deleted no longer says whose it was.
  await (ended ? refreshAccess(db, [ended.teacher_id]) : refreshEveryTeacher(db));
};
