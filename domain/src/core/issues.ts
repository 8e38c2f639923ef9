import type { z } from 'zod';
import { isReason } from '../reasons';
import { Problem } from './problem';

/** A schema names its own reason as the issue's message; for zod's own checks it follows from the code. */
export function problemOfIssue(issue: z.core.$ZodIssue): Problem {
  const field = issue.path.join('.') || undefined;
  if (isReason(issue.message)) return new Problem(issue.message, issue.code === 'custom' ? issue.params : {}, field);
  if (issue.code === 'too_big') {
    const reason = issue.origin === 'string' ? 'too-long' : issue.origin === 'array' ? 'too-many' : 'too-big';
    return new Problem(reason, { max: Number(issue.maximum) }, field);
  }
  if (issue.code === 'too_small') {
    const min = Number(issue.minimum);
    const isLength = issue.origin === 'string' || issue.origin === 'array';
    return new Problem(!isLength ? 'too-small' : min > 1 ? 'too-short' : 'required', { min }, field);
  }
  const isBlank = issue.input === undefined || issue.input === null || issue.input === '';
  return new Problem(isBlank ? 'required' : 'invalid', {}, field);
}

export type Checked<T> = { ok: true; value: T } | { ok: false; problems: [Problem, ...Problem[]] };

/** The one reading of an input, for the form and for the server. */
export function checkInput<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return { ok: true, value: parsed.data };
  const [first = new Problem('invalid'), ...rest] = parsed.error.issues.map(problemOfIssue);
  return { ok: false, problems: [first, ...rest] };
}

export function readInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = checkInput(schema, input);
  if (!checked.ok) throw checked.problems[0];
  return checked.value;
}
