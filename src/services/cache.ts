import { MEGABYTE, type Problem } from '@rehal/domain';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { deviceSlot } from '../utils/deviceSlot';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Problem;
  }
}

/** Raise it when a record's shape changes, and each phone drops its copies once. Drafts are kept elsewhere. */
export const CACHE_VERSION = '1';
export const CACHE_LIFETIME_MS = 21 * 24 * 3_600_000;
// Android gives AsyncStorage 6 MB in all, and drafts must always fit.
const CACHE_BUDGET = 0.9 * MEGABYTE;
const SAVE_AFTER_MS = 800;

export const newQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({
      onError(problem, query) {
        if (problem.reason === 'not-authorized') query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: CACHE_LIFETIME_MS,
        refetchOnWindowFocus: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** The newest replies that fit, each marked to be read again when its screen next opens. */
export function withinBudget(client: PersistedClient): PersistedClient {
  let room = CACHE_BUDGET;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null, isInvalidated: true },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return { ...client, clientState: { queries, mutations: [] } };
}

/** One user's cache on the device. Once closed, not even a late save brings it back. */
export function cacheOnDevice(userId: string): Persister & { close: () => Promise<void> } {
  const slot = deviceSlot<PersistedClient>(`cache/${userId}`);
  let waiting: PersistedClient | null = null;
  let isClosed = false;
  function save() {
    // A full phone costs only the offline copy.
    if (waiting && !isClosed) slot.write(withinBudget(waiting)).catch(() => undefined);
    waiting = null;
  }
  return {
    persistClient(client) {
      if (!waiting) setTimeout(save, SAVE_AFTER_MS);
      waiting = client;
    },
    restoreClient: async () => (await slot.read()) ?? undefined,
    removeClient: slot.clear,
    close() {
      isClosed = true;
      return slot.clear();
    },
  };
}
