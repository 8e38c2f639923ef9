import type { Page } from '@playwright/test';
import { plusDays, schoolInstant, weekdayOf, type Mark } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { CAST, lessonId, parentId, studentId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import { writeSchool } from '../../dev/school/people';
import { workbookOf } from '../support/files';
import { button, downloadFrom, expect, test, text } from './fixtures';

const AISYAH = CAST.student.name;
const CLASS_SIZES = { 1: 30, 2: 40 };

const letter = (page: Page, name: string, mark: string) =>
  page.getByRole('radiogroup', { name, exact: true }).getByRole('radio', { name: mark });
const nameOf = async ({ db }: School, room: number, seat: number) =>
  (await need(db.ref('students', studentId(room, seat)))).name;

/** `away` is by seat. */
function recordToday(school: School, room: 1 | 2, period: number, away: Record<number, Mark>) {
  const date = school.today();
  const seats = range(1, CLASS_SIZES[room] + 1);
  const marks = Object.fromEntries(
    seats.map((seat): [string, Mark] => [studentId(room, seat), away[seat] ?? 'present']),
  );
  return school
    .as('staff')
    .run('recordAttendance', { session_id: lessonId(room, weekdayOf(date), period), date, revision: 0, marks });
}

async function wakeAt(page: Page, instant: Date | string) {
  await page.clock.setFixedTime(instant);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('check 3: two absences take four taps and one command, and their parents are told', async ({ open, school }) => {
  const page = await open('teacher');
  await wakeAt(page, schoolInstant(school.today(), '07:05', 'WIB'));
  const commands: string[] = [];
  page.on('request', (request) => request.url().endsWith('/command') && commands.push(request.url()));

  await button(page, /^Isi presensi .* X-1/).click();
  await letter(page, AISYAH, 'Alpa').click();
  await letter(page, await nameOf(school, 1, 2), 'Alpa').click();
  await button(page, 'Kirim presensi').click();
  await expect(text(page, `Presensi tersimpan oleh ${CAST.teacher.name}`)).toBeVisible();
  await expect(button(page, 'Isi agenda')).toBeVisible();

  expect(commands).toHaveLength(1);
  const records = await list(school.db.all('student_attendance'));
  expect(records).toHaveLength(30);
  expect(records.filter(({ status }) => status !== 'present')).toMatchObject([
    { student_id: studentId(1, 1), status: 'absent' },
    { student_id: studentId(1, 2), status: 'absent' },
  ]);
  expect((await list(school.db.all('notifications'))).map((item) => item.user_id)).toEqual([
    parentId(1, 1),
    parentId(1, 2),
  ]);

  const parent = await open('parent', '/pesan');
  await button(parent, `${AISYAH} tidak hadir di 1 pelajaran`).click();
  await expect(text(parent, /^0,0%$/)).toBeVisible();
  await expect(text(parent, /07\.00 .* \(Alpa\)/)).toBeVisible();

  await test.step("switching child before a reply arrives shows only the second child's data", async () => {
    await recordToday(school, 2, 1, {});
    const held = new Promise<() => Promise<void>>((resolve) => {
      void parent.route(/batchGet/, (route) =>
        route
          .request()
          .postData()
          ?.includes(`${studentId(2, 1)}_`)
          ? resolve(() => route.continue())
          : route.continue(),
      );
    });
    await parent.getByRole('radio', { name: 'Maryam' }).click();
    const release = await held;
    await parent.getByRole('radio', { name: 'Khadijah' }).click();
    await expect(text(parent, 'Belum ada presensi di bulan ini')).toBeVisible();
    await Promise.all([parent.waitForEvent('requestfinished'), release()]);
    await expect(text(parent, /%/)).toBeHidden();
    await parent.getByRole('radio', { name: 'Maryam' }).click();
    await expect(text(parent, /^100,0%$/)).toBeVisible();
  });
});

test('unsent marks survive going back, a lost signal, a reload and a newer save by staff', async ({ open, school }) => {
  const today = school.today();
  const session = lessonId(2, weekdayOf(today), 2);
  await recordToday(school, 2, 1, { 1: 'sick' });
  const page = await open('teacher', `/presensi/${session}/${today}`);

  await expect(text(page, 'Hadir 40')).toBeVisible();
  await button(page, 'Samakan').click();
  await letter(page, CAST.otherStudent.name, 'Alpa').click();
  await button(page, 'Kembali').click();
  await button(page, 'Lanjutkan mengisi').click();

  await page.route(/\/command$/, (route) => route.abort(), { times: 1 });
  await button(page, 'Kirim presensi').click();
  await expect(text(page, 'Tidak ada koneksi internet')).toBeVisible();
  await recordToday(school, 2, 2, { 3: 'permitted' });
  await page.reload();
  await expect(text(page, 'Izin 1')).toBeVisible();
  await expect(letter(page, CAST.otherStudent.name, 'Alpa')).toBeChecked();

  await button(page, 'Kirim presensi').click();
  await expect(text(page, 'baru saja diubah di tempat lain')).toBeVisible();
  await button(page, 'Kirim presensi').click();
  await expect(text(page, `Presensi tersimpan oleh ${CAST.teacher.name}`)).toBeVisible();
  expect(await need(school.db.ref('attendance_sheets', `${session}_${today}`))).toMatchObject({
    revision: 2,
    marks: { [studentId(2, 1)]: 'sick', [studentId(2, 2)]: 'absent', [studentId(2, 3)]: 'permitted' },
  });
});

test("staff record yesterday's lesson from the overview and download the class's month", async ({ open, school }) => {
  await recordToday(school, 1, 1, { 2: 'permitted' });
  const page = await open('staff');
  await button(page, '11 pelajaran belum diisi').click();
  await button(page, 'Hari sebelumnya').click();
  await button(page, /^X-1/).click();
  await letter(page, AISYAH, 'Sakit').click();
  await button(page, 'Kirim presensi').click();
  await expect(text(page, `Presensi tersimpan oleh ${CAST.staff.name}`)).toBeVisible();
  await button(page, 'Selesai').click();
  await page.getByRole('radio', { name: '1 Siswa tak hadir' }).click();
  await expect(text(page, AISYAH)).toBeVisible();
  expect(await list(school.db.all('audit_entries'))).toMatchObject([{ action: 'recordAttendance' }]);

  await button(page, 'Kembali').click();
  await button(page, 'Rekap presensi').click();
  const name = await nameOf(school, 1, 2);
  await expect(page.getByRole('img', { name: new RegExp(`^${name} .* Izin 1`) })).toBeAttached();
  const [sheet] = await workbookOf(await downloadFrom(page, button(page, 'Unduh Excel')));
  expect(sheet?.data.find((row) => row[1] === name)?.[2 + Number(school.today().slice(8))]).toBe('I');
});

test("Home follows the school's clock, whatever the device's zone, in an app left open", async ({ open, school }) => {
  const today = school.today();
  const yesterdayNoon = schoolInstant(plusDays(today, -1), '12:00', 'WIB');
  await school.wipe();
  school.setClock('2027-01-10T23:45:00Z');
  await writeSchool(school, [2, 2, 2]);
  await school.as('teacher', yesterdayNoon).run('clockTeacher', { leaving: null });
  const page = await open('teacher');

  await wakeAt(page, yesterdayNoon);
  await expect(button(page, 'Catat pulang')).toBeVisible();
  await wakeAt(page, schoolInstant(today, '06:30', 'WIB'));
  await button(page, 'Catat masuk').click();
  await button(page, 'Catat pulang').click();
  await button(page.getByRole('dialog'), 'Catat pulang').click();
  await expect(text(page, /Masuk .* Pulang/)).toBeVisible();
  expect(await list(school.db.all('teacher_attendance'))).toMatchObject([
    { date: plusDays(today, -1), check_out: null },
    { date: today, check_out: expect.any(String) },
  ]);

  await wakeAt(page, '2027-01-10T23:45:00Z');
  await expect(text(page, 'Senin, 11 Januari 2027')).toBeVisible();
  await button(page, 'Isi presensi Fikih · X-1').click();
  await expect(page).toHaveURL(`/presensi/${lessonId(1, 1, 1)}/2027-01-11`);
  await letter(page, AISYAH, 'Alpa').click();
  await wakeAt(page, '2027-01-11T17:00:00Z');
  await expect(text(page, 'Minta tata usaha untuk mengubahnya')).toBeVisible();
  await expect(text(page, 'Belum terkirim')).toBeVisible();
  await expect(button(page, 'Kirim presensi')).toBeHidden();
});
