import { randomUUID } from 'node:crypto';
import { isEmail, loginKey, searchKeys, type Account, type LoginId } from '@rehal/domain';
import { accessOf } from './access';

interface AccountFacts extends Pick<Account, 'id' | 'name' | 'roles'> {
  /** The first is the one shown to the owner. */
  identifiers: [string, ...string[]];
  contact_email?: string | null;
}

export const claimsOf = ({ roles, active }: Pick<Account, 'roles' | 'active'>) => ({ roles, active });

/** The sign-in function is public, so one identifier must never lead to another's real address. */
export const newAlias = (): string => `${randomUUID()}@rehal.invalid`;
export const isAlias = (email: string): boolean => email.endsWith('.invalid');

/** What follows from an account's name and identifiers. An account that has an alias keeps it. */
export function planIdentity({ id, name, identifiers }: Omit<AccountFacts, 'roles'>, alias = newAlias()) {
  const keys = [...new Set(identifiers.map(loginKey))];
  const [login_id] = identifiers;
  const email = keys.length === 1 && isEmail(login_id) ? loginKey(login_id) : alias;
  const other_login_id = identifiers.find((each) => loginKey(each) !== keys[0]) ?? null;
  return {
    email,
    fields: { name, login_id, other_login_id, search_keys: searchKeys(name, ...keys) },
    logins: keys.map((key): LoginId => ({ id: key, user_id: id, email })),
  };
}

/** Everything to store for a new account: its document, its `login_ids`, and its user in Authentication. */
export function planAccount(facts: AccountFacts) {
  const { id, roles, contact_email = null } = facts;
  const { email, fields, logins } = planIdentity(facts);
  const account: Account = {
    id,
    ...fields,
    roles,
    contact_email,
    photo_url: null,
    active: true,
    ...accessOf({ id, roles }, { students: [], taughtClassIds: [], memberships: [] }),
    valid_after: 0,
    must_change_password: true,
    has_signed_in: false,
  };
  return { account, logins, authUser: { uid: id, email, customClaims: claimsOf(account) } };
}
