import {
  inClassSince,
  leftAfter,
  movedTo,
  Problem,
  searchKeys,
  type CheckedInput,
  type Day,
  type Student,
} from '@rehal/domain';
import { union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { refreshAccess } from '../accounts/access';
import { changeAccounts, type WantedAccount } from '../accounts/changeAccounts';
import { asParent } from '../accounts/manage';
import { refreshClubRosters } from '../clubs/rosterUpkeep';
import type { CommandContext } from '../core/context';
import { read, type Database } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadName } from './copiedNames';
import { withdrawLaterBills } from './leavers';
import { needOpenClass } from './lookups';

type Change = { student: Omit<Student, 'search_keys'>; parents?: WantedAccount[] };

/** Stores a student with their account, which follows the record's name, numbers and leaving. */
async function storeStudent(
  context: CommandContext,
  id: string,
  change: (before: Student | null, tx: Transaction) => Promise<Change>,
): Promise<Student> {
  const { db, today } = context;
  const ref = db.ref('students', id);
  const saved = await changeAccounts(context, async (tx, store) => {
    const before = await read(ref, tx);
    const { student, parents = [] } = await change(before, tx);
    const { user_id, name, nis, nisn, birth_date } = student;
    if (!nis && !nisn) throw new Problem('student-number-needed', {}, 'nis');
    if (birth_date && birth_date > today) throw new Problem('future-date', {}, 'birth_date');

    const active = before?.active === student.active ? undefined : student.active;
    await store({ id: user_id, name, roles: ['student'], identifiers: { nis, nisn }, active }, ...parents);
    const record = { ...student, search_keys: searchKeys(name, nis, nisn) };
    tx.set(ref, record);
    return record;
  });
  await refreshAccess(db, saved.parent_ids);
  await refreshClubRosters(context, [id]);
  return saved;
}

const changeStudent = (
  context: CommandContext,
  id: string,
  change: (before: Student, tx: Transaction) => Student | Promise<Student>,
) =>
  storeStudent(context, id, async (before, tx) => {
    if (!before) throw new Problem('not-found');
    return { student: await change(before, tx) };
  });

async function parentsNamedIn(
  db: Database,
  tx: Transaction,
  { id, parent }: CheckedInput<'registerStudent'>,
): Promise<WantedAccount[]> {
  if (parent.kind === 'none') return [];
  if (parent.kind === 'existing') return [await asParent(db, tx, parent.id)];
  return [{ id: `p-${id}`, name: parent.name, roles: ['parent'], identifiers: { 'parent.login_id': parent.login_id } }];
}

export const registerStudent: Handler<'registerStudent'> = (input, context) =>
  storeStudent(context, input.id, async (before, tx) => {
    const { class_id, from, parent, ...facts } = input;
    if (from > context.today) throw new Problem('future-date', {}, 'from');
    const [room, parents] = await Promise.all([
      needOpenClass(context, tx, class_id),
      parentsNamedIn(context.db, tx, input),
    ]);
    const known = before ?? { user_id: `s-${facts.id}`, photo_url: null, class_history: [], parent_ids: [] };
    const parent_ids = union(
      known.parent_ids,
      parents.map(({ id }) => id),
    );
    return { student: movedTo({ ...known, ...facts, parent_ids }, room, from), parents };
  });

export const editStudent: Handler<'editStudent'> = async (changes, context) => {
  const student = await changeStudent(context, changes.id, (before) => ({ ...before, ...changes }));
  if (changes.name) await spreadName(context.db, 'students', student.id);
  return student;
};

/** A change may be backdated within the current class, but never over an earlier one. */
function checkDate(student: Student, day: Day, today: Day, field: string) {
  if (day > today) throw new Problem('future-date', {}, field);
  if (day < inClassSince(student)) throw new Problem('before-current-class', { class: student.class_name }, field);
}

export const moveStudent: Handler<'moveStudent'> = ({ id, class_id, from }, context) =>
  changeStudent(context, id, async (student, tx) => {
    checkDate(student, from, context.today, 'from');
    return movedTo(student, await needOpenClass(context, tx, class_id), from);
  });

export const releaseStudent: Handler<'releaseStudent'> = async ({ id, last_day }, context) => {
  const leaver = await changeStudent(context, id, (student) => {
    checkDate(student, last_day, context.today, 'last_day');
    return leftAfter(student, last_day);
  });
  await withdrawLaterBills(context, [leaver]);
  return leaver;
};
