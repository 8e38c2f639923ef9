import { z } from 'zod';
import * as field from '../core/fields';
import { loginKey, withoutHiddenMarks } from './identifiers';

/** The id of a record that others' ids are joined from. It is short enough for Authentication, and holds no `_`. */
export const madeId = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,79}$/);

export const singleLine = (max: number) => field.text(max).overwrite((typed) => typed.replace(/\s+/g, ' '));
export const personName = singleLine(100);

const pasted = (max: number) => z.string().overwrite(withoutHiddenMarks).trim().min(1).max(max);

export const emailAddress = pasted(120).pipe(z.email('bad-email').toLowerCase());

// A spreadsheet marks a number kept as text with an apostrophe.
export const schoolNumber = pasted(30)
  .overwrite((typed) => typed.replace(/^['’]/, ''))
  .regex(/^[A-Za-z0-9][A-Za-z0-9 ./-]*$/, 'bad-identifier');

export const loginIdentifier = pasted(120).pipe(
  z
    .string()
    .refine((typed) => !typed.includes('@') || z.regexes.email.test(typed), field.because('bad-email'))
    .refine((typed) => /^[a-z0-9]/.test(loginKey(typed)), field.because('bad-identifier')),
);
