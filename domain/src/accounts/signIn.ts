import { z } from 'zod';
import * as field from '../core/fields';
import { APP_LANGUAGES } from '../core/wording';
import type { SignInHelp } from './records';

export const identifier = field.text(120);
export const newPassword = z.string().min(8).max(128);

export const signInInput = z.object({ identifier, password: z.string().min(1) });

export const signInHelpInput = z.discriminatedUnion('ask', [
  z.object({ ask: z.literal('address'), identifier }),
  z.object({ ask: z.literal('reset'), identifier, language: z.enum(APP_LANGUAGES) }),
]) satisfies z.ZodType<SignInHelp>;

export const passwordChangeInput = z
  .object({ current: z.string().min(1), password: newPassword, again: z.string() })
  .refine(({ password, again }) => password === again, field.because('passwords-differ', 'again'))
  .refine(({ password, current }) => password !== current, field.because('password-unchanged', 'password'));
