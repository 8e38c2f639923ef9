import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '../../src/services/ports';

/** Copies files into the app's document folder, so nobody else ever sees them. For unit tests. */
export function localMediaStore(): MediaStore {
  const folder = () => new Directory(Paths.document, 'media');
  const fileAt = (path: string) => new File(folder(), path.replaceAll('/', '~'));
  return {
    async upload(localUri, path) {
      folder().create({ idempotent: true });
      if (!fileAt(path).exists) await new File(localUri).copy(fileAt(path));
      return { url: path };
    },
    getUrl: (path) => Promise.resolve(fileAt(path).uri),
    remove: (path) => Promise.resolve(fileAt(path).delete()),
  };
}
