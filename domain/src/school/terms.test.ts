import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays, spanHolds } from '../core/days';
import type { DatedTerm } from './records';
import { termKey, termOf, termOn, termSpan, usualTermOn } from './terms';

const terms: DatedTerm[] = [
  { academic_year: '2026/2027', semester: 1, from: '2026-07-13' },
  { academic_year: '2026/2027', semester: 2, from: '2027-01-11' },
  { academic_year: '2027/2028', semester: 1, from: '2027-06-28' },
];

test('the usual year turns in July and its second semester starts in January', () => {
  expect(['2026-12-31', '2027-01-01', '2027-06-30', '2027-07-01'].map(usualTermOn).map(termKey)).toEqual([
    '2026-2027-1',
    '2026-2027-2',
    '2026-2027-2',
    '2027-2028-1',
  ]);
});

test("the school's own dates come before the usual ones", () => {
  expect(termOn({ terms }, '2027-01-10')).toEqual({ academic_year: '2026/2027', semester: 1 });
  expect(termSpan({ terms }, { academic_year: '2026/2027', semester: 2 })).toEqual({
    from: '2027-01-11',
    to: '2027-06-27',
  });
});

test('each day lies in the span of its own semester and no other', () => {
  fc.assert(
    fc.property(fc.nat(500), (offset) => {
      const day = plusDays('2026-07-13', offset);
      const holding = terms.filter((term) => spanHolds(termSpan({ terms }, term), day));
      expect(holding.map(termOf)).toEqual([termOn({ terms }, day)]);
    }),
  );
});
