import { z } from 'zod';
import type { Reason } from '../reasons';
import { isDay } from './days';
import { parseMediaPath } from './media';
import type { ProblemFacts } from './problem';

/** Options for `refine` that name a reason, and the field and facts that go with it. */
export const because = (reason: Reason, field?: string, facts?: ProblemFacts) => ({
  error: reason,
  params: facts,
  path: field?.split('.'),
});

// Firestore reserves ids of the form __x__.
export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const text = (max: number) => z.string().trim().min(1).max(max);
/** May be left empty. */
export const optionalText = (max: number) => z.string().trim().max(max);
export const day = z
  .string()
  .min(1)
  .refine((value) => isDay(value) && /^(19|20)/.test(value), because('bad-date'));
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'bad-date');
export const time = z
  .string()
  .min(1)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'bad-time');
/** The revision that an edit started from; 0 for a record that does not exist yet. */
export const revision = z.int().min(0);
export const mediaPath = z
  .string()
  .max(600)
  .refine((path) => parseMediaPath(path) !== null, because('file-not-uploaded'));

/** A number as people type it. It also takes its own output, so form and server share the declaration. */
export const typedNumber = (parse: (typed: string) => number | null, refusal: Reason) =>
  z.union([z.number(), z.string().max(40)]).transform((value, context) => {
    const typed = String(value).trim();
    const parsed = typed === '' ? null : parse(typed);
    if (parsed !== null) return parsed;
    context.addIssue({ code: 'custom', message: typed === '' ? 'required' : refusal });
    return z.NEVER;
  });

export const wholeNumber = (min: number, max: number) =>
  typedNumber((typed) => (/^\d+$/.test(typed) ? Number(typed) : null), 'invalid').pipe(z.int().min(min).max(max));

/** An empty field becomes null; anything else must pass `schema`. */
export const blankOr = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(
    (value: z.input<Schema> | '' | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );
