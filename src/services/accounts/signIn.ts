import { Problem, type Account, type Language, type ResetRoute, type SignInHelp } from '@rehal/domain';
import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';
import { sharedValue } from '../../utils/sharedValue';
import { asUser, callCommand, callFunction } from '../calls';
import type { Firebase } from '../firebase';
import { fetchRecord } from '../firestoreReads';
import { problemOf, withinLimit } from '../requests';

/** Counts the changes that this phone has made to its own account, so that the session reads it again. */
export const ownAccountEdits = sharedValue(0);
export const rereadOwnAccount = () => ownAccountEdits.set(ownAccountEdits.get() + 1);

const askForHelp = <Reply>(firebase: Firebase, question: SignInHelp) =>
  withinLimit(() => callFunction<Reply>(firebase, 'signInHelp', question));

const presentPassword = ({ auth }: Firebase, email: string, password: string) =>
  withinLimit(() => signInWithEmailAndPassword(auth, email, password));

/** The live account. Fails with `deactivated` or `signed-out` when it may no longer be used here. */
export const fetchOwnAccount = (firebase: Firebase, userId: string): Promise<Account> =>
  asUser(firebase, async () => {
    const user = firebase.auth.currentUser;
    // The rules refuse one's own account only when it does not exist.
    const account = await fetchRecord(firebase.firestore, 'users', userId).catch((error: unknown) =>
      problemOf(error).reason === 'not-authorized' ? null : Promise.reject(problemOf(error)),
    );
    if (!account || user?.uid !== userId) throw new Problem('signed-out');
    if (!account.active) throw new Problem('deactivated');
    const { claims } = await user.getIdTokenResult();
    if (Number(claims.auth_time) < account.valid_after) throw new Problem('signed-out');
    if (claims.active !== true || String(claims.roles) !== String(account.roles)) await user.getIdToken(true);
    return account;
  });

export async function signInAs(firebase: Firebase, identifier: string, password: string): Promise<Account> {
  const { email } = await askForHelp<{ email: string }>(firebase, { ask: 'address', identifier });
  const { user } = await presentPassword(firebase, email, password);
  return fetchOwnAccount(firebase, user.uid);
}

export async function askForReset(
  firebase: Firebase,
  identifier: string,
  language: Language,
): Promise<'mail' | 'office'> {
  const route = await askForHelp<ResetRoute>(firebase, { ask: 'reset', identifier, language });
  if (route.by !== 'firebase') return route.by;
  firebase.auth.languageCode = language;
  await withinLimit(() => sendPasswordResetEmail(firebase.auth, route.email));
  return 'mail';
}

export async function replacePassword(firebase: Firebase, current: string, password: string): Promise<void> {
  const email = firebase.auth.currentUser?.email ?? '';
  // After a lost reply the new password is already in force, and trying again must still work.
  await presentPassword(firebase, email, current).catch((problem: Problem) =>
    problem.reason === 'wrong-password' ? presentPassword(firebase, email, password) : Promise.reject(problem),
  );
  await callCommand(firebase, 'choosePassword', { password });
  // A new password ends every session, this one too.
  await presentPassword(firebase, email, password);
  rereadOwnAccount();
}
