import { mimeOfName, parseMediaPath, Problem } from '@rehal/domain';
import type { MediaStore } from '../ports';
import { dropKept, keepBytes, keptUri } from './device';

// A picked file gets its final media path at once, and stays on the device under that path's last part until sent.
export const fileNameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const keepFile = (path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> =>
  keepBytes(fileNameOf(path), bytes).catch(() => Promise.reject(new Problem('device-full')));

/** Null once the file has been sent and discarded, or if the device has lost it. */
export const localCopyOf = (path: string): Promise<string | null> => keptUri(fileNameOf(path));

function pathsIn(value: unknown): string[] {
  if (typeof value === 'string') return parseMediaPath(value) ? [value] : [];
  return value && typeof value === 'object' ? Object.values(value).flatMap(pathsIn) : [];
}

const confirmed = new Set<string>();

/** One at a time, so that a weak signal finishes some. Retry skips those already confirmed. */
export async function uploadFilesIn(media: MediaStore, input: unknown): Promise<void> {
  for (const path of pathsIn(input)) {
    const uri = confirmed.has(path) ? null : await localCopyOf(path);
    if (!uri) continue;
    await media.upload(uri, path, mimeOfName(path));
    confirmed.add(path);
  }
}

/** Drops the device's copies of the files that a value names. */
export async function discardFilesIn(value: unknown): Promise<void> {
  await Promise.allSettled(pathsIn(value).map((path) => dropKept(fileNameOf(path))));
}
