import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attendanceRate } from './rounding';

test('23 present of 80 is 28.8, and nothing recorded is no rate', () => {
  expect([attendanceRate(23, 80), attendanceRate(0, 3), attendanceRate(0, 0)]).toEqual([28.8, 0, null]);
});

test('a rate is the nearest tenth, with halves going up', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({ min: 1, max: 2000 }), (present, missed) => {
      const total = present + missed;
      const tenths = Math.round((attendanceRate(present, total) ?? NaN) * 10);
      const twiceTheError = 2 * (tenths * total - present * 1000);
      expect(twiceTheError).toBeGreaterThan(-total);
      expect(twiceTheError).toBeLessThanOrEqual(total);
    }),
  );
});
