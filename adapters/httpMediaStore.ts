import { checkFile, parseMediaPath, Problem } from '@rehal/domain';
import { readBytes } from '../src/services/files/device';
import type { Firebase } from '../src/services/firebase';
import type { MediaStore } from '../src/services/ports';
import { fetchReply, timeLimitFor, withinLimit } from '../src/services/requests';

/** Talks to the media function. */
export function httpMediaStore({ auth, functionsUrl }: Firebase): MediaStore {
  const address = (query: Record<string, string>) => `${functionsUrl}/media?${new URLSearchParams(query)}`;

  const send = (method: string, path: string, body?: Uint8Array<ArrayBuffer>) =>
    withinLimit(
      async (signal) => {
        await auth.authStateReady();
        if (!auth.currentUser) throw new Problem('signed-out');
        const headers = {
          authorization: `Bearer ${await auth.currentUser.getIdToken()}`,
          'content-type': 'application/octet-stream',
        };
        const reply = await fetchReply(address({ path }), { method, headers, body, signal });
        return (await reply.json()) as Record<string, string>;
      },
      timeLimitFor(body?.length ?? 0),
    );

  return {
    async upload(localUri, path, mime) {
      const collection = parseMediaPath(path)?.collection;
      if (!collection) throw new Problem('invalid');
      const bytes = await readBytes(localUri).catch(() => Promise.reject(new Problem('file-missing')));
      checkFile(collection, mime, bytes.length);
      await send('PUT', path, bytes);
      // Records hold the path: a lasting link would be public.
      return { url: path };
    },
    getUrl: async (path) => address(await send('POST', path)),
    async remove(path) {
      await send('DELETE', path);
    },
  };
}
