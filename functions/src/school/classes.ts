import { classNameKey, Problem, type CheckedInput, type Classroom } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { refreshClubRosters } from '../clubs/rosterUpkeep';
import type { CommandContext } from '../core/context';
import { list, need, read, type Database } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadName } from './copiedNames';
import { planEnding } from './lessonEnding';
import { needActiveTeacher, openClassesOf } from './lookups';
import { refreshTeachersOf } from './teacherAccess';

export const studentsIn = (db: Database, classId: string) =>
  db.all('students').where('class_id', '==', classId).where('active', '==', true);

/** Validates and writes a class of the current year. `before` is null for a new class. */
async function writeClassroom(
  { db, school: { academic_year } }: CommandContext,
  tx: Transaction,
  before: Classroom | null,
  fields: CheckedInput<'saveClassroom'>,
): Promise<Classroom> {
  const { id, name, homeroom_teacher_id: teacherId } = fields;
  const openClasses = await openClassesOf(db, academic_year, tx);
  if (before && !openClasses.some((room) => room.id === id)) throw new Problem('class-closed');
  const duplicate = openClasses.find((room) => room.id !== id && classNameKey(room.name) === classNameKey(name));
  if (duplicate) throw new Problem('class-exists', { name: duplicate.name }, 'name');

  let homeroom_teacher_name: string | null = null;
  // An unchanged homeroom teacher may be inactive, which must not block an edit of the other fields.
  if (teacherId === before?.homeroom_teacher_id) homeroom_teacher_name = before.homeroom_teacher_name;
  else if (teacherId) homeroom_teacher_name = (await needActiveTeacher(db, tx, teacherId, 'homeroom_teacher_id')).name;

  const room: Classroom = { ...fields, homeroom_teacher_name, academic_year, archived: false };
  tx.set(db.ref('classes', id), room);
  return room;
}

/** Updates the data that is derived from a class. It is idempotent, so a retry completes an interrupted call. */
async function propagateClassroom(context: CommandContext, { id, homeroom_teacher_id }: Classroom) {
  const { db } = context;
  await spreadName(db, 'classes', id);
  await refreshTeachersOf(db, id, homeroom_teacher_id);
  const studentIds = (await list(studentsIn(db, id))).map((student) => student.id);
  await refreshClubRosters(context, studentIds);
}

export const saveClassroom: Handler<'saveClassroom'> = async (input, context) => {
  const { db } = context;
  const room = await db.transaction(async (tx) => {
    const before = await read(db.ref('classes', input.id), tx);
    return writeClassroom(context, tx, before, input);
  });
  await propagateClassroom(context, room);
  return room;
};

export const editClassroom: Handler<'editClassroom'> = async (changes, context) => {
  const { db } = context;
  const room = await db.transaction(async (tx) => {
    const before = await need(db.ref('classes', changes.id), tx);
    return writeClassroom(context, tx, before, { ...before, ...changes });
  });
  await propagateClassroom(context, room);
  return room;
};

export const archiveClassroom: Handler<'archiveClassroom'> = async ({ id }, context) => {
  const { db } = context;
  await db.transaction(async (tx) => {
    const ref = db.ref('classes', id);
    const [room, students, lessons] = await Promise.all([
      read(ref, tx),
      list(studentsIn(db, id), tx),
      list(db.all('sessions').where('class_id', '==', id).where('to', '==', null), tx),
    ]);
    if (!room) return;
    if (students.length > 0) throw new Problem('class-has-students', { students: students.length });
    const endings = await Promise.all(lessons.map((lesson) => planEnding(context, tx, lesson)));
    for (const ending of endings) ending.write();
    tx.update(ref, { archived: true });
  });
  await refreshTeachersOf(db, id);
};
