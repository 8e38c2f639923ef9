import { SCHOOL_ID, shiftedYear } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { listAmong, need, type Database } from '../core/database';

interface TaughtClass {
  teacherId: string | null;
  classId: string;
}

async function listForYear(db: Database, tx: Transaction, teacherIds: string[], year: string): Promise<TaughtClass[]> {
  const lessonsOfYear = db.all('sessions').where('academic_year', '==', year);
  const classesOfYear = db.all('classes').where('academic_year', '==', year);
  const [lessons, homerooms] = await Promise.all([
    listAmong(teacherIds, (ids) => lessonsOfYear.where('teacher_id', 'in', ids), tx),
    listAmong(teacherIds, (ids) => classesOfYear.where('homeroom_teacher_id', 'in', ids), tx),
  ]);
  return [
    ...lessons.map((lesson) => ({ teacherId: lesson.teacher_id, classId: lesson.class_id })),
    ...homerooms.map((room) => ({ teacherId: room.homeroom_teacher_id, classId: room.id })),
  ];
}

/**
 * Lists the classes in which `teacherIds` have a lesson or are homeroom teacher. It covers the current academic year
 * and the previous one, whose grades may be unfinished, so the read count does not grow with the school's age.
 */
export async function listTaughtClasses(db: Database, tx: Transaction, teacherIds: string[]): Promise<TaughtClass[]> {
  if (teacherIds.length === 0) return [];
  const { academic_year } = await need(db.ref('school', SCHOOL_ID), tx);
  const years = [academic_year, shiftedYear(academic_year, -1)];
  return (await Promise.all(years.map((year) => listForYear(db, tx, teacherIds, year)))).flat();
}
