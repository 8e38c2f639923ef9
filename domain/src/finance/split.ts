import { Problem } from '../core/problem';
import { rupiahText } from '../core/wording';
import type { Allocation, Debt } from './records';
import { sumRupiah } from './rupiah';

export const MOST_BILLS_PER_PAYMENT = 60;

export type BillShare = Pick<Allocation, 'bill_id' | 'amount'>;

export interface PaymentSplit {
  allocations: Allocation[];
  /** Still owed on these bills afterwards. */
  remaining: number;
  /** Paid beyond all of them. Never above zero together with `remaining`. */
  excess: number;
}

const oldestDueFirst = (a: Debt, b: Debt) => (`${a.due}${a.bill_id}` < `${b.due}${b.bill_id}` ? -1 : 1);

/** Fills the bills in turn, oldest due first. */
export function splitPayment(debts: readonly Debt[], amount: number): PaymentSplit {
  let left = amount;
  const allocations = [...debts].sort(oldestDueFirst).map((debt) => {
    const share = Math.min(left, debt.owed);
    left -= share;
    return { ...debt, amount: share };
  });
  return { allocations, remaining: sumRupiah(allocations, (line) => line.owed - line.amount), excess: left };
}

/** The same money, shared out as staff chose. With no shares, the split stays as it is. */
export function reshareSplit(split: PaymentSplit, shares: readonly BillShare[]): PaymentSplit {
  if (shares.length === 0) return split;
  const allocations = split.allocations.map((line) => {
    const index = shares.findIndex((share) => share.bill_id === line.bill_id);
    const amount = shares[index]?.amount ?? 0;
    if (amount > line.owed)
      throw new Problem('share-too-high', { owed: rupiahText(line.owed) }, `shares.${index}.amount`);
    return { ...line, amount };
  });
  const shared = sumRupiah(allocations, (line) => line.amount);
  const expected = sumRupiah(split.allocations, (line) => line.amount);
  if (shared !== expected)
    throw new Problem('split-mismatch', { shared: rupiahText(shared), expected: rupiahText(expected) });
  return { ...split, allocations };
}

/** Staff state the remainder and the excess that they saw. That confirms both, and catches a stale screen. */
export function checkSplitConfirmed(split: PaymentSplit, seen: Pick<PaymentSplit, 'remaining' | 'excess'>): void {
  if (split.remaining === seen.remaining && split.excess === seen.excess) return;
  if (seen.remaining > 0 || seen.excess > 0) throw new Problem('amounts-changed');
  if (split.remaining > 0) throw new Problem('short-payment', { amount: rupiahText(split.remaining) });
  throw new Problem('excess-payment', { amount: rupiahText(split.excess) });
}
