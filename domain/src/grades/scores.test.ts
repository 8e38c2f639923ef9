import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { numberText } from '../core/wording';
import { parseScore, weightedAverage } from './scores';

const hundredths = fc.integer({ min: 0, max: 10_000 });
const averageOf = (...pairs: [score: number | null, weight: number][]) =>
  weightedAverage(pairs.map(([score, weight]) => ({ score, weight })));

describe('parseScore', () => {
  test.each([
    ['87,5', 87.5],
    ['87.5', 87.5],
    [' 87,50 ', 87.5],
    ['87,', 87],
    ['075', 75],
    ['0', 0],
    ['100,00', 100],
  ])('reads %j as %d', (typed, score) => {
    expect(parseScore(typed)).toBe(score);
  });

  test.each(['105', '100,5', '1e2', '-1', '', ' ', '0x10', '8 7', '1.000', '8,7,5', '87abc', 'NaN'])(
    'refuses %j',
    (typed) => {
      expect(parseScore(typed)).toBeNull();
    },
  );

  test('reads back every score as either language shows it', () => {
    fc.assert(
      fc.property(hundredths, fc.constantFrom('id', 'en'), (score, language) => {
        expect(parseScore(numberText(score / 100, language))).toBe(score / 100);
      }),
    );
  });
});

describe('weightedAverage', () => {
  test('leaves out an empty cell and counts a real zero', () => {
    expect(averageOf([80, 2], [null, 3], [90, 5])).toBe(87.1);
    expect(averageOf([80, 2], [0, 3], [90, 5])).toBe(61.0);
  });

  test('rounds a half up', () => {
    expect(averageOf([80.3, 1], [80.4, 1])).toBe(80.4);
    expect(averageOf([80.3, 0.35], [80.4, 0.35])).toBe(80.4);
  });

  test('has no value without a weighted score', () => {
    expect([averageOf(), averageOf([null, 2]), averageOf([90, 0])]).toEqual([null, null, null]);
  });

  test('is the tenth nearest to the exact quotient', () => {
    const items = fc.array(fc.tuple(hundredths, hundredths.filter(Boolean)), { minLength: 1, maxLength: 100 });
    fc.assert(
      fc.property(items, (pairs) => {
        const points = pairs.reduce((sum, [score, weight]) => sum + score * weight, 0);
        const weights = pairs.reduce((sum, [, weight]) => sum + weight, 0);
        const average = weightedAverage(pairs.map(([score, weight]) => ({ score: score / 100, weight: weight / 100 })));
        const shown = Math.round((average ?? NaN) * 100);
        expect(points).toBeGreaterThanOrEqual((shown - 5) * weights);
        expect(points).toBeLessThan((shown + 5) * weights);
      }),
    );
  });
});
