import type { z } from 'zod';
import type { Role } from '../accounts/records';

export interface Command<Input extends z.ZodType = z.ZodType, Result = unknown> {
  /** The caller must hold one of these. The handler checks ownership. */
  roles: readonly Role[];
  input: Input;
  /** Carries the result's type and is never set. */
  result?: Result;
}

/** Declares a command once, for the form, the client call and the handler. */
export function command<Input extends z.ZodType>(roles: readonly Role[], input: Input) {
  const declared = { roles, input };
  return { ...(declared as Command<Input, null>), returns: <Result>(): Command<Input, Result> => declared };
}
