import { classNameKey, Problem, type Classroom } from '@rehal/domain';
import { refreshClubRosters } from '../clubs/rosterUpkeep';
import { list, read, type Database } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadName } from './copiedNames';
import { planEnding } from './lessonEnding';
import { needActiveTeacher, openClassesOf } from './lookups';
import { refreshTeachersOf } from './teacherAccess';

const studentsIn = (db: Database, classId: string) =>
  db.all('students').where('class_id', '==', classId).where('active', '==', true);

export const saveClassroom: Handler<'saveClassroom'> = async (input, context) => {
  const { db } = context;
  const { academic_year } = context.school;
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
  await refreshClubRosters(
    context,
    (await list(studentsIn(db, id))).map((student) => student.id),
  );
  return saved;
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
