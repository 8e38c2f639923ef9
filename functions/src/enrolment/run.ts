import { Problem, type ImportEntry, type ImportPart } from '@rehal/domain';
import { chunk, uniqBy } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import { refreshAccess } from '../accounts/access';
import { claimsOf } from '../accounts/newAccount';
import type { ServerContext } from '../core/context';
import { list } from '../core/database';
import { advanceRun } from '../core/runs';
import type { Handler } from '../core/topic';
import { spreadName } from '../school/copiedNames';
import { storeEntries } from './storeEntries';

const USERS_PER_LOOKUP = 100;

/** Comes before the records: a user with no password and no identifier is harmless if the run is cut here. */
async function addToAuthentication(auth: Auth, entries: ImportEntry[]) {
  const everyone = entries.flatMap(({ login, parents }) => [
    { ...login, role: 'student' as const },
    ...parents.map((parent) => ({ ...parent, role: 'parent' as const })),
  ]);
  const wanted = uniqBy(everyone, ({ user_id }) => user_id).flatMap(({ user_id, alias, role }) =>
    alias ? { uid: user_id, email: alias, customClaims: claimsOf({ roles: [role], active: true }) } : [],
  );
  for (const some of chunk(wanted, USERS_PER_LOOKUP)) {
    // `importUsers` would replace a user that a cut run already made, password and all.
    const { users } = await auth.getUsers(some.map(({ uid }) => ({ uid })));
    const missing = some.filter(({ uid }) => !users.some((user) => user.uid === uid));
    const [failure] = missing.length > 0 ? (await auth.importUsers(missing)).errors : [];
    if (failure) throw new Error(failure.error.message);
  }
}

async function writePart({ db, auth }: ServerContext, { id, entries }: ImportPart) {
  if (entries.length === 0) return;
  await addToAuthentication(auth, entries);
  await refreshAccess(db, await db.transaction((tx) => storeEntries(db, tx, entries)));
  const renamed = entries.filter((entry) => entry.renamed);
  await Promise.all(renamed.map(({ student_id }) => spreadName(db, 'students', student_id)));
  await db.ref('import_parts', id).update({ entries: [] });
}

export const runImport: Handler<'runImport'> = ({ id, file_name }, context) =>
  advanceRun(context, {
    id,
    label: file_name,
    async items() {
      const parts = await list(context.db.all('import_parts').where('import_id', '==', id));
      if (!parts.some((part) => part.id === `${id}_0`)) throw new Problem('not-found');
      return parts;
    },
    keyOf: (part) => part.id,
    chunkSize: 1,
    async work(parts) {
      for (const part of parts) await writePart(context, part);
    },
  });
