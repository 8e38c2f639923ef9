import { MEGABYTE, Problem, STUDENT_LIST_LIMITS, type CommandInput } from '@rehal/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { readBlob } from '../files/device';

export type ListFile = Pick<CommandInput<'previewImport'>, 'file' | 'file_name'>;

/** Null when the user backs out. */
export async function pickListFile(): Promise<ListFile | null> {
  // Any type: Android gives a CSV from WhatsApp or Drive all sorts, and the server reads the real one.
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return null;
  const { megabytes } = STUDENT_LIST_LIMITS;
  if ((picked.size ?? 0) > megabytes * MEGABYTE) throw new Problem('file-too-large', { megabytes });
  return { file: await readBlob(picked.uri), file_name: picked.name };
}
