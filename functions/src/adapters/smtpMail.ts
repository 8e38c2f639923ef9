import { createTransport } from 'nodemailer';
import type { Mailer } from '../core/parts';

// The app stops waiting at 15 s, and should hear the reason before that.
const STEP_LIMIT_MS = 4000;

export function smtpMail({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: STEP_LIMIT_MS, greetingTimeout: STEP_LIMIT_MS, socketTimeout: 2 * STEP_LIMIT_MS },
    { from },
  );
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
