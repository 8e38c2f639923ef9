import type { Transaction } from 'firebase-admin/firestore';
import { read, type Database } from './database';

/** Call among the transaction's reads. The function it gives takes the next number, so none is skipped. */
export async function openCounter(db: Database, tx: Transaction, id: string): Promise<() => number> {
  const ref = db.ref('counters', id);
  let value = (await read(ref, tx))?.value ?? 0;
  return () => {
    value += 1;
    tx.set(ref, { id, value });
    return value;
  };
}
