import {
  Problem,
  type CollectionName,
  type Collections,
  type ListItem,
  type ListShape,
  type ListValues,
} from '@rehal/domain';
import {
  hashKey,
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/services';
import { useRefreshWhenShown } from '../hooks/useRefreshWhenShown';
import type { Loadable } from '../utils/loadable';
import { asUser } from './calls';
import type { Firebase } from './firebase';
import { fetchCount, fetchList, fetchRecord } from './firestoreReads';

const SLOW_TO_CHANGE: CollectionName[] = ['school', 'classes', 'sessions', 'students', 'events'];

/** How long a reply is trusted before coming back to its screen reads it again. Pulling down always does. */
const freshFor = (name: CollectionName) => (SLOW_TO_CHANGE.includes(name) ? 10 * 60_000 : 20_000);

// Every key starts with its collection, which is how a command refreshes what it changed.
const recordOptions = <Name extends CollectionName>(firebase: Firebase, name: Name, id: string) =>
  queryOptions({
    queryKey: [name, id] as QueryKey,
    queryFn: () => asUser(firebase, () => fetchRecord(firebase.firestore, name, id)),
    staleTime: freshFor(name),
  });

const getListKey = (shape: ListShape, values: object | null): QueryKey => [shape.collection, shape, values];

const listOptions = <Shape extends ListShape>(firebase: Firebase, shape: Shape, values: ListValues<Shape>) =>
  queryOptions({
    queryKey: getListKey(shape, values),
    queryFn: () => asUser(firebase, () => fetchList(firebase.firestore, shape, values)),
    staleTime: freshFor(shape.collection),
  });

const pagedListOptions = <Shape extends ListShape>(firebase: Firebase, shape: Shape, values: ListValues<Shape>) =>
  infiniteQueryOptions({
    queryKey: [...getListKey(shape, values), 'pages'],
    queryFn: ({ pageParam }) => asUser(firebase, () => fetchList(firebase.firestore, shape, values, pageParam)),
    initialPageParam: null as object | null,
    getNextPageParam: (page) => (page.length === shape.limit ? page.at(-1) : null),
    staleTime: freshFor(shape.collection),
  });

function useRefetch(queryKey: QueryKey) {
  const client = useQueryClient();
  function refetch(onlyIfStale: boolean) {
    // The `exact` filter would hash `queryKey` once per cached query.
    const queryHash = hashKey(queryKey);
    return client.refetchQueries(
      { predicate: (query) => query.queryHash === queryHash && (!onlyIfStale || query.isStale()) },
      { cancelRefetch: false },
    );
  }
  useRefreshWhenShown(refetch);
  return () => refetch(false);
}

export function useRead<T>(options: UseQueryOptions<T>): Loadable<T> {
  const { data, error } = useQuery(options);
  return { data, error, refetch: useRefetch(options.queryKey) };
}

/** Gives null for a document that does not exist. With no id, it waits. */
export function useOptionalRecord<Name extends CollectionName>(name: Name, id: string | null | undefined) {
  const { firebase } = useServices();
  return useRead<Collections[Name] | null>({ ...recordOptions(firebase, name, id ?? ''), enabled: Boolean(id) });
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): Loadable<Collections[Name]> {
  const { data, error, refetch } = useOptionalRecord(name, id);
  return data === null ? { data: undefined, error: new Problem('not-found'), refetch } : { data, error, refetch };
}

/** A list that its key or limit bounds, such as a class or a month. With null values, it waits. */
export function useList<Shape extends ListShape>(shape: Shape, values: ListValues<Shape> | null) {
  const { firebase } = useServices();
  return useRead<ListItem<Shape>[]>({
    ...listOptions(firebase, shape, values as ListValues<Shape>),
    enabled: values !== null,
  });
}

/** How many match, without reading them. */
export function useCount<Shape extends ListShape>(shape: Shape, values: ListValues<Shape>) {
  const { firebase } = useServices();
  return useRead({
    queryKey: [...getListKey(shape, values), 'count'],
    queryFn: () => asUser(firebase, () => fetchCount(firebase.firestore, shape, values)),
    staleTime: freshFor(shape.collection),
  });
}

/** A list that grows with time. Its shape needs `orderBy` and `limit`. */
export function usePagedList<Shape extends ListShape>(
  shape: Shape,
  values: ListValues<Shape> | null,
): Loadable<ListItem<Shape>[]> {
  const { firebase } = useServices();
  const options = pagedListOptions(firebase, shape, values as ListValues<Shape>);
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({ ...options, enabled: values !== null });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page), [data]),
    error,
    refetch: useRefetch(options.queryKey),
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Reads ahead for the next screen, and shows what a command returned without reading it again. */
export function useCache() {
  const { firebase } = useServices();
  const client = useQueryClient();
  return useMemo(
    () => ({
      prefetchRecord: (name: CollectionName, id: string) =>
        void client.prefetchQuery(recordOptions(firebase, name, id)),
      prefetchList: <Shape extends ListShape>(shape: Shape, values: ListValues<Shape>) =>
        void client.prefetchQuery(listOptions(firebase, shape, values)),
      /** Unlike a prefetch, these two read nothing when stale data is cached. */
      ensureRecord: (name: CollectionName, id: string) =>
        void client.prefetchQuery({ ...recordOptions(firebase, name, id), staleTime: 'static' }),
      ensureList: <Shape extends ListShape>(shape: Shape, values: ListValues<Shape>) =>
        void client.prefetchQuery({ ...listOptions(firebase, shape, values), staleTime: 'static' }),
      putRecord<Name extends CollectionName>(name: Name, id: string, record: Collections[Name] | null) {
        // A reply already on its way is older than this.
        void client.cancelQueries({ queryKey: [name, id] });
        client.setQueryData([name, id], record);
      },
      /** Shows a list's copy at once, also offline, and reads the record again behind it. */
      previewRecord<Name extends CollectionName>(name: Name, record: Collections[Name] & { id: string }) {
        client.setQueryData([name, record.id], record);
        void client.invalidateQueries({ queryKey: [name, record.id] });
      },
      /** Sets the initial data of an uncached list. The data is stale, so it is refetched. */
      seedList<Shape extends ListShape>(shape: Shape, values: ListValues<Shape>, items: ListItem<Shape>[]) {
        const queryKey = getListKey(shape, values);
        if (client.getQueryData(queryKey) === undefined) client.setQueryData(queryKey, items, { updatedAt: 0 });
      },
      changeList<Shape extends ListShape>(
        shape: Shape,
        values: ListValues<Shape>,
        change: (items: ListItem<Shape>[]) => ListItem<Shape>[],
      ) {
        const queryKey = getListKey(shape, values);
        client.setQueryData<ListItem<Shape>[]>(queryKey, (items) => items && change(items));
        // An in-flight response predates `change` and would overwrite it. Invalidation restarts that request.
        if (client.isFetching({ queryKey })) void client.invalidateQueries({ queryKey, refetchType: 'all' });
      },
      /** Reads these collections again, behind the screen. */
      refresh: (...names: CollectionName[]) =>
        names.forEach((name) => void client.invalidateQueries({ queryKey: [name] })),
    }),
    [client, firebase],
  );
}

export type Cache = ReturnType<typeof useCache>;
