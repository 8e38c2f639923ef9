import { list } from '@rehal/functions/core/database';
import { CAST, TEST_PASSWORD } from '../../dev/school/cast';
import { passwordOf } from '../server/accountsSupport';
import { button, expect, field, signIn, test, text } from './fixtures';
import { clickButtons, fillFields } from './forms';

test('check 1: an unknown identifier is told to contact the administration', async ({ open, school }) => {
  const page = await open();
  const accountsBefore = (await school.auth.listUsers()).users.length;
  await signIn(page, '999999');

  await expect(text(page, 'Akun tidak ditemukan. Hubungi tata usaha madrasah.')).toBeVisible();
  await button(page, 'English').click();
  await expect(text(page, 'Account not found. Contact the administration.')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect((await school.auth.listUsers()).users).toHaveLength(accountsBefore);
});

test('the inbox counts unread items, opens one, and marks the rest read', async ({ open, school }) => {
  for (const id of ['satu', 'dua', 'tiga']) {
    await school
      .as('staff')
      .run('sendNotice', { id, user_id: CAST.parent.id, title: `Pesan ${id}`, body: 'Mohon hadir.' });
  }
  const page = await open('parent');
  await page.getByRole('tab', { name: 'Pesan, 3 belum dibaca' }).click();
  await button(page, 'Pesan dua').click();
  await button(page, 'Tutup').click();
  await expect(text(page, '2 belum dibaca')).toBeVisible();

  await button(page, 'Tandai semua dibaca').click();
  await expect(text(page, 'Semua sudah dibaca')).toBeVisible();
  expect((await list(school.db.all('notifications'))).map((item) => item.read)).toEqual([true, true, true]);
});

test('a temporary password must be replaced, and a deactivated user is signed out', async ({ open, school }) => {
  const account = school.db.ref('users', CAST.teacher.id);
  await account.update({ must_change_password: true });
  const page = await open('teacher');
  await field(page, 'Kata sandi baru').fill('rahasia baru');
  await field(page, 'Ulangi kata sandi baru').fill('rahasia lain');
  await button(page, 'Simpan').click();
  await expect(text(page, 'Kedua kata sandi berbeda')).toBeVisible();
  await field(page, 'Ulangi kata sandi baru').fill('rahasia baru');
  await button(page, 'Simpan').click();

  await page.getByRole('tab', { name: 'Profil' }).click();
  await button(page, 'Keluar').click();
  await button(page.getByRole('dialog'), 'Keluar').click();
  await signIn(page, CAST.teacher.login, 'rahasia baru');
  await expect(page.getByRole('tab', { name: 'Beranda', selected: true })).toBeVisible();

  await page.goto('about:blank');
  await account.update({ active: false });
  await page.goto('/');
  await expect(text(page, 'Akun ini sudah dinonaktifkan')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => /cache|session/.test(key)))).toEqual([]);
});

test('a role switch on Profile changes the menus, also after a restart', async ({ open }) => {
  const page = await open('teacherParent', '/profil');
  await page.getByRole('radio', { name: 'Orang tua' }).click();
  await expect(page.getByRole('tab', { name: 'Tagihan' })).toBeVisible();

  await page.reload();
  await expect(button(page, 'Dokumen')).toBeVisible();
  await expect(button(page, 'Agenda mengajar')).toBeHidden();
});

test('a password change on Profile requires the current password', async ({ open, school }) => {
  const page = await open('student', '/profil');
  await clickButtons(page, 'Ganti kata sandi');
  await fillFields(page, {
    'Kata sandi saat ini': 'bukan sandi',
    'Kata sandi baru': 'rahasia baru',
    'Ulangi kata sandi baru': 'rahasia baru',
  });
  await clickButtons(page, 'Simpan');
  await expect(text(page, 'Kata sandi salah')).toBeVisible();
  expect(await passwordOf(school, CAST.student.id)).toBe(TEST_PASSWORD);

  await fillFields(page, { 'Kata sandi saat ini': TEST_PASSWORD });
  await clickButtons(page, 'Simpan');
  await expect(text(page, 'Kata sandi sudah diganti')).toBeVisible();
  expect(await passwordOf(school, CAST.student.id)).toBe('rahasia baru');
});

test("Retry opens a screen after the download of the screens' code failed", async ({ open }) => {
  const page = await open();
  await page.route(/screenComponents/, (route) => route.abort(), { times: 1 });
  await signIn(page, CAST.parent.login);

  await clickButtons(page, 'Dokumen', 'Coba lagi');

  await expect(page.getByRole('heading', { name: 'Dokumen' })).toBeVisible();
});
