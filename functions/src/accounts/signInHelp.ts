import { createHash } from 'node:crypto';
import { isEmail, loginKey, Problem, readInput, type Language, type LoginId, type ResetRoute } from '@rehal/domain';
import { signInHelpInput } from '@rehal/domain/accounts/signIn';
import { FieldValue } from 'firebase-admin/firestore';
import { openContext, type ServerContext } from '../core/context';
import { need, read } from '../core/database';
import type { MailMessage, ServerParts } from '../core/parts';
import { isAlias } from './newAccount';

// A whole school may sign in from behind one address.
export const MISSES_PER_HOUR = 300;
export const RESET_MAILS_PER_HOUR = 3;

/** Refuses once this hour's allowance is used. The function it gives uses one more. */
async function hourlyAllowance({ db, now }: ServerContext, who: string, most: number) {
  const id = `limit_${createHash('sha256').update(who).digest('hex').slice(0, 24)}_${now.slice(0, 13)}`;
  const ref = db.ref('counters', id);
  if (((await read(ref))?.value ?? 0) >= most) throw new Problem('too-many-attempts');
  return () => ref.set({ id, value: FieldValue.increment(1) }, { merge: true });
}

const RESET_MAIL: Record<Language, (name: string, link: string) => Omit<MailMessage, 'to'>> = {
  id: (name, link) => ({
    subject: 'Atur ulang kata sandi Rehal',
    text: `Assalamu'alaikum ${name},\n\nBuka tautan ini untuk membuat kata sandi baru:\n${link}\n\nAbaikan pesan ini jika Anda tidak memintanya.`,
  }),
  en: (name, link) => ({
    subject: 'Reset your Rehal password',
    text: `Assalamu'alaikum ${name},\n\nOpen this link to choose a new password:\n${link}\n\nIgnore this message if you did not ask for it.`,
  }),
};

async function startReset(context: ServerContext, login: LoginId, language: Language): Promise<ResetRoute> {
  const account = await need(context.db.ref('users', login.user_id));
  if (!account.active) return { by: 'office' };
  if (!isAlias(login.email)) return { by: 'firebase', email: login.email };
  const to = [account.contact_email, account.login_id, account.other_login_id].find((each) => each && isEmail(each));
  if (!to) return { by: 'office' };

  const countMail = await hourlyAllowance(context, `reset ${account.id}`, RESET_MAILS_PER_HOUR);
  const link = await context.auth.generatePasswordResetLink(login.email);
  await context.mail.send({ to, ...RESET_MAIL[language](account.name, link) });
  await countMail();
  return { by: 'mail' };
}

/** The one public function: it turns an identifier into a sign-in address, or starts a password reset. */
export async function helpSignIn(parts: ServerParts, callerAddress: string, request: unknown) {
  const asked = readInput(signInHelpInput, request);
  const context = await openContext(parts);
  const key = loginKey(asked.identifier);
  const [countMiss, login] = await Promise.all([
    hourlyAllowance(context, `miss ${callerAddress}`, MISSES_PER_HOUR),
    /^[a-z0-9]/.test(key) ? read(context.db.ref('login_ids', key)) : null,
  ]);
  if (!login) {
    await countMiss();
    throw new Problem('account-not-found');
  }
  return asked.ask === 'address' ? { email: login.email } : startReset(context, login, asked.language);
}
