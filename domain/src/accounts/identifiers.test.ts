import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkInput, readInput } from '../core/issues';
import { emailAddress, loginIdentifier, schoolNumber } from './fields';
import { loginKey } from './identifiers';
import { accountSearchText } from './search';

test('every spelling of a phone number is one identifier', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^8\d{8,11}$/),
      fc.constantFrom('', ' ', '-', '.', '\u2011', '\u00a0'),
      (digits, gap) => {
        const spaced = digits.replace(/\d{3}/g, `$&${gap}`);
        for (const typed of [
          `0${spaced}`,
          `62${spaced}`,
          `+62 ${spaced}`,
          `+62 (0)${spaced}`,
          `\u202a+62 ${spaced}\u202c`,
        ])
          expect(loginKey(typed)).toBe(`0${digits}`);
      },
    ),
  );
});

test('leading zeros count, and letter case does not', () => {
  expect(['00123', '123', ' G-07 ', 'TU@Example.COM '].map(loginKey)).toEqual([
    '00123',
    '123',
    'g07',
    'tu@example.com',
  ]);
});

test('a key is its own key, and never a path', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.emailAddress()), (typed) => {
      expect(loginKey(loginKey(typed))).toBe(loginKey(typed));
      expect(loginKey(typed)).not.toContain('/');
    }),
  );
});

test('pasted values are cleaned, and unusable ones are refused by cause', () => {
  expect(readInput(schoolNumber, " '00123 ")).toBe('00123');
  expect(readInput(emailAddress, '\u200eTU@Example.com ')).toBe('tu@example.com');
  for (const [typed, reason] of [
    ['tu@example', 'bad-email'],
    ['---', 'bad-identifier'],
    [' ', 'required'],
  ])
    expect(checkInput(loginIdentifier, typed)).toMatchObject({ problems: [{ reason }] });
});

test('part of a phone number is searched as it is stored', () => {
  expect(['+62 812-34', '0812 34', 'Siti Rah'].map(accountSearchText)).toEqual(['081234', '081234', 'Siti Rah']);
});
