import {
  courseworkEntryId,
  parseMediaPath,
  type CheckedInput,
  type CommandName,
  type MediaAddress,
  type MediaCollection,
} from '@rehal/domain';
import { compact, difference, withTimeout } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { querySubmissions } from '../assignments/submissionRecords';
import type { CommandContext, ServerContext } from '../core/context';
import { list, read, type Database } from '../core/database';
import type { MediaPolicy } from '../core/topic';
import { mediaPolicies } from '../topics';
import { storedFileRef } from './uploads';

// Far below the app's request timeout, so that an unresponsive blob store cannot fail a committed command.
const CLEANUP_TIMEOUT_MS = 3000;

async function readPaths(db: Database, collection: MediaCollection, recordId: string, tx?: Transaction) {
  const record = await read<unknown>(db.ref(collection, recordId), tx);
  return record ? compact((mediaPolicies[collection] as MediaPolicy<unknown>).pathsOf(record)) : [];
}

/** `needUploads` binds a path to one record, so only that record, its audit entries or a letterhead can reference it. */
async function isReferenced(db: Database, tx: Transaction, path: string, { collection, record }: MediaAddress) {
  if ((await readPaths(db, collection, record, tx)).includes(path)) return true;
  const [auditEntries, documents] = await Promise.all([
    list(db.all('audit_entries').where('target_id', '==', record)),
    collection === 'school' ? list(db.all('documents').where('letterhead.logo_url', '==', path).limit(1)) : [],
  ]);
  return documents.length > 0 || auditEntries.some(({ details }) => JSON.stringify(details).includes(path));
}

/** Returns false if `path` is referenced. Its `media_files` entry is deleted first, so no later write can reference it. */
export async function removeUnreferencedFile({ db, blobs }: ServerContext, path: string): Promise<boolean> {
  const address = parseMediaPath(path);
  const fileRef = storedFileRef(db, path);
  const isDeleted = await db.transaction(async (tx) => {
    if (!address || (await isReferenced(db, tx, path, address))) return false;
    tx.delete(fileRef);
    return true;
  });
  if (isDeleted) await blobs.remove(path);
  return isDeleted;
}

type PathReader<Input> = (db: Database, input: Input) => Promise<string[]>;

const createPathReader =
  (collection: MediaCollection): PathReader<{ id: string }> =>
  (db, { id }) =>
    readPaths(db, collection, id);

/**
 * The paths that each command can drop. Staff corrections are omitted because their audit entries keep the files, and
 * `editSchool` because a document that is being issued concurrently may still freeze the previous logo.
 */
const PATH_READERS: { [Name in CommandName]?: PathReader<CheckedInput<Name>> } = {
  publishAnnouncement: createPathReader('announcements'),
  withdrawAnnouncement: createPathReader('announcements'),
  saveClub: createPathReader('clubs'),
  removeClub: createPathReader('clubs'),
  saveClubMeeting: createPathReader('club_meetings'),
  saveClubAchievement: createPathReader('club_achievements'),
  removeClubAchievement: createPathReader('club_achievements'),
  saveStudentPortrait: (db, { student_id }) => readPaths(db, 'students', student_id),
  submitAnswer: (db, { assignment_id, student_id }) =>
    readPaths(db, 'submissions', courseworkEntryId(assignment_id, student_id)),
  saveAssignment: createPathReader('assignments'),
  async deleteAssignment(db, { id }) {
    const [paths, submissions] = await Promise.all([readPaths(db, 'assignments', id), list(querySubmissions(db, id))]);
    return [...paths, ...submissions.flatMap(({ file_urls }) => file_urls)];
  },
};

/** Runs `runHandler`, then removes the files that its committed writes dropped. A failed removal is only logged. */
export async function runWithFileCleanup<T>(context: CommandContext, runHandler: () => Promise<T>): Promise<T> {
  const { db, command } = context;
  const readCommandPaths = PATH_READERS[command.name] as PathReader<unknown> | undefined;
  const previousPaths = await readCommandPaths?.(db, command.input);
  if (!readCommandPaths || !previousPaths?.length) return runHandler();

  const removeDroppedFiles = async () => {
    const droppedPaths = difference(previousPaths, await readCommandPaths(db, command.input));
    await Promise.all(droppedPaths.map((path) => removeUnreferencedFile(context, path)));
  };
  // Also after a failure, because a handler can fail after its first commit.
  return runHandler().finally(() =>
    withTimeout(removeDroppedFiles, CLEANUP_TIMEOUT_MS).catch((error: unknown) =>
      logger.warn(`File cleanup after ${command.name} did not finish`, error, { previousPaths }),
    ),
  );
}
