import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_PROJECT } from '../../dev/project';
import { CAST } from '../../dev/school/cast';
import { runningEmulators } from '../support/stack';
import { button, expect, field, signIn, test, text } from './fixtures';
import { clickButtons, fillFields } from './forms';

test('a forgotten password is reset by Firebase, by mail or through the office', async ({ open, school }) => {
  const { auth, folder } = runningEmulators();
  await school.as('staff').run('editAccount', { id: CAST.parent.id, contact_email: 'abdul@example.com' });
  const page = await open();
  async function askForReset(identifier: string, answer: string) {
    await field(page, 'Nomor induk, nomor HP, atau email').fill(identifier);
    await button(page, 'Lupa kata sandi').click();
    await button(page, 'Kirim tautan').click();
    await expect(text(page, answer)).toBeVisible();
    await button(page, 'Selesai').click();
  }

  await askForReset(CAST.student.login, 'Minta kata sandi sementara ke tata usaha');

  await askForReset(CAST.otherStaff.login, 'Tautan sudah dikirim');
  const sentByFirebase = await fetch(`http://${auth}/emulator/v1/projects/${DEV_PROJECT}/oobCodes`);
  expect(((await sentByFirebase.json()) as { oobCodes: object[] }).oobCodes.at(-1)).toMatchObject({
    requestType: 'PASSWORD_RESET',
    email: CAST.otherStaff.login,
  });

  await askForReset('+62 800-0000-1001', 'Tautan sudah dikirim');
  const newest = (await readdir(path.join(folder, 'mail'))).sort().at(-1);
  const mail = await readFile(path.join(folder, 'mail', String(newest)), 'utf8');
  expect(mail).toContain('To: abdul@example.com');
  const link = new URL(String(/^http\S+/m.exec(mail)));
  expect(link.host).toBe(auth);
  link.searchParams.set('newPassword', 'rahasia-baru');
  await fetch(link);
  await signIn(page, CAST.parent.login, 'rahasia-baru');
  await expect(page.getByRole('tab', { name: 'Beranda', selected: true })).toBeVisible();
});

test('a duplicate identifier is refused, and the form names its owner', async ({ open }) => {
  const page = await open('staff', '/akun-baru');
  await fillFields(page, { 'Nama lengkap': 'Umar Said', 'ID masuk': CAST.teacher.login });
  await clickButtons(page, 'Simpan');
  await expect(text(page, `Sudah dipakai ${CAST.teacher.name}`)).toBeVisible();
});

test('a temporary password goes to the clipboard and not to device storage', async ({ open }) => {
  const page = await open('staff', `/akun/${CAST.teacher.id}`);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await clickButtons(page, 'Kata sandi sementara', 'Buat kata sandi', 'Salin');
  const password = await text(page.getByRole('dialog'), /^[a-z2-9]{10}$/).innerText();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(password);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(password);
});
