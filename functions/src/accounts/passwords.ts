import { randomInt } from 'node:crypto';
import { Problem } from '@rehal/domain';
import { audit } from '../core/audit';
import { need } from '../core/database';
import type { Handler } from '../core/topic';
import { settleAuthUser } from './authUsers';

const RECENT_SIGN_IN_SECONDS = 5 * 60;
// No 0, 1 or l, since these are read from a paper slip, and no vowels, so that none spells a word.
const SLIP_LETTERS = 'bcdfghjkmnpqrstvwxyz23456789';

export const temporaryPassword = (): string =>
  Array.from({ length: 10 }, () => SLIP_LETTERS[randomInt(SLIP_LETTERS.length)]).join('');

/** The app signs in again first, so a phone left unlocked is not enough to take over the account. */
export const choosePassword: Handler<'choosePassword'> = async (
  { password },
  { auth, db, caller, now, signedInAt },
) => {
  if (Date.parse(now) / 1000 - signedInAt > RECENT_SIGN_IN_SECONDS) throw new Problem('signed-out');
  await auth.updateUser(caller.id, { password });
  await db.ref('users', caller.id).update({ must_change_password: false, has_signed_in: true });
};

/** Also ends the owner's sessions, since the usual cause is a lost phone or a password that someone else knows. */
export const issuePassword: Handler<'issuePassword'> = async ({ user_id }, context) => {
  const { auth, db, caller, now } = context;
  if (user_id === caller.id) throw new Problem('own-password');
  await db.transaction(async (tx) => {
    const ref = db.ref('users', user_id);
    const { name, active, must_change_password } = await need(ref, tx);
    if (!active) throw new Problem('account-inactive', { name });
    tx.update(ref, { must_change_password: true, valid_after: Math.floor(Date.parse(now) / 1000) });
    if (!must_change_password) audit(context, tx, { type: 'users', id: user_id }, { name });
  });
  const password = temporaryPassword();
  await settleAuthUser(context, user_id);
  await auth.updateUser(user_id, { password });
  return { password };
};
