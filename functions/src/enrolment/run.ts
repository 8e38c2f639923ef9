import { Problem, type ImportEntry, type ImportPart } from '@rehal/domain';
import { chunk, uniq, uniqBy } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import { refreshAccess } from '../accounts/access';
import { claimsOf } from '../accounts/newAccount';
import { refreshClubRosters } from '../clubs/rosterUpkeep';
import type { CommandContext, ServerContext } from '../core/context';
import { list, readMany } from '../core/database';
import { advanceRun } from '../core/runs';
import type { Handler } from '../core/topic';
import { notifyOnce } from '../notifications/notify';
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

/** A class can be archived while its import is interrupted. Its entries are then dropped. */
async function filterByOpenClass({ db }: ServerContext, entries: ImportEntry[]): Promise<ImportEntry[]> {
  const classIds = uniq(entries.flatMap(({ joins }) => joins?.id ?? []));
  const classes = await readMany(classIds.map((id) => db.ref('classes', id)));
  const openClassIds = classes.filter(({ archived }) => !archived).map(({ id }) => id);
  return entries.filter(({ joins }) => !joins || openClassIds.includes(joins.id));
}

/** Tells the caller which confirmed entries were not stored, because the school's data changed after the preview. */
function reportSkippedEntries(context: CommandContext, partId: string, skippedEntries: ImportEntry[]) {
  const names = skippedEntries.map(({ facts }) => facts.name).join(', ');
  const notice = {
    key: `import-skipped_${partId}`,
    target: { type: 'notice', id: partId },
    words: {
      id: {
        title: 'Ada siswa yang belum diimpor',
        body: `${names}: data madrasah berubah selama impor. Impor ulang daftarnya untuk melihat sebabnya.`,
      },
      en: {
        title: 'Some students were not imported',
        body: `${names}: the school's data changed during the import. Import the list again to see why.`,
      },
    },
  };
  return notifyOnce(context, [{ to: { user_id: context.caller.id, role: 'staff', student_id: null }, notice }]);
}

async function writePart(context: CommandContext, part: ImportPart) {
  const { db, auth } = context;
  const entries = await filterByOpenClass(context, part.entries);
  await addToAuthentication(auth, entries);
  const { storedStudentIds, existingUserIds } = await db.transaction((tx) => storeEntries(context, tx, entries));
  await refreshAccess(db, existingUserIds);
  const skippedEntries = part.entries.filter(({ student_id }) => !storedStudentIds.includes(student_id));
  if (skippedEntries.length > 0) await reportSkippedEntries(context, part.id, skippedEntries);
  const renamedIds = entries.filter(({ renamed }) => renamed).map(({ student_id }) => student_id);
  const movedIds = entries.filter(({ joins, login }) => joins && !login.alias).map(({ student_id }) => student_id);
  await Promise.all(renamedIds.map((id) => spreadName(db, 'students', id)));
  await refreshClubRosters(context, [...renamedIds, ...movedIds]);
  await db.ref('import_parts', part.id).update({ entries: [] });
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
