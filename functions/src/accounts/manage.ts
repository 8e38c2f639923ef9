import { Problem, type CheckedInput } from '@rehal/domain';
import { union, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { renameClubAdvisor } from '../clubs/rosterUpkeep';
import { need, type Database } from '../core/database';
import type { Handler } from '../core/topic';
import { renameCircleTeacher } from '../memorization/circles';
import { spreadName } from '../school/copiedNames';
import { changeAccounts, type WantedAccount } from './changeAccounts';

export const wantedFrom = ({
  login_id,
  other_login_id,
  ...rest
}: WantedAccount & Pick<CheckedInput<'openAccount'>, 'login_id' | 'other_login_id'>): WantedAccount => ({
  ...rest,
  identifiers: { login_id, other_login_id },
});

export const openAccount: Handler<'openAccount'> = ({ child_id, ...input }, context) =>
  changeAccounts(context, async (tx, store) => {
    if (!child_id) return store(wantedFrom(input));
    const child = context.db.ref('students', child_id);
    const { parent_ids } = await need(child, tx);
    const account = await store(wantedFrom({ ...input, roles: [...input.roles, 'parent'] }));
    tx.update(child, { parent_ids: union(parent_ids, [account.id]) });
    return account;
  });

export const editAccount: Handler<'editAccount'> = async (changes, context) => {
  const { db } = context;
  const changesIdentifiers = 'login_id' in changes || 'other_login_id' in changes;
  const account = await changeAccounts(context, async (tx, store) => {
    const before = await need(db.ref('users', changes.id), tx);
    // A student's name and numbers belong to their record.
    if (before.roles.includes('student') && (changesIdentifiers || changes.name)) throw new Problem('student-account');
    const after = { ...before, ...changes };
    return store(changesIdentifiers ? wantedFrom(after) : after);
  });
  if (changes.name)
    await Promise.all([
      spreadName(db, 'users', account.id),
      renameClubAdvisor(context, account),
      renameCircleTeacher(context, account),
    ]);
  return account;
};

/** Linking a child makes a teacher or a member of staff a parent as well. */
export async function asParent(db: Database, tx: Transaction, id: string): Promise<WantedAccount> {
  const account = await need(db.ref('users', id), tx);
  if (!account.active) throw new Problem('account-inactive', { name: account.name });
  return { ...account, roles: [...account.roles, 'parent'] };
}

export const setParentLink: Handler<'setParentLink'> = ({ student_id, parent_id, linked }, context) =>
  changeAccounts(context, async (tx, store) => {
    const { db } = context;
    const ref = db.ref('students', student_id);
    const { parent_ids } = await need(ref, tx);
    await store(await (linked ? asParent(db, tx, parent_id) : need(db.ref('users', parent_id), tx)));
    tx.update(ref, { parent_ids: linked ? union(parent_ids, [parent_id]) : without(parent_ids, parent_id) });
  });
