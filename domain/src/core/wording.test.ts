import { expect, test } from 'vitest';
import { fullDayText, numberText, rupiahText } from './wording';

test('dates and amounts are written as a madrasah writes them', () => {
  expect(fullDayText('2027-01-11')).toBe('Senin, 11 Januari 2027');
  expect(fullDayText('2027-01-10')).toBe('Ahad, 10 Januari 2027');
  expect([1_250_000, 500, 0].map(rupiahText)).toEqual(['Rp1.250.000', 'Rp500', 'Rp0']);
  expect([numberText(50, 'id', 1), numberText(87.5, 'en')]).toEqual(['50,0', '87.5']);
});
