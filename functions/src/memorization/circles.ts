import { blankHifzProgress, MOST_IN_CIRCLE, Problem, type Account, type StudyCircle } from '@rehal/domain';
import { compact, difference, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { list, need, read, readMany, type Database } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';

/** A student is in at most one circle. Logs and progress belong to the student, so the history moves along. */
async function seatStudents(db: Database, tx: Transaction, circle: StudyCircle | null, studentIds: string[]) {
  const movers = uniq(studentIds);
  const [students, progresses] = await Promise.all([
    readMany(uniq([...(circle?.student_ids ?? []), ...movers]).map((id) => db.ref('students', id))),
    readMany(
      movers.map((id) => db.ref('memorization_progress', id)),
      tx,
    ),
  ]);
  if (!movers.every((id) => students.some((student) => student.id === id))) throw new Problem('not-found');
  const circle_id = circle?.id ?? null;
  const formerIds = uniq(compact(progresses.map((progress) => progress.circle_id))).filter((id) => id !== circle_id);
  const formerCircles = await readMany(
    formerIds.map((id) => db.ref('circles', id)),
    tx,
  );

  for (const former of formerCircles)
    tx.update(db.ref('circles', former.id), { student_ids: difference(former.student_ids, movers) });
  // Those who have left the school give up their places, so that a circle does not grow with the years.
  const seated = students.filter((student) => student.active).map(({ id }) => id);
  if (circle && seated.length > MOST_IN_CIRCLE) throw new Problem('circle-full', { max: MOST_IN_CIRCLE });
  if (circle) tx.set(db.ref('circles', circle.id), { ...circle, student_ids: seated });
  for (const { id, active } of students) {
    const ref = db.ref('memorization_progress', id);
    const place = { circle_id: active ? circle_id : null };
    const isMover = movers.includes(id);
    if (isMover && !progresses.some((progress) => progress.id === id))
      tx.set(ref, { ...blankHifzProgress(id), ...place });
    else if (isMover || !active) tx.update(ref, place);
  }
}

export const saveCircle: Handler<'saveCircle'> = async ({ id, revision, name, teacher_ids, class_id }, { db }) => {
  const [accounts, classmates] = await Promise.all([
    readMany(uniq(teacher_ids).map((teacherId) => db.ref('users', teacherId))),
    class_id ? list(db.all('students').where('class_id', '==', class_id).where('active', '==', true)) : [],
  ]);
  const teachers = accounts.filter((account) => account.active && account.roles.includes('teacher'));
  if (teachers.length < uniq(teacher_ids).length) throw new Problem('circle-teacher-gone', {}, 'teacher_ids');
  const fields = {
    name,
    teacher_ids: teachers.map((teacher) => teacher.id),
    teacher_names: teachers.map((teacher) => teacher.name),
  };

  await db.transaction(async (tx) => {
    const stored = await read(db.ref('circles', id), tx);
    if (stored?.archived) throw new Problem('not-found');
    const isEdit = isNewEdit(stored, revision, fields);
    const circle = { id, student_ids: [], archived: false, revision, ...stored, ...fields };
    await seatStudents(
      db,
      tx,
      isEdit ? { ...circle, revision: revision + 1 } : circle,
      classmates.map((student) => student.id),
    );
  });
};

export const moveToCircle: Handler<'moveToCircle'> = ({ circle_id, student_ids }, { db }) =>
  db.transaction(async (tx) => {
    const circle = circle_id ? await need(db.ref('circles', circle_id), tx) : null;
    if (circle?.archived) throw new Problem('not-found');
    await seatStudents(db, tx, circle, student_ids);
  });

/** Logs point to the circle, so it is archived. Its students keep their progress and wait for another. */
export const closeCircle: Handler<'closeCircle'> = ({ id }, { db }) =>
  db.transaction(async (tx) => {
    const circle = await read(db.ref('circles', id), tx);
    if (!circle) return;
    for (const studentId of circle.student_ids)
      tx.update(db.ref('memorization_progress', studentId), { circle_id: null });
    tx.update(db.ref('circles', id), { archived: true, student_ids: [] });
  });

/** Call after a teacher is renamed. Past logs keep the name that they were made under. */
export const renameCircleTeacher = ({ db }: ServerContext, teacher: Pick<Account, 'id' | 'name'>): Promise<void> =>
  db.transaction(async (tx) => {
    for (const { id, teacher_ids, teacher_names } of await list(
      db.all('circles').where('teacher_ids', 'array-contains', teacher.id),
      tx,
    ))
      tx.update(db.ref('circles', id), {
        teacher_names: teacher_names.with(teacher_ids.indexOf(teacher.id), teacher.name),
      });
  });
