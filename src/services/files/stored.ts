import { mimeOfName } from '@rehal/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/services';
import type { Loadable } from '../../utils/loadable';
import { useAction } from '../commands';
import { downloadBytes } from '../requests';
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
  return useAction(async (path: string) => {
    const local = await localCopyOf(path);
    const bytes = local ? await readBytes(local) : await downloadBytes(await media.getUrl(path));
    await handOver(fileNameOf(path), mimeOfName(path), bytes);
  });
}
