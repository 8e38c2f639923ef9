import { expect, test } from 'vitest';
import { createExcerpt } from './excerpt';

test('a short text is returned whole, on one line', () => {
  expect(createExcerpt('Rapat wali murid\n\nSabtu')).toBe('Rapat wali murid Sabtu');
});

test('a long text is truncated after the last whole word within 160 characters', () => {
  expect(createExcerpt(`${'a'.repeat(150)} wali murid baru`)).toBe(`${'a'.repeat(150)} wali…`);
});

test('a text with no spaces is truncated between code points', () => {
  expect(createExcerpt('🕌'.repeat(200))).toBe(`${'🕌'.repeat(160)}…`);
});
