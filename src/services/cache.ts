import { MEGABYTE, type Problem } from '@rehal/domain';
import { notifyManager, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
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

// By default each notification gets its own timer, so responses that arrive together render one by one.
const pendingNotifications: (() => void)[] = [];
notifyManager.setScheduler((notify) => {
  if (pendingNotifications.length === 0) setTimeout(() => pendingNotifications.splice(0).forEach((each) => each()));
  pendingNotifications.push(notify);
});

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

const shouldDehydrateQuery = (query: Query) => query.state.data !== undefined && !query.meta?.passing;

/** One user's query client, and its copy on the device. */
export function createUserCache(userId: string) {
  const queryClient = newQueryClient();
  const slot = deviceSlot<PersistedClient>(`cache/${userId}`);
  const persister: Persister = {
    persistClient: (client) => slot.write(withinBudget(client)),
    restoreClient: async () => (await slot.read()) ?? undefined,
    removeClient: slot.clear,
  };
  const options = { queryClient, persister, buster: CACHE_VERSION };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function save() {
    saveTimer = undefined;
    // If storage is full, only the offline copy is lost.
    persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } }).catch(() => undefined);
  }

  // `persistQueryClientSubscribe` would dehydrate the whole cache on every event, several times per tap.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') saveTimer ??= setTimeout(save, SAVE_AFTER_MS);
  });

  function stopSaving() {
    unsubscribe();
    clearTimeout(saveTimer);
  }

  return {
    queryClient,
    /** An unreadable copy is deleted, and the cache starts empty. */
    restore: () => persistQueryClientRestore({ ...options, maxAge: CACHE_LIFETIME_MS }).catch(() => undefined),
    /** Deletes the copy on the device. */
    erase() {
      stopSaving();
      return slot.clear();
    },
    /** Frees the data in memory, and leaves the copy on the device unchanged. */
    dispose() {
      stopSaving();
      queryClient.clear();
    },
  };
}

export type UserCache = ReturnType<typeof createUserCache>;
