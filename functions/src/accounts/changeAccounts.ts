import { EVERY_ROLE, loginKey, Problem, type Account } from '@rehal/domain';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { audit } from '../core/audit';
import type { CommandContext } from '../core/context';
import { need, read, readMany, type Database } from '../core/database';
import { refreshAccess } from './access';
import { loginsOf, putAuthUser, settleAuthUser, type AccountStores } from './authUsers';
import { claimsOf, isAlias, planAccount, planIdentity } from './newAccount';
import { checkRoleChange } from './roleRules';

/** An account as it should be, whether or not it exists yet. */
export interface WantedAccount
  extends Pick<Account, 'id' | 'name' | 'roles'>, Partial<Pick<Account, 'active' | 'contact_email'>> {
  /** By the input field that each came from, so that a refusal lands there. Left out, they stay as they are. */
  identifiers?: Record<string, string | null>;
}

/** Call once, after the transaction's other reads and before its other writes. Gives the first account. */
type StoreAccounts = (first: WantedAccount, ...others: WantedAccount[]) => Promise<Account>;

async function planChange(db: Database, tx: Transaction, wanted: WantedAccount) {
  const { id, name } = wanted;
  const [before, oldLogins] = await Promise.all([read(db.ref('users', id), tx), loginsOf(db, id, tx)]);
  const kept = [before?.login_id, before?.other_login_id, ...oldLogins.map((login) => login.id)];
  const [first, ...rest] = Object.values(wanted.identifiers ?? kept).filter((each) => typeof each === 'string');
  if (!first) throw new Problem('required');

  const roles = EVERY_ROLE.filter((role) => wanted.roles.includes(role));
  const identifiers: [string, ...string[]] = [first, ...rest];
  const alias = oldLogins.map((login) => login.email).find(isAlias);
  const { email, fields, logins } = planIdentity({ id, name, identifiers }, alias);
  const base = before ?? planAccount({ id, name, roles, identifiers }).account;
  const { active = base.active, contact_email = base.contact_email } = wanted;
  const account: Account = { ...base, ...fields, roles, active, contact_email };
  if (before) await checkRoleChange(db, tx, before, account);
  return { wanted, before, account, email, logins, oldLogins };
}

type Change = Awaited<ReturnType<typeof planChange>>;

async function checkIdentifiersFree(db: Database, tx: Transaction, changes: Change[]) {
  const claimed = changes.flatMap(({ logins }) => logins);
  const stored = await readMany(
    claimed.map(({ id }) => db.ref('login_ids', id)),
    tx,
  );
  for (const { wanted } of changes) {
    for (const [field, typed] of Object.entries(wanted.identifiers ?? {})) {
      const holderId = [...stored, ...claimed].find(({ id }) => typed && id === loginKey(typed))?.user_id;
      if (!holderId || holderId === wanted.id) continue;
      const planned = changes.find(({ account }) => account.id === holderId)?.account;
      const holder = planned ?? (await need(db.ref('users', holderId), tx));
      const canBeLinked = field.startsWith('parent.') && !holder.roles.includes('student');
      throw new Problem(canBeLinked ? 'parent-has-account' : 'identifier-taken', { name: holder.name }, field);
    }
  }
}

function writeChange(context: AccountStores | CommandContext, tx: Transaction, change: Change) {
  const { db } = context;
  const { before, account, logins, oldLogins } = change;
  if (!isEqual(before, account)) tx.set(db.ref('users', account.id), account);
  for (const { id } of oldLogins) if (!logins.some((login) => login.id === id)) tx.delete(db.ref('login_ids', id));
  for (const login of logins)
    if (!oldLogins.some((old) => isEqual(old, login))) tx.set(db.ref('login_ids', login.id), login);

  const rights = { before: before && claimsOf(before), after: claimsOf(account) };
  if ('caller' in context && !isEqual(rights.before, rights.after))
    audit(context, tx, { type: 'users', id: account.id }, { name: account.name, ...rights });
}

/**
 * A transaction that makes or changes accounts. Authentication cannot join it, so it is written just before the
 * commit and then settled by whatever was stored: a failure on either side leaves no half-made account.
 */
export async function changeAccounts<Result>(
  context: AccountStores | CommandContext,
  work: (tx: Transaction, store: StoreAccounts) => Promise<Result>,
): Promise<Result> {
  const { db } = context;
  const touched = new Set<string>();
  const storeIn =
    (tx: Transaction): StoreAccounts =>
    async (first, ...others) => {
      const plan = (wanted: WantedAccount) => planChange(db, tx, wanted);
      const changes = await Promise.all([plan(first), ...others.map(plan)]);
      await checkIdentifiersFree(db, tx, changes);
      for (const change of changes) {
        touched.add(change.account.id);
        await putAuthUser(context, change.account, change.email);
        writeChange(context, tx, change);
      }
      return changes[0].account;
    };

  try {
    const result = await db.transaction((tx) => work(tx, storeIn(tx)));
    await refreshAccess(db, [...touched]);
    return result;
  } finally {
    await Promise.all([...touched].map((id) => settleAuthUser(context, id)));
  }
}
