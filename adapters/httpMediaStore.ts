import { checkFile, parseMediaPath, Problem } from '@rehal/domain';
import { readBytes } from '../src/services/files/device';
import type { Firebase } from '../src/services/firebase';
import { getMediaUrl, requestMedia } from '../src/services/mediaRequests';
import type { MediaStore } from '../src/services/ports';

/** Talks to the media function. */
export function httpMediaStore(firebase: Firebase): MediaStore {
  return {
    async upload(localUri, path, mime) {
      const collection = parseMediaPath(path)?.collection;
      if (!collection) throw new Problem('invalid');
      const body = await readBytes(localUri).catch(() => Promise.reject(new Problem('file-missing')));
      checkFile(collection, mime, body.length);
      const headers = { 'content-type': 'application/octet-stream' };
      await requestMedia(firebase, { method: 'PUT', query: { path }, headers, body, byteCount: body.length });
      // Records hold the path: a lasting link would be public.
      return { url: path };
    },
    getUrl: async (path) => getMediaUrl(firebase, await requestMedia(firebase, { method: 'POST', query: { path } })),
    async remove(path) {
      await requestMedia(firebase, { method: 'DELETE', query: { path } });
    },
  };
}
