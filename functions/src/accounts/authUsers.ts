import type { Account } from '@rehal/domain';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { list, read, type Database } from '../core/database';
import { claimsOf, isAlias } from './newAccount';

/** The two places that hold an account. Firestore is the record, and Authentication follows it. */
export type AccountStores = Pick<ServerContext, 'db' | 'auth'>;

export const loginsOf = (db: Database, userId: string, tx?: Transaction) =>
  list(db.all('login_ids').where('user_id', '==', userId), tx);

function nullIfMissing(error: { code?: string }): null {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}

export async function putAuthUser({ db, auth }: AccountStores, account: Account, email: string): Promise<void> {
  const uid = account.id;
  const user = await auth.getUser(uid).catch(nullIfMissing);
  if (user?.email !== email) {
    // Whoever registered this address without the school has no account, and must not keep its owner out.
    const holder = isAlias(email) ? null : await auth.getUserByEmail(email).catch(nullIfMissing);
    if (holder && !(await read(db.ref('users', holder.uid)))) await auth.deleteUser(holder.uid).catch(nullIfMissing);
    const readdress = () => auth.updateUser(uid, { email });
    // The same command may be running twice at once.
    const ifMadeMeanwhile = (error: { code?: string }) =>
      error.code === 'auth/uid-already-exists' ? readdress() : Promise.reject(error);
    await (user ? readdress() : auth.createUser({ uid, email }).catch(ifMadeMeanwhile));
  }
  if (!isEqual(user?.customClaims, claimsOf(account))) await auth.setCustomUserClaims(uid, claimsOf(account));
}

/** Makes Authentication agree with what is stored. With nothing stored, no user remains. */
export async function settleAuthUser(stores: AccountStores, id: string): Promise<void> {
  const [account, [login]] = await Promise.all([read(stores.db.ref('users', id)), loginsOf(stores.db, id)]);
  if (!account) await stores.auth.deleteUser(id).catch(nullIfMissing);
  else if (login) await putAuthUser(stores, account, login.email);
}
