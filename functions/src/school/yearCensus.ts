import { pick } from 'es-toolkit';
import { readMany } from '../core/database';
import type { Handler } from '../core/topic';
import { studentsIn } from './classes';

/** Counts on the server, so that the new year's preview does not download every student. */
export const getYearCensus: Handler<'getYearCensus'> = async ({ class_ids, student_ids }, { db }) => {
  async function countStudents(classId: string) {
    const { count } = (await studentsIn(db, classId).count().get()).data();
    return [classId, count] as const;
  }
  const [counts, students] = await Promise.all([
    Promise.all(class_ids.map(countStudents)),
    readMany(student_ids.map((id) => db.ref('students', id))),
  ]);
  return {
    student_counts: Object.fromEntries(counts),
    students: students
      .filter(({ active }) => active)
      .map((student) => pick(student, ['id', 'name', 'class_id', 'class_name'])),
  };
};
