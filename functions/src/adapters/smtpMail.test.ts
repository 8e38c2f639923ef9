import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';
import { smtpMail } from './smtpMail';

const message = { to: 'wali@example.com', subject: 'Sandi\r\nBcc: lain@example.com', text: 'Buka tautan ini' };

test('mail reaches a real SMTP server, signed in, and fails once that server is down', async () => {
  const received: { user: unknown; to: string[]; body: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) => done(null, { user: `${username}:${password}` }),
    onData: (stream, { user, envelope }, done) =>
      void text(stream).then((body) => {
        received.push({ user, to: envelope.rcptTo.map(({ address }) => address), body });
        done();
      }),
  });
  const port = await getPort({ host: '127.0.0.1' });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  const mail = smtpMail({ url: `smtp://tu:p%40ss@127.0.0.1:${port}`, from: 'tu@example.com' });

  await mail.send(message);
  expect(received).toEqual([
    { user: 'tu:p@ss', to: ['wali@example.com'], body: expect.stringContaining(message.text) },
  ]);
  expect(received[0]?.body).toMatch(/^From: tu@example.com/m);
  expect(received[0]?.body).not.toMatch(/^Bcc:/m);

  await new Promise<void>((resolve) => server.close(resolve));
  await expect(mail.send(message)).rejects.toThrow('ECONNREFUSED');
});
