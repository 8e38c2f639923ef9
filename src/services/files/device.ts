import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The system purges the cache folder, and iOS moves the app's folder on update: keep documents, by name alone.
const keptFolder = () => new Directory(Paths.document, 'kept');
const keptFile = (name: string) => new File(keptFolder(), name);

export const readBytes = async (uri: string): Promise<Uint8Array<ArrayBuffer>> => new File(uri).bytes();

/** For a multipart body. React Native cannot construct a Blob from bytes, but Expo's `fetch` accepts a File. */
export const readBlob = async (uri: string): Promise<Blob> => new File(uri);

export async function keepBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  keptFolder().create({ idempotent: true });
  keptFile(name).write(bytes);
}

/** Null when no file of that name is kept. */
export async function keptUri(name: string): Promise<string | null> {
  const file = keptFile(name);
  return file.exists ? file.uri : null;
}

export async function dropKept(name: string): Promise<void> {
  const file = keptFile(name);
  if (file.exists) file.delete();
}

/** Lets the user open, save or send a file. */
export async function handOver(name: string, mimeType: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
