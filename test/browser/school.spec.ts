import { SCHOOL_ID, shiftedYear, weekdayOf } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { countBy } from 'es-toolkit';
import { CAST, lessonId } from '../../dev/school/cast';
import { button, expect, field, test, text } from './fixtures';
import { clickButtons, fillFields } from './forms';

test('a clashing lesson is refused, and the form names the other lesson', async ({ open, school }) => {
  const existing = await need(school.db.ref('sessions', lessonId(1, weekdayOf(school.today()), 1)));
  const page = await open('staff', '/susun-jadwal');
  await clickButtons(page, 'Tambah pelajaran');
  await field(page.getByRole('dialog'), 'Mata pelajaran').selectOption(existing.subject);
  await fillFields(page, { 'Jam mulai': '07:30', 'Jam selesai': '08:00' });
  await clickButtons(page, 'Simpan');
  await expect(text(page, `X-1 sudah belajar ${existing.subject} bersama ${existing.teacher_name}`)).toBeVisible();
});

test('a restored draft of the settings does not revert a newer edit of another field', async ({ open, school }) => {
  const bank_accounts = [{ bank: 'BRI', number: '001201000345', holder: 'MA Nurul Ilmi' }];
  const page = await open('staff', '/madrasah');
  await fillFields(page, { 'Nama madrasah': 'MA Darul Ulum' });
  await school.as('otherStaff').run('editSchool', { name: 'MA Al Falah', bank_accounts });

  // The cached settings are refetched once they are 10 minutes old.
  await page.clock.setFixedTime(Date.now() + 11 * 60_000);
  await page.goto('/profil');
  await expect(text(page, 'MA Al Falah')).toBeVisible();
  await page.getByRole('tab', { name: 'Beranda' }).click();
  await clickButtons(page, 'Pengaturan madrasah', 'Simpan');
  await expect
    .poll(() => need(school.db.ref('school', SCHOOL_ID)))
    .toMatchObject({ name: 'MA Darul Ulum', bank_accounts });
});

test('the preview of a new year accounts for everyone, and a lost reply does not skip a year', async ({
  open,
  school,
}) => {
  const settings = school.db.ref('school', SCHOOL_ID);
  const { academic_year, terms } = await need(settings);
  // On 1 January and 1 July the test school's semester is too new to be ended.
  await settings.update({
    terms: terms.filter((term) => term.academic_year === academic_year && term.from < school.today()),
  });
  const page = await open('staff', '/semester-baru');
  await clickButtons(page, 'Siapkan tahun ajaran baru', 'Pengecualian (0)');
  await page.getByRole('radiogroup', { name: CAST.student.name }).getByRole('radio', { name: 'Tinggal kelas' }).click();
  await clickButtons(page, 'Selesai');
  for (const share of ['72 siswa', '1 dari X-1', '29 dari X-1', '40 dari XI-1', '2 dari XII-1'])
    await expect(text(page, share)).toBeVisible();

  await page.route('**/command', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const begin = async (label: string) => {
    await clickButtons(page, label);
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
