import {
  filtersOf,
  MOST_ALTERNATIVES,
  Problem,
  type CollectionName,
  type Collections,
  type ListItem,
  type ListShape,
  type ListValues,
} from '@rehal/domain';
import { chunk, retry } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
  WithFieldValue,
} from 'firebase-admin/firestore';
import { isClosedTransactionError } from './failures';

// The SDK retries an aborted transaction itself, but not every wording of a closed one.
const CLOSED_TRANSACTION_RETRY = { retries: 4, shouldRetry: isClosedTransactionError };

/** A transaction or a batch. */
export interface Writer {
  set<T>(ref: DocumentReference<T>, data: WithFieldValue<T>): unknown;
}

export function typedDatabase(firestore: Firestore) {
  const all = <Name extends CollectionName>(name: Name) =>
    firestore.collection(name) as CollectionReference<Collections[Name]>;
  return {
    all,
    ref: <Name extends CollectionName>(name: Name, id: string) => all(name).doc(id),
    /** A query with a sort or a range is declared in its topic's `queries.ts`, so that its index is derived. */
    query<Shape extends ListShape>(shape: Shape, values: ListValues<Shape>) {
      let query: Query = firestore.collection(shape.collection);
      for (const filter of filtersOf(shape, values)) query = query.where(...filter);
      for (const [field, way] of Object.entries(shape.orderBy ?? {})) query = query.orderBy(field, way);
      return (shape.limit ? query.limit(shape.limit) : query) as Query<ListItem<Shape>>;
    },
    batch: () => firestore.batch(),
    transaction: <T>(work: (tx: Transaction) => Promise<T>) =>
      retry(() => firestore.runTransaction(work), CLOSED_TRANSACTION_RETRY),
  };
}

export type Database = ReturnType<typeof typedDatabase>;

export async function read<T>(ref: DocumentReference<T>, tx?: Transaction): Promise<T | null> {
  return (await (tx ? tx.get(ref) : ref.get())).data() ?? null;
}

/** Like `read`, for a record that must exist. */
export async function need<T>(ref: DocumentReference<T>, tx?: Transaction): Promise<T> {
  const record = await read(ref, tx);
  if (record === null) throw new Problem('not-found');
  return record;
}

/** The records that exist among `refs`, in one round trip. */
export async function readMany<T>(refs: DocumentReference<T>[], tx?: Transaction): Promise<T[]> {
  if (!refs[0]) return [];
  const snapshots = await (tx ? tx.getAll(...refs) : refs[0].firestore.getAll(...(refs as DocumentReference[])));
  return snapshots.flatMap((snapshot) => (snapshot.exists ? [snapshot.data() as T] : []));
}

export async function list<T>(query: Query<T>, tx?: Transaction): Promise<T[]> {
  return (await (tx ? tx.get(query) : query.get())).docs.map((snapshot) => snapshot.data());
}

/** Runs an `in` or `array-contains-any` query over any number of values. */
export async function listAmong<T extends { id: string }>(
  values: readonly string[],
  query: (some: string[]) => Query<T>,
  tx?: Transaction,
): Promise<T[]> {
  const parts = await Promise.all(chunk([...new Set(values)], MOST_ALTERNATIVES).map((some) => list(query(some), tx)));
  return [...new Map(parts.flat().map((record) => [record.id, record])).values()];
}
