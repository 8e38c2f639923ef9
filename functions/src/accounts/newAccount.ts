import { randomUUID } from 'node:crypto';
import { isEmail, loginKey, searchKeys, type Account, type LoginId } from '@rehal/domain';
import { accessOf } from './access';

interface AccountFacts extends Pick<Account, 'id' | 'name' | 'roles'> {
  /** The first is the one shown to the owner. */
  identifiers: [string, ...string[]];
  contact_email?: string | null;
}

export const claimsOf = ({ roles, active }: Pick<Account, 'roles' | 'active'>) => ({ roles, active });

/** The sign-in function is public, so a number must never lead to a real address. */
export const newAlias = (): string => `${randomUUID()}@rehal.invalid`;
export const isAlias = (email: string): boolean => email.endsWith('.invalid');

/** Everything to store for a new account: its document, its `login_ids`, and its user in Authentication. */
export function planAccount({ id, name, roles, identifiers, contact_email = null }: AccountFacts) {
  const email = identifiers.every(isEmail) ? loginKey(identifiers[0]) : newAlias();
  const keys = [...new Set(identifiers.map(loginKey))];
  const account: Account = {
    id,
    name,
    roles,
    login_id: identifiers[0],
    contact_email,
    photo_url: null,
    active: true,
    ...accessOf({ id, roles }, { students: [], taughtClassIds: [], memberships: [] }),
    valid_after: 0,
    must_change_password: true,
    has_signed_in: false,
    search_keys: searchKeys(name, ...keys),
  };
  const logins = keys.map((key): LoginId => ({ id: key, user_id: id, email }));
  return { account, logins, authUser: { uid: id, email, customClaims: claimsOf(account) } };
}
