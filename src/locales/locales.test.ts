import { expect, test, vi } from 'vitest';
import { explain, STRINGS } from '.';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ja' }] }));

const flat = (strings: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(strings).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );

// English may spell a count of one as a word.
const gapsIn = (strings: object) =>
  Object.fromEntries(
    flat(strings).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{\w+/g))].filter((gap) => gap !== '{{count' || !key.endsWith('_one')).sort(),
    ]),
  );

test('both languages have every string, with the same gaps to fill', () => {
  expect(gapsIn(STRINGS.en)).toEqual(gapsIn(STRINGS.id));
  expect([...flat(STRINGS.id), ...flat(STRINGS.en)].filter(([, text]) => !text.trim())).toEqual([]);
});

test("a phone in another language gets Indonesian, and users' text stays text", () => {
  const max = '<b>$t(common:save) $& {{max}}';
  expect(explain({ reason: 'too-big', facts: { max } })).toBe(`Terlalu besar. Isi paling banyak ${max}.`);
});
