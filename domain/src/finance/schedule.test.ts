import { expect, test } from 'vitest';
import { billingPeriods, feeWithoutMonth } from './schedule';

test('a due date on the 31st falls on the last day of a shorter month', () => {
  expect(billingPeriods({ first_month: '2027-12', months: 4, due: '2027-12-31' })).toEqual([
    { period: '2027-12', due: '2027-12-31' },
    { period: '2028-01', due: '2028-01-31' },
    { period: '2028-02', due: '2028-02-29' },
    { period: '2028-03', due: '2028-03-31' },
  ]);
});

test.each([
  ['SPP', 'SPP'],
  ['Uang kitab', 'Uang kitab'],
  ['SPP Januari', 'SPP'],
  ['Uang makan bulan JANUARI 2027', 'Uang makan'],
  ['Tuition January 2027', 'Tuition'],
  ['Lomba 17 Agustus', 'Lomba 17 Agustus'],
  ['Daftar ulang 2027', 'Daftar ulang 2027'],
  ['SPP Februari', null],
  ['SPP Januari 2026', null],
])('for January 2027, the fee "%s" is %s', (typed, fee) => expect(feeWithoutMonth(typed, '2027-01')).toBe(fee));
