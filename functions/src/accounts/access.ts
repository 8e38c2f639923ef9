import { audienceKeys, clubAudienceKey, type Account, type Role, type Student } from '@rehal/domain';
import { chunk, isEqual, pick, sortBy, uniq } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { listAmong, readMany, type Database } from '../core/database';
import { listTaughtClasses } from './taughtClasses';

const ACCESS_FIELDS = ['student_ids', 'class_ids', 'audience_keys'] as const;
const ACCOUNTS_PER_TRANSACTION = 120;

interface Membership {
  id: string;
  club_id: string;
  student_id: string;
}

interface AccessSources {
  /** May hold other families' students too. */
  students: Student[];
  taughtClassIds: string[];
  memberships: Membership[];
}

/** What an account may read follows from its links and assignments. The rules see only this result. */
export function accessOf(
  { id, roles }: Pick<Account, 'id' | 'roles'>,
  { students, taughtClassIds, memberships }: AccessSources,
): Pick<Account, (typeof ACCESS_FIELDS)[number]> {
  const self = roles.includes('student') ? students.filter((student) => student.user_id === id) : [];
  const children = roles.includes('parent') ? students.filter((student) => student.parent_ids.includes(id)) : [];
  // The app opens on the first, so a leaver comes after their siblings.
  const family = sortBy([...self, ...children], [(student) => Number(!student.active), 'id']);
  const student_ids = uniq(family.map((student) => student.id));
  const class_ids = roles.includes('teacher') ? uniq(taughtClassIds).sort() : [];

  const classesOf = (some: Student[]) => some.filter((student) => student.active).map((student) => student.class_id);
  const classesAs: Record<Role, string[]> = {
    staff: [],
    teacher: class_ids,
    student: classesOf(self),
    parent: classesOf(children),
  };
  const keys = [
    ...roles.flatMap((role) => audienceKeys([role], ['all', ...classesAs[role]])),
    ...memberships.filter((each) => student_ids.includes(each.student_id)).map((each) => clubAudienceKey(each.club_id)),
  ];
  return { student_ids, class_ids, audience_keys: uniq(keys).sort() };
}

async function refreshBatch(db: Database, tx: Transaction, userIds: string[]) {
  const accounts = await readMany(
    userIds.map((id) => db.ref('users', id)),
    tx,
  );
  const getIdsWithRole = (role: Role) => accounts.filter((account) => account.roles.includes(role)).map(({ id }) => id);
  const [ownRecords, children, taughtClasses] = await Promise.all([
    listAmong(getIdsWithRole('student'), (ids) => db.all('students').where('user_id', 'in', ids), tx),
    listAmong(getIdsWithRole('parent'), (ids) => db.all('students').where('parent_ids', 'array-contains-any', ids), tx),
    listTaughtClasses(db, tx, getIdsWithRole('teacher')),
  ]);
  const students = [...ownRecords, ...children];
  const members: Query<Membership> = db.all('club_members');
  const memberships = await listAmong(
    students.map(({ id }) => id),
    (ids) => members.where('student_id', 'in', ids),
    tx,
  );

  for (const account of accounts) {
    const taughtClassIds = taughtClasses
      .filter(({ teacherId }) => teacherId === account.id)
      .map(({ classId }) => classId);
    const access = accessOf(account, { students, taughtClassIds, memberships });
    if (!isEqual(access, pick(account, ACCESS_FIELDS))) tx.update(db.ref('users', account.id), access);
  }
}

/**
 * Call after a change of roles, parent links, class, timetable or club membership, with everyone it touched.
 * It works from the stored records, so a repeated command repairs one that was cut short.
 */
export async function refreshAccess(db: Database, userIds: (string | null)[]): Promise<void> {
  const groups = chunk(
    uniq(userIds).filter((id) => id !== null),
    ACCOUNTS_PER_TRANSACTION,
  );
  await Promise.all(groups.map((ids) => db.transaction((tx) => refreshBatch(db, tx, ids))));
}
