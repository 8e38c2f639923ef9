import { MEGABYTE, Problem, STUDENT_LIST_LIMITS, type CommandInput } from '@rehal/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { readBytes } from '../files/device';

export type ListFile = CommandInput<'previewImport'>['file'];

// Few enough to pass as one call's arguments.
const BYTES_PER_STEP = 8192;

function base64Of(bytes: Uint8Array): string {
  let letters = '';
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP)
    letters += String.fromCharCode(...bytes.subarray(start, start + BYTES_PER_STEP));
  return btoa(letters);
}

/** Null when the user backs out. */
export async function pickListFile(): Promise<ListFile | null> {
  // Any type: Android gives a CSV from WhatsApp or Drive all sorts, and the server reads the real one.
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return null;
  const { megabytes } = STUDENT_LIST_LIMITS;
  if ((picked.size ?? 0) > megabytes * MEGABYTE) throw new Problem('file-too-large', { megabytes });
  return { name: picked.name, base64: base64Of(await readBytes(picked.uri)) };
}
