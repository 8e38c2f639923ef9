import { expect, test } from 'vitest';
import { classNameKey, gradeInClassName, nextClassName } from './classNames';

const classesAmong = (...names: string[]) => new Set(names.map(classNameKey)).size;

test('spellings of one class are one, and different classes stay apart', () => {
  expect(classesAmong('X-1', 'x.1', '10 1', 'X1', 'Kelas 10 - 01')).toBe(1);
  expect(classesAmong('XI IPA 2', '11-ipa2')).toBe(1);
  expect(classesAmong('Kelas 10 - 01', 'Kelas 11 - 01', 'X-11', 'X-10', 'X I', 'XI', 'Umar', 'Ali')).toBe(8);
});

test('a name gives its grade only when that is plain', () => {
  expect(['X-1', 'xi ipa', '12A', 'Kelas XII', 'XIPA', '101', 'Umar'].map(gradeInClassName)).toEqual([
    10,
    11,
    12,
    12,
    null,
    null,
    null,
  ]);
});

test('the next class is written the way this one is', () => {
  expect(['X-1', 'XI IPA 2', 'Kelas 10 - 01', 'XII-1', 'Umar'].map(nextClassName)).toEqual([
    'XI-1',
    'XII IPA 2',
    'Kelas 11 - 01',
    null,
    null,
  ]);
});
