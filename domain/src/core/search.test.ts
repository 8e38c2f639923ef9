import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byName, matchesSearch, searchKeyOf, searchKeys } from './search';

test.each(["ma'ruf", 'MARUF', 'Ma’rūf muh', 'muhammad'])('%s finds Muḥammad Ma’ruf', (typed) => {
  expect(searchKeys("Muḥammad Ma'ruf")).toContain(searchKeyOf(typed));
  expect(matchesSearch(typed, "Muḥammad Ma'ruf")).toBe(true);
  expect(matchesSearch(typed, 'Ahmad Marzuki')).toBe(false);
});

test('typing any beginning of a name finds it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z][A-Za-z' .-]{0,40}$/), fc.nat(40), (name, cut) => {
      const typed = name.slice(0, cut + 1);
      expect(searchKeys(name)).toContain(searchKeyOf(typed));
      expect(matchesSearch(typed, name)).toBe(true);
    }),
  );
});

test('classes sort by their numbers', () => {
  expect([{ name: 'X-10' }, { name: 'x-2' }].sort(byName)).toEqual([{ name: 'x-2' }, { name: 'X-10' }]);
});
