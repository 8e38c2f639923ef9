import { refreshAccess } from '../accounts/access';
import { list, type Database } from '../core/database';

/** Found by what they may read now, so that a repeated command still reaches whoever lost the class. */
export async function refreshTeachersOf(db: Database, classId: string, newcomer: string | null = null): Promise<void> {
  const holders = await list(db.all('users').where('class_ids', 'array-contains', classId));
  await refreshAccess(db, [newcomer, ...holders.map(({ id }) => id)]);
}

export async function refreshEveryTeacher(db: Database): Promise<void> {
  const teachers = await list(db.all('users').where('roles', 'array-contains', 'teacher'));
  await refreshAccess(
    db,
    teachers.map(({ id }) => id),
  );
}
