import type { Page } from '@playwright/test';
import { lessonsOn, rosterOn, SCHOOL_ID, shiftedYear } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { countBy } from 'es-toolkit';
import { CAST } from '../../dev/school/cast';
import { button, expect, field, signIn, test, text } from './fixtures';

async function press(page: Page, ...names: string[]) {
  for (const name of names) await button(page, name).click();
}

async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test.describe('on its first day', () => {
  test.use({ emptySchool: true });

  test('the checklist leads staff to a school whose parent can sign in', async ({ open, school }) => {
    const page = await open('staff');
    await expect(text(page, '0 dari 6')).toBeVisible();
    await press(page, 'Isi identitas madrasah');
    await fillIn(page, { 'Nama madrasah': 'MA Darul Ulum' });
    await page.getByRole('checkbox', { name: 'Ahad' }).click();
    await press(page, 'Simpan', 'Daftarkan mata pelajaran', 'Fikih');
    await expect(text(page, 'Belum ada mata pelajaran')).toBeHidden();

    await press(page, 'Kembali', 'Buat akun guru', 'Tambah akun');
    await fillIn(page, { 'Nama lengkap': 'Umar Said', 'ID masuk': CAST.staff.login });
    await press(page, 'Simpan');
    await expect(text(page, `Sudah dipakai ${CAST.staff.name}`)).toBeVisible();
    await fillIn(page, { 'ID masuk': '2001' });
    await press(page, 'Simpan');
    await expect(button(page, 'Nonaktifkan akun')).toBeVisible();

    await press(page, 'Kembali', 'Kembali', 'Buat kelas', 'Tambah kelas');
    await fillIn(page, { 'Nama kelas': 'XI-1' });
    await field(page, 'Wali kelas').selectOption('Umar Said');
    await press(page, 'Simpan');
    await expect(text(page, 'Tingkat 11 · Umar Said')).toBeVisible();

    await press(page, 'Kembali', 'Masukkan atau impor siswa', 'Tambah siswa');
    await page.getByRole('radio', { name: 'Akun baru' }).click();
    await fillIn(page, {
      'Nama lengkap': 'Zaid Haris',
      NIS: '00123',
      'Nama orang tua': 'Haris',
      'Nomor HP atau email': '0800-0000-9999',
    });
    await press(page, 'Simpan');
    await page.getByRole('button', { name: 'Kata sandi sementara' }).nth(1).click();
    await press(page, 'Buat kata sandi');
    const password = await page
      .getByRole('dialog')
      .getByRole('status')
      .filter({ hasText: /^[a-z2-9]{10}$/ })
      .innerText();
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await press(page, 'Salin');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(password);

    await press(page, 'Tutup', 'Kembali', 'Kembali', 'Susun jadwal', 'Tambah pelajaran');
    const sheet = page.getByRole('dialog');
    await field(sheet, 'Mata pelajaran').selectOption('Fikih');
    await field(sheet, 'Guru').selectOption('Umar Said');
    await press(page, 'Simpan');
    await expect(text(page, '07.00–08.30 · Umar Said')).toBeVisible();
    await press(page, 'Tambah pelajaran');
    await field(sheet, 'Mata pelajaran').selectOption('Fikih');
    await fillIn(page, { 'Jam mulai': '08:00' });
    await press(page, 'Simpan');
    await expect(text(page, 'XI-1 sudah belajar Fikih bersama Umar Said pukul 07:00–08:30')).toBeVisible();
    await press(page, 'Tutup', 'Buang', 'Kembali');
    await expect(page.getByRole('tab', { name: 'Beranda' })).toBeVisible();
    await expect(text(page, 'Langkah awal')).toBeHidden();

    const [lesson] = lessonsOn(await list(school.db.all('sessions')), [], school.today());
    expect(rosterOn(await list(school.db.all('students')), String(lesson?.class_id), school.today())).toMatchObject([
      { nis: '00123' },
    ]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(password);

    const parent = await open();
    await signIn(parent, '+6280000009999', password);
    await fillIn(parent, { 'Kata sandi baru': 'rahasia baru', 'Ulangi kata sandi baru': 'rahasia baru' });
    await press(parent, 'Simpan');
    await parent.getByRole('tab', { name: 'Profil' }).click();
    await expect(text(parent, 'XI-1 · NIS 00123')).toBeVisible();
  });
});

test('the preview of a new year accounts for everyone, and a lost reply does not skip a year', async ({
  open,
  school,
}) => {
  const settings = school.db.ref('school', SCHOOL_ID);
  const { academic_year, terms } = await need(settings);
  // On 1 January and 1 July the test school's semester is too new to be ended.
  await settings.update({ terms: terms.filter(({ from }) => from < school.today()) });
  const page = await open('staff', '/semester-baru');
  await press(page, 'Siapkan tahun ajaran baru', 'Pengecualian (0)');
  await page.getByRole('radiogroup', { name: CAST.student.name }).getByRole('radio', { name: 'Tinggal kelas' }).click();
  await press(page, 'Selesai');
  for (const share of ['72 siswa', '1 dari X-1', '29 dari X-1', '40 dari XI-1', '2 dari XII-1'])
    await expect(text(page, share)).toBeVisible();

  await page.route('**/command', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const begin = async (label: string) => {
    await press(page, label);
    await button(page.getByRole('dialog'), 'Mulai tahun ajaran').click();
  };
  await begin('Mulai tahun ajaran');
  await begin('Coba lagi');

  await expect(text(page, `Semester Ganjil ${shiftedYear(academic_year, 1)}`)).toBeVisible();
  const students = await list(school.db.all('students'));
  expect(countBy(students, ({ active, class_name }) => (active ? class_name : 'left'))).toEqual({
    'X-1': 1,
    'XI-1': 29,
    'XII-1': 40,
    left: 2,
  });
});
