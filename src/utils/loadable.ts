import type { Problem } from '@rehal/domain';

/** What a screen needs to know of a read. Cached data may stand beside an error. */
export interface Loadable<T> {
  data: T | undefined;
  error: Problem | null;
  refetch: () => unknown;
  /** On a paged list with more to come. */
  loadMore?: () => void;
}

/** Several reads as one, ready when all are. */
export function together<T extends Record<string, unknown>>(reads: {
  [Key in keyof T]: Loadable<T[Key]>;
}): Loadable<T> {
  const entries = Object.entries<Loadable<unknown>>(reads);
  const isReady = entries.every(([, read]) => read.data !== undefined);
  return {
    data: isReady ? (Object.fromEntries(entries.map(([key, read]) => [key, read.data])) as T) : undefined,
    error: entries.find(([, read]) => read.error && read.data === undefined)?.[1].error ?? null,
    refetch: () => Promise.all(entries.map(([, read]) => read.refetch())),
  };
}

export const derive = <From, To>(read: Loadable<From>, change: (data: From) => To): Loadable<To> => ({
  ...read,
  data: read.data === undefined ? undefined : change(read.data),
});

/** Data that is already at hand, for a part that takes a read. */
export const ready = <T>(data: T): Loadable<T> => ({ data, error: null, refetch: () => undefined });
