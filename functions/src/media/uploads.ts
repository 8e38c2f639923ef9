import { parseMediaPath, Problem, type MediaCollection, type StoredFile } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readMany, type Database } from '../core/database';

export const storedFileRef = (db: Database, path: string) => db.ref('media_files', path.replaceAll('/', '~'));

/** A record may name only files that were uploaded for it. Pass `tx`, so that none is removed meanwhile. */
export async function needUploads(
  db: Database,
  owner: { collection: MediaCollection; record: string },
  named: (string | null)[],
  tx?: Transaction,
): Promise<StoredFile[]> {
  const paths = [...new Set(named)].filter((path) => path !== null);
  const belongs = (path: string) => {
    const address = parseMediaPath(path);
    return address?.collection === owner.collection && address.record === owner.record;
  };
  if (!paths.every(belongs)) throw new Problem('file-not-uploaded');
  const files = await readMany(
    paths.map((path) => storedFileRef(db, path)),
    tx,
  );
  if (files.length < paths.length) throw new Problem('file-not-uploaded');
  return files;
}
