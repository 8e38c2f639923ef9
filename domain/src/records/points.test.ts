import fc from 'fast-check';
import { expect, test } from 'vitest';
import { disciplineTotalsAfter, noDisciplinePoints, parseRecordPoints } from './points';
import { DISCIPLINE_CATEGORIES } from './records';

test('points run from 1 to 100', () => {
  expect(['1', ' 05 ', '100'].map(parseRecordPoints)).toEqual([1, 5, 100]);
  expect(['0', '101', '-5', '2,5', '1e1', ''].filter((typed) => parseRecordPoints(typed) !== null)).toEqual([]);
});

test('running totals equal the sums of the entries that remain', () => {
  const entry = fc.record({
    category: fc.constantFrom(...DISCIPLINE_CATEGORIES),
    points: fc.integer({ min: 1, max: 100 }),
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4), fc.option(entry))), (steps) => {
      const kept: (typeof steps)[number][1][] = [];
      let totals = noDisciplinePoints('student');
      for (const [slot, next] of steps) {
        totals = disciplineTotalsAfter(totals, kept[slot] ?? null, next);
        kept[slot] = next;
      }
      for (const category of DISCIPLINE_CATEGORIES)
        expect(totals[category]).toBe(
          kept.reduce((sum, each) => sum + (each?.category === category ? each.points : 0), 0),
        );
    }),
  );
});
