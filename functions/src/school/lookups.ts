import { Problem, type Account, type Classroom } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { list, read, type Database } from '../core/database';

export const openClassesOf = async (db: Database, academicYear: string, tx?: Transaction): Promise<Classroom[]> =>
  (await list(db.all('classes').where('academic_year', '==', academicYear), tx)).filter((room) => !room.archived);

/** A class of this year that is not archived. */
export async function needOpenClass({ db, school }: ServerContext, tx: Transaction, id: string): Promise<Classroom> {
  const room = await read(db.ref('classes', id), tx);
  if (!room || room.archived || room.academic_year !== school.academic_year)
    throw new Problem('class-closed', {}, 'class_id');
  return room;
}

export async function needActiveTeacher(db: Database, tx: Transaction, id: string, field: string): Promise<Account> {
  const account = await read(db.ref('users', id), tx);
  if (!account?.active || !account.roles.includes('teacher')) throw new Problem('not-a-teacher', {}, field);
  return account;
}
