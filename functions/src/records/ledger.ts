import { disciplineTotalsAfter, noDisciplinePoints, type DisciplineEntry } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readMany, type Database } from '../core/database';

/** Call among the transaction's reads. The function it gives is the only writer of entries, so totals always agree. */
export async function openPointsLedger(db: Database, tx: Transaction, studentIds: string[]) {
  const stored = await readMany(
    studentIds.map((id) => db.ref('discipline_totals', id)),
    tx,
  );
  const totals = new Map(stored.map((each) => [each.id, each]));

  return function replaceEntry(before: DisciplineEntry | null, after: DisciplineEntry | null): void {
    const entry = after ?? before;
    if (!entry) return;
    const { id, student_id } = entry;
    const next = disciplineTotalsAfter(totals.get(student_id) ?? noDisciplinePoints(student_id), before, after);
    totals.set(student_id, next);
    tx.set(db.ref('discipline_totals', student_id), next);
    if (after) tx.set(db.ref('discipline_entries', id), after);
    else tx.delete(db.ref('discipline_entries', id));
  };
}
