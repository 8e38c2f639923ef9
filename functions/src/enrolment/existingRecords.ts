import { loginKey, type Account, type Classroom, type Student } from '@rehal/domain';
import { compact, difference, uniq } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { list, listAmong, readMany, type Database } from '../core/database';
import { openClassesOf } from '../school/lookups';
import { matchStudents } from './matching';
import { classKey } from './reader/classNames';
import type { ListedStudent } from './reader/student';

/** What the school already holds that a list touches. */
export interface ExistingRecords {
  classes: Map<string, Classroom>;
  matches: Map<ListedStudent, Student>;
  unmatched: Student[];
  /** The user behind each of the list's numbers and phones. */
  holders: Map<string, string>;
  accounts: Map<string, Account>;
}

export const numbersOf = ({ nis, nisn }: Partial<Pick<Student, 'nis' | 'nisn'>> = {}): string[] => compact([nis, nisn]);

/** Active students and this year's leavers. Alumni are excluded, so the read count does not grow each year. */
async function loadCurrentStudents(db: Database, classes: Classroom[]): Promise<Student[]> {
  const [activeStudents, leavers] = await Promise.all([
    list(db.all('students').where('active', '==', true)),
    listAmong(
      classes.map(({ id }) => id),
      (classIds) => db.all('students').where('class_id', 'in', classIds).where('active', '==', false),
    ),
  ]);
  return [...activeStudents, ...leavers];
}

export async function loadExistingRecords(
  { db, school }: ServerContext,
  rows: ListedStudent[],
): Promise<ExistingRecords> {
  const classes = await openClassesOf(db, school.academic_year);
  const currentStudents = rows.length > 0 ? await loadCurrentStudents(db, classes) : [];
  const currentMatches = matchStudents(rows, currentStudents);
  const getLoginKeys = (row: ListedStudent) => [
    ...difference(numbersOf(row.facts), numbersOf(currentMatches.get(row))).map(loginKey),
    ...row.parents.map(({ phone }) => phone),
  ];
  const logins = await readMany(uniq(rows.flatMap(getLoginKeys)).map((key) => db.ref('login_ids', key)));
  const holders = new Map(logins.map(({ id, user_id }) => [id, user_id]));

  // Only the accounts that a decision depends on, so that importing a list again reads few.
  const accountIds = rows.flatMap((row) => {
    const linkedIds = currentMatches.get(row)?.parent_ids ?? [];
    const unlinkedIds = difference(compact(getLoginKeys(row).map((key) => holders.get(key))), linkedIds);
    return row.parents.some(({ phone }) => !holders.has(phone)) ? [...unlinkedIds, ...linkedIds] : unlinkedIds;
  });
  const accounts = await readMany(uniq(accountIds).map((id) => db.ref('users', id)));

  // Alumni are read only when the list contains their number or their parent's phone.
  const alumniIds = difference(
    uniq(accounts.flatMap(({ student_ids }) => student_ids)),
    currentStudents.map(({ id }) => id),
  );
  const students = [...currentStudents, ...(await readMany(alumniIds.map((id) => db.ref('students', id))))];
  const matches = matchStudents(rows, students);
  return {
    classes: new Map(classes.map((classroom) => [classKey(classroom), classroom])),
    matches,
    unmatched: difference(students, [...matches.values()]),
    holders,
    accounts: new Map(accounts.map((account) => [account.id, account])),
  };
}
