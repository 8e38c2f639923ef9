import type { DisciplineEntry, DisciplineTotals } from './records';

type Scored = Pick<DisciplineEntry, 'category' | 'points'>;

/** A whole number from 1 to 100; null for anything else. */
export const parseRecordPoints = (typed: string): number | null =>
  /^0*([1-9]\d?|100)$/.test(typed.trim()) ? Number(typed) : null;

export const noDisciplinePoints = (studentId: string): DisciplineTotals => ({
  id: studentId,
  student_id: studentId,
  violation: 0,
  achievement: 0,
});

/** The totals once an entry is added (no `before`), corrected, or deleted (no `after`). */
export function disciplineTotalsAfter(
  totals: DisciplineTotals,
  before: Scored | null,
  after: Scored | null,
): DisciplineTotals {
  const next = { ...totals };
  if (before) next[before.category] -= before.points;
  if (after) next[after.category] += after.points;
  return next;
}
