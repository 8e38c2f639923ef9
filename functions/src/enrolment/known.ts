import { loginKey, type Account, type Classroom, type Student } from '@rehal/domain';
import { compact, difference, uniq } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { list, readMany } from '../core/database';
import { openClassesOf } from '../school/lookups';
import { matchStudents } from './matching';
import { classKey } from './reader/classNames';
import type { ListedStudent } from './reader/student';

/** What the school already holds that a list touches. */
export interface Known {
  classes: Map<string, Classroom>;
  matches: Map<ListedStudent, Student>;
  unmatched: Student[];
  /** The user behind each of the list's numbers and phones. */
  holders: Map<string, string>;
  accounts: Map<string, Account>;
}

export const numbersOf = ({ nis, nisn }: Partial<Pick<Student, 'nis' | 'nisn'>> = {}): string[] => compact([nis, nisn]);

export async function knownOf({ db, school }: ServerContext, listed: ListedStudent[]): Promise<Known> {
  const [stored, classes] = await Promise.all([
    listed.length > 0 ? list(db.all('students')) : [],
    openClassesOf(db, school.academic_year),
  ]);
  const matches = matchStudents(listed, stored);
  const keysOf = (row: ListedStudent) => [
    ...difference(numbersOf(row.facts), numbersOf(matches.get(row))).map(loginKey),
    ...row.parents.map(({ phone }) => phone),
  ];
  const logins = await readMany(uniq(listed.flatMap(keysOf)).map((key) => db.ref('login_ids', key)));
  const holders = new Map(logins.map(({ id, user_id }) => [id, user_id]));

  // Only the accounts that a decision depends on, so that importing a list again reads few.
  const inQuestion = listed.flatMap((row) => {
    const linked = matches.get(row)?.parent_ids ?? [];
    const strangers = difference(compact(keysOf(row).map((key) => holders.get(key))), linked);
    return row.parents.some(({ phone }) => !holders.has(phone)) ? [...strangers, ...linked] : strangers;
  });
  const accounts = await readMany(uniq(inQuestion).map((id) => db.ref('users', id)));
  return {
    classes: new Map(classes.map((room) => [classKey(room), room])),
    matches,
    unmatched: difference(stored, [...matches.values()]),
    holders,
    accounts: new Map(accounts.map((account) => [account.id, account])),
  };
}
