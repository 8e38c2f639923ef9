import { randomUUID } from 'node:crypto';
import { blankSchool, readInput, SCHOOL_ID, schoolDate, type Account } from '@rehal/domain';
import { accountsCommands } from '@rehal/domain/accounts/commands';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { changeAccounts } from '../accounts/changeAccounts';
import { wantedFrom } from '../accounts/manage';
import { temporaryPassword } from '../accounts/passwords';
import { read, typedDatabase } from '../core/database';

/** The way into a new school, and back into one whose staff are all locked out. */
export async function createStaff(projectId: string, facts: Pick<Account, 'name' | 'login_id' | 'contact_email'>) {
  const input = { ...facts, id: randomUUID(), roles: ['staff'], other_login_id: null };
  const wanted = wantedFrom(readInput(accountsCommands.openAccount.input, input));
  const password = temporaryPassword();
  const app = initializeApp({ projectId });
  const [db, auth] = [typedDatabase(getFirestore(app)), getAuth(app)];
  try {
    const account = await changeAccounts({ db, auth }, async (tx, store) => {
      const schoolRef = db.ref('school', SCHOOL_ID);
      const school = await read(schoolRef, tx);
      const stored = await store(wanted);
      // Before the commit, since nobody else could give the first account a password.
      await auth.updateUser(stored.id, { password });
      if (!school) tx.set(schoolRef, blankSchool(schoolDate(new Date(), 'WIB')));
      return stored;
    });
    return { account, password };
  } finally {
    await deleteApp(app);
  }
}
