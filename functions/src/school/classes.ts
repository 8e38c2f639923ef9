import { classNameKey, Problem, type Classroom } from '@rehal/domain';
import { refreshAccess } from '../accounts/access';
import { list, read, type Database } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadName } from './copiedNames';
import { planEnding } from './lessonEnding';
import { needActiveTeacher, openClassesOf } from './lookups';

/** Found by what they may read now, so that a repeated command still reaches whoever lost the class. */
export async function refreshTeachersOf(db: Database, classId: string, newcomer: string | null = null) {
  const holders = await list(db.all('users').where('class_ids', 'array-contains', classId));
  await refreshAccess(db, [newcomer, ...holders.map(({ id }) => id)]);
}

export const saveClassroom: Handler<'saveClassroom'> = async (input, { db, school: { academic_year } }) => {
  const { id, name, homeroom_teacher_id: teacherId } = input;
  const saved = await db.transaction(async (tx) => {
    const ref = db.ref('classes', id);
    const [before, open, teacher] = await Promise.all([
      read(ref, tx),
      openClassesOf(db, academic_year, tx),
      teacherId ? needActiveTeacher(db, tx, teacherId, 'homeroom_teacher_id') : null,
    ]);
    if (before && !open.some((room) => room.id === id)) throw new Problem('class-closed');
    const twin = open.find((room) => room.id !== id && classNameKey(room.name) === classNameKey(name));
    if (twin) throw new Problem('class-exists', { name: twin.name }, 'name');
    const room: Classroom = { ...input, homeroom_teacher_name: teacher?.name ?? null, academic_year, archived: false };
    tx.set(ref, room);
    return room;
  });
  await spreadName(db, 'classes', id);
  await refreshTeachersOf(db, id, teacherId);
  return saved;
};

export const archiveClassroom: Handler<'archiveClassroom'> = async ({ id }, context) => {
  const { db } = context;
  await db.transaction(async (tx) => {
    const ref = db.ref('classes', id);
    const [room, students, lessons] = await Promise.all([
      read(ref, tx),
      list(db.all('students').where('class_id', '==', id).where('active', '==', true), tx),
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
