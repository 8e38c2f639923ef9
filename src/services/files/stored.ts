import { MEGABYTE, mimeOfName } from '@rehal/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/services';
import type { Loadable } from '../../utils/loadable';
import { useAction } from '../commands';
import { fetchReply, timeLimitFor, withinLimit } from '../requests';
import { handOver, readBytes } from './device';
import { fileNameOf, localCopyOf } from './kept';

/** Where to show a picture from: the device while it is unsent, and after that a short-lived link. */
export function usePictureUri(path: string): Loadable<string> {
  const { media } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['picture', path],
    queryFn: async () => (await localCopyOf(path)) ?? media.getUrl(path),
    gcTime: 0,
    meta: { passing: true },
  });
  return { data, error, refetch };
}

/** Downloads a file and lets the user open, save or send it. */
export function useOpenFile() {
  const { media } = useServices();
  async function download(path: string) {
    const url = await media.getUrl(path);
    return withinLimit(
      async (signal) => new Uint8Array(await (await fetchReply(url, { signal })).arrayBuffer()),
      timeLimitFor(MEGABYTE),
    );
  }
  return useAction(async (path: string) => {
    const local = await localCopyOf(path);
    await handOver(fileNameOf(path), mimeOfName(path), await (local ? readBytes(local) : download(path)));
  });
}
