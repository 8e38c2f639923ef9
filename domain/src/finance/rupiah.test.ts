import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkInput } from '../core/issues';
import { rupiahText } from '../core/wording';
import { bookingInput } from './inputs';
import { parseRupiah, rupiahInWords } from './rupiah';

test.each([
  '150.000',
  'Rp 150.000,00',
  'Rp150.000,-',
  '150,000',
  '150000',
  ' rp. 150.000.- ',
  'IDR 150,000.00',
  'Rp\u00a0150 000',
  '\u200e150000,0',
])('%s is 150000', (typed) => expect(parseRupiah(typed)).toBe(150_000));

test.each([
  ['0', 'amount-zero'],
  ['150,5', 'amount-fraction'],
  ['150.000,50', 'amount-fraction'],
  ['abc', 'amount-unreadable'],
  ['150.00', 'amount-unreadable'],
  ['1.500.00', 'amount-unreadable'],
  ['15.0000', 'amount-unreadable'],
  ['1.500,000', 'amount-unreadable'],
  ['-150000', 'amount-unreadable'],
  ['1e5', 'amount-unreadable'],
  ['', 'required'],
])('"%s" is refused at the field as %s', (amount, reason) => {
  expect(parseRupiah(amount)).toBeNull();
  expect(checkInput(bookingInput, { amount, transfer_date: '2027-01-11' })).toMatchObject({
    problems: [{ reason, field: 'amount' }],
  });
});

test.each([
  [150.125, 'amount-fraction'],
  [7_000_000_001, 'amount-too-large'],
])('the number %d is refused as %s', (amount, reason) => {
  expect(checkInput(bookingInput, { amount, transfer_date: '2027-01-11' })).toMatchObject({ problems: [{ reason }] });
});

test('an amount is read back from every way of printing it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 2_000_000_000 }), (amount) => {
      const printed = [rupiahText(amount), `${rupiahText(amount)},00`, amount.toLocaleString('en'), String(amount)];
      expect(printed.map(parseRupiah)).toEqual(printed.map(() => amount));
    }),
  );
});

test.each([
  [0, 'nol'],
  [10, 'sepuluh'],
  [11, 'sebelas'],
  [19, 'sembilan belas'],
  [1000, 'seribu'],
  [1100, 'seribu seratus'],
  [21_000, 'dua puluh satu ribu'],
  [101_000, 'seratus satu ribu'],
  [111_011, 'seratus sebelas ribu sebelas'],
  [150_000, 'seratus lima puluh ribu'],
  [1_001_000, 'satu juta seribu'],
  [1_400_000, 'satu juta empat ratus ribu'],
  [2_000_000_015, 'dua miliar lima belas'],
])('%d in words is "%s rupiah"', (amount, words) => expect(rupiahInWords(amount)).toBe(`${words} rupiah`));
