import { fullDayText, plusDays } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { classId } from '../../dev/school/cast';
import { createTestAt } from './fixedClock';
import { button, expect, field, text } from './fixtures';

// The last day of a month and of a week, so that the edit moves the event into the next month.
const test = createTestAt('2027-01-31T12:00:00+07:00');

test("staff add, edit and delete an event, and a student's reminder opens it", async ({ open, school }) => {
  const [staff, student] = await Promise.all([open('staff', '/kalender'), open('student', '/profil')]);
  const today = school.today();
  const tomorrow = plusDays(today, 1);
  const events = () => list(school.db.all('events'));

  await button(staff, 'Tambah acara').click();
  await field(staff, 'Judul').fill('Belajar di rumah');
  await staff.getByRole('radio', { name: 'Libur' }).click();
  await staff.getByRole('checkbox', { name: 'X-1' }).click();
  await button(staff, 'Simpan').click();
  await expect(button(staff, /^Belajar di rumah/)).toContainText('X-1');
  expect(await events()).toMatchObject([{ type: 'holiday', start: today, end: today, class_ids: [classId(1)] }]);

  await staff.getByRole('radio', { name: 'Jadwal pelajaran' }).click();
  await expect(text(staff, 'Belajar di rumah')).toBeVisible();
  await expect(staff.getByText('07.00–08.30')).toHaveCount(6);
  await field(staff, 'Kelas').selectOption({ label: 'XI-1' });
  await expect(staff.getByText('07.00–08.30')).toHaveCount(7);

  await staff.getByRole('radio', { name: 'Acara' }).click();
  await button(staff, /^Belajar di rumah/).click();
  await field(staff, 'Mulai').fill(tomorrow);
  await button(staff, 'Simpan').click();
  await expect(button(staff, /^Belajar di rumah/)).toContainText(fullDayText(tomorrow));

  await school.server.daily();
  await student.getByRole('tab', { name: 'Pesan' }).click();
  await button(student, 'Besok: Belajar di rumah').click();
  await expect(text(student, `${fullDayText(tomorrow)} · X-1`)).toBeVisible();
  await expect(button(student, 'Tambah acara')).toBeHidden();

  await button(staff, /^Belajar di rumah/).click();
  await button(staff, 'Hapus acara').click();
  await button(staff, /^Hapus$/).click();
  await expect(text(staff, 'Tidak ada acara')).toBeVisible();
  expect(await events()).toEqual([]);
});
