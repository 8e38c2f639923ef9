import { expect, test } from 'vitest';
import { z } from 'zod';
import * as field from './fields';
import { checkInput, readInput } from './issues';

const form = z.object({ title: field.text(5), points: field.wholeNumber(1, 100), day: field.blankOr(field.day) });
const typed = { title: ' Fikih ', points: '07', day: '' };

test('a checked input passes its own schema again, as a resumed run needs', () => {
  const checked = readInput(form, typed);
  expect(checked).toEqual({ title: 'Fikih', points: 7, day: null });
  expect(readInput(form, checked)).toEqual(checked);
});

test.each([
  ['title', '  ', 'required', {}],
  ['title', 'Fikih 2', 'too-long', { max: 5 }],
  ['points', '101', 'too-big', { max: 100 }],
  ['points', '1e1', 'invalid', {}],
  ['day', '2027-02-30', 'bad-date', {}],
])('%s of "%s" is refused as %s', (name, value, reason, facts) => {
  expect(checkInput(form, { ...typed, [name]: value })).toMatchObject({ problems: [{ field: name, reason, facts }] });
});
