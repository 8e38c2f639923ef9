import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysFromTo, monthOf, monthSpan, plusMonths, weekdayOf } from '../core/days';
import { weeksOfMonth } from './weeks';

test("a month's rows hold each of its days once, under its weekday, with no empty row", () => {
  fc.assert(
    fc.property(fc.nat(600), (count) => {
      const month = plusMonths('2020-01', count);
      const weeks = weeksOfMonth(month);
      expect(weeks.flat().filter((day) => monthOf(day) === month)).toEqual(daysFromTo(...monthSpan(month)));
      for (const week of weeks) {
        expect(week.map(weekdayOf)).toEqual([1, 2, 3, 4, 5, 6, 7]);
        expect(week.map(monthOf)).toContain(month);
      }
    }),
  );
});
