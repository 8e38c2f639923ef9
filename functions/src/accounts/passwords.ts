import { randomInt } from 'node:crypto';
import { Problem } from '@rehal/domain';
import type { Handler } from '../core/topic';

const RECENT_SIGN_IN_SECONDS = 5 * 60;
// No 0, o, 1, l or i: these are read from a paper slip.
const SLIP_LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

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
