import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '../core/days';
import type { Debt } from './records';
import { sumRupiah } from './rupiah';
import { reshareSplit, splitPayment } from './split';

const debt = (bill_id: string, owed: number, due = '2027-01-10'): Debt => ({
  bill_id,
  owed,
  due,
  student_id: 's',
  student_name: 'S',
  class_name: 'X-1',
  title: bill_id,
});

test('a split loses no rupiah, overpays no bill, and fills the oldest first', () => {
  const amounts = fc.integer({ min: 1, max: 1_000_000 });
  fc.assert(
    fc.property(fc.array(fc.tuple(amounts, fc.nat(400)), { minLength: 1 }), amounts, (owed, amount) => {
      const debts = owed.map(([each, days], index) => debt(`b${index}`, each, plusDays('2027-01-01', days)));
      const { allocations, remaining, excess } = splitPayment(debts, amount);

      expect(sumRupiah(allocations, (line) => line.amount) + excess).toBe(amount);
      expect(remaining - excess).toBe(sumRupiah(debts, (each) => each.owed) - amount);
      expect(Math.min(remaining, excess)).toBe(0);
      for (const line of allocations) {
        expect(line.amount).toBeLessThanOrEqual(line.owed);
        const isPassedOver = allocations.some((later) => later.due > line.due && later.amount > 0);
        expect(isPassedOver && line.amount < line.owed).toBe(false);
      }
    }),
  );
});

test('shares set by hand must add up, and may not pass what a bill owes', () => {
  const split = splitPayment([debt('a', 300), debt('b', 300)], 400);
  const shared = (a: number, b: number, other = 'b') =>
    reshareSplit(split, [
      { bill_id: 'a', amount: a },
      { bill_id: other, amount: b },
    ]);
  expect(shared(100, 300)).toMatchObject({ allocations: [{ amount: 100 }, { amount: 300 }], remaining: 200 });
  expect(() => shared(0, 400)).toThrow('share-too-high');
  expect(() => shared(100, 200)).toThrow('split-mismatch');
  expect(() => shared(100, 300, 'not-in-this-payment')).toThrow('split-mismatch');
});
