import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mailer } from '@rehal/functions/core/parts';

/** Saves each message as a text file. */
export const folderMail = (folder: string): Mailer => ({
  async send({ to, subject, text }) {
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, `${Date.now()}.txt`), `To: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
});
