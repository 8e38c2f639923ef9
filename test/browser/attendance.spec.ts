import type { Page } from '@playwright/test';
import { weekdayOf, type Mark } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { submittedAgenda } from '../../dev/school/agenda';
import { CAST, lessonId, parentId, studentId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import { workbookOf } from '../support/files';
import { createTestAt, setClocks } from './fixedClock';
import { button, downloadFrom, expect, field, signIn, text } from './fixtures';

// Monday 11 January, 06:45 in WIB. It is still Sunday in UTC and in the browser's time zone.
const test = createTestAt('2027-01-10T23:45Z');

const AISYAH = CAST.student.name;
const FIRST_ROSTER_PATH = `/presensi/${lessonId(1, 1, 1)}/2027-01-11`;
const CLASS_SIZES = { 1: 30, 2: 40 };

const getMarkRadio = (page: Page, name: string, mark: string) =>
  page.getByRole('radiogroup', { name, exact: true }).getByRole('radio', { name: mark });
const getStudentName = async ({ db }: School, room: number, seat: number) =>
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

test('check 3: two absences take four taps and one command, and their parents are told', async ({ open, school }) => {
  const page = await open('teacher');
  const commandUrls: string[] = [];
  page.on('request', (request) => request.url().endsWith('/command') && commandUrls.push(request.url()));

  await button(page, /^Isi presensi .* X-1/).click();
  await getMarkRadio(page, AISYAH, 'Alpa').click();
  await getMarkRadio(page, await getStudentName(school, 1, 2), 'Alpa').click();
  await button(page, 'Kirim presensi').click();
  await expect(text(page, `Presensi tersimpan oleh ${CAST.teacher.name}`)).toBeVisible();
  await expect(button(page, 'Isi agenda')).toBeVisible();

  expect(commandUrls).toHaveLength(1);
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
    const pendingRequest = new Promise<() => Promise<void>>((resolve) => {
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
    const resumeRequest = await pendingRequest;
    await parent.getByRole('radio', { name: 'Khadijah' }).click();
    await expect(text(parent, 'Belum ada presensi di bulan ini')).toBeVisible();
    await Promise.all([parent.waitForEvent('requestfinished'), resumeRequest()]);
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
  await getMarkRadio(page, CAST.otherStudent.name, 'Alpa').click();
  await button(page, 'Kembali').click();
  await button(page, 'Lanjutkan mengisi').click();

  await page.route(/\/command$/, (route) => route.abort(), { times: 1 });
  await button(page, 'Kirim presensi').click();
  await expect(text(page, 'Tidak ada koneksi internet')).toBeVisible();
  await recordToday(school, 2, 2, { 3: 'permitted' });
  await page.reload();
  await expect(text(page, 'Izin 1')).toBeVisible();
  await expect(getMarkRadio(page, CAST.otherStudent.name, 'Alpa')).toBeChecked();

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
  await getMarkRadio(page, AISYAH, 'Sakit').click();
  await button(page, 'Kirim presensi').click();
  await expect(text(page, `Presensi tersimpan oleh ${CAST.staff.name}`)).toBeVisible();
  await button(page, 'Selesai').click();
  await page.getByRole('radio', { name: '1 Siswa tak hadir' }).click();
  await expect(text(page, AISYAH)).toBeVisible();
  expect(await list(school.db.all('audit_entries'))).toMatchObject([{ action: 'recordAttendance' }]);

  await button(page, 'Kembali').click();
  await button(page, 'Rekap presensi').click();
  const name = await getStudentName(school, 1, 2);
  await expect(page.getByRole('img', { name: new RegExp(`^${name} .* Izin 1`) })).toBeAttached();
  const [sheet] = await workbookOf(await downloadFrom(page, button(page, 'Unduh Excel')));
  expect(sheet?.data.find((row) => row[1] === name)?.[2 + Number(school.today().slice(8))]).toBe('I');
});

test("at 2027-01-10T23:45Z, Home opens Monday 11 January's first lesson", async ({ open }) => {
  const page = await open('teacher');
  await expect(text(page, 'Senin, 11 Januari 2027')).toBeVisible();
  await button(page, 'Isi presensi Fikih · X-1').click();
  await expect(page).toHaveURL(FIRST_ROSTER_PATH);
});

test('with no check-out on Monday and the app left open, a tap on Tuesday creates a new record', async ({
  open,
  school,
}) => {
  const page = await open('teacher');
  await button(page, 'Catat masuk').click();
  await expect(button(page, 'Catat pulang')).toBeVisible();

  await setClocks(page, school, '2027-01-12T06:30+07:00');
  await button(page, 'Catat masuk').click();

  await expect(text(page, 'Masuk 06.30')).toBeVisible();
  expect(await list(school.db.all('teacher_attendance'))).toMatchObject([
    { date: '2027-01-11', check_out: null },
    { date: '2027-01-12', check_out: null },
  ]);
});

test('a confirmed check-out shows both times', async ({ open, school }) => {
  await school.as('teacher').run('clockTeacher', { leaving: null });
  school.setClock('2027-01-11T14:30+07:00');
  const page = await open('teacher');
  await button(page, 'Catat pulang').click();
  await button(page.getByRole('dialog'), 'Catat pulang').click();
  await expect(text(page, 'Masuk 06.45 · Pulang 14.30')).toBeVisible();
});

test('an open roster locks at midnight WIB and keeps its unsent marks', async ({ open, school }) => {
  const page = await open('teacher', FIRST_ROSTER_PATH);
  await getMarkRadio(page, AISYAH, 'Alpa').click();

  await setClocks(page, school, '2027-01-11T17:00:00Z');

  await expect(text(page, 'Minta tata usaha untuk mengubahnya')).toBeVisible();
  await expect(text(page, 'Belum terkirim')).toBeVisible();
  await expect(button(page, 'Kirim presensi')).toBeHidden();
});

test('discarding the unsent marks of a locked roster shows the saved marks', async ({ open, school }) => {
  await recordToday(school, 1, 1, { 1: 'sick' });
  const page = await open('teacher', FIRST_ROSTER_PATH);
  await getMarkRadio(page, AISYAH, 'Alpa').click();
  await setClocks(page, school, '2027-01-11T17:00:00Z');

  await button(page, 'Buang').click();
  await button(page.getByRole('dialog'), 'Buang').click();

  await expect(getMarkRadio(page, AISYAH, 'Sakit')).toBeChecked();
});

test('a roster closed after a failed submit keeps its marks for a retry', async ({ open, school }) => {
  const page = await open('teacher');
  await button(page, 'Isi presensi Fikih · X-1').click();
  await getMarkRadio(page, AISYAH, 'Alpa').click();
  await page.route(/\/command$/, (route) => route.abort(), { times: 1 });
  await button(page, 'Kirim presensi').click();
  await expect(text(page, 'Tidak ada koneksi internet')).toBeVisible();
  await button(page, 'Kembali').click();
  await button(page, 'Kirim nanti').click();

  await button(page, /X-1 Belum terkirim/).click();
  await button(page, 'Kirim presensi').click();
  await button(page, 'Selesai').click();

  await expect(button(page, /X-1 Terisi/)).toBeVisible();
  expect(await list(school.db.all('attendance_sheets'))).toMatchObject([{ marks: { [studentId(1, 1)]: 'absent' } }]);
});

const waitForPreloadedRoster = (page: Page) => expect(page.getByText('Kirim presensi')).toBeAttached();

test('a roster that Home preloads with unsent marks still asks before leaving', async ({ open }) => {
  const page = await open('teacher', FIRST_ROSTER_PATH);
  await getMarkRadio(page, AISYAH, 'Alpa').click();
  await page.goto('/');
  await waitForPreloadedRoster(page);

  await button(page, 'Isi presensi Fikih · X-1').click();
  await expect(getMarkRadio(page, AISYAH, 'Alpa')).toBeChecked();
  await button(page, 'Kembali').click();

  await expect(button(page, 'Lanjutkan mengisi')).toBeVisible();
});

test('a preloaded roster shows what staff saved before it was opened', async ({ open, school }) => {
  const page = await open('teacher');
  await waitForPreloadedRoster(page);
  await page.waitForFunction(() => !rehal.isFetching());
  await recordToday(school, 1, 1, { 1: 'sick' });
  await page.clock.setFixedTime('2027-01-11T06:50+07:00');

  await button(page, 'Isi presensi Fikih · X-1').click();

  await expect(getMarkRadio(page, AISYAH, 'Sakit')).toBeChecked();
});

test("attendance is recorded while every read of today's sheets is still pending", async ({ open }) => {
  const page = await open();
  await page.route(/runQuery/, async (route) => {
    if (!route.request().postData()?.includes('attendance_sheets')) await route.continue();
  });
  await signIn(page, CAST.teacher.login);

  await button(page, 'Isi presensi Fikih · X-1').click();
  await button(page, 'Kirim presensi').click();
  await button(page, 'Selesai').click();

  await expect(button(page, /X-1 Terisi/)).toBeVisible();
});

test("a saved roster offers the lesson's agenda with its previous topic", async ({ open, school }) => {
  const lesson = await need(school.db.ref('sessions', lessonId(1, 1, 1)));
  const previousEntry = submittedAgenda(lesson, '2027-01-04', { topic: 'Pengantar zakat' });
  await school.db.ref('agenda_entries', previousEntry.id).set(previousEntry);
  const page = await open('teacher', FIRST_ROSTER_PATH);

  await button(page, 'Kirim presensi').click();
  await expect(text(page, 'Topik sebelumnya (4 Jan): Pengantar zakat')).toBeVisible();
  await button(page, 'Isi agenda').click();

  await expect(page).toHaveURL(`/agenda/${lesson.id}/2027-01-11`);
  await expect(field(page, 'Topik')).toBeEmpty();
});

test('the daily overview lists only the lessons with no agenda entry', async ({ open, school }) => {
  const entry = submittedAgenda(await need(school.db.ref('sessions', lessonId(1, 1, 1))), '2027-01-11');
  await school.db.ref('agenda_entries', entry.id).set(entry);
  const page = await open('staff', '/pantauan');

  await page.getByRole('radio', { name: '11 Belum agenda' }).click();

  await expect(text(page, 'Tanpa agenda')).toBeVisible();
  await expect(text(page, /^XI-1 · Akidah Akhlak$/)).toBeVisible();
  await expect(text(page, /^X-1 · Fikih$/)).toBeHidden();
});

test("the daily overview lists teachers' check-in times", async ({ open, school }) => {
  await school.as('teacher').run('clockTeacher', { leaving: null });
  const page = await open('staff', '/pantauan');
  await page.getByRole('radio', { name: '1 Guru masuk' }).click();
  await expect(button(page, CAST.teacher.name)).toContainText('Masuk 06.45');
});
