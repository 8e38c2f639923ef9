import type { Page } from '@playwright/test';
import { plusDays, schoolInstant, usualTermOn, termOf, type Day } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { CAST, studentId, type CastName } from '../../dev/school/cast';
import { AISYAH, formCircle, JUZ_30, mulk, recite } from '../server/memorizationSetup';
import { pdfText, workbookOf } from '../support/files';
import { button, downloadFrom, expect, field, signIn, test as baseTest, text } from './fixtures';

const test = baseTest.extend<{ today: Day; openAs: (user: CastName, path: string) => Promise<Page> }>({
  today: ({ school }, provide) => provide(school.today()),
  // The browser's clock starts at 00:00 of `today`, so the app's date cannot change during a test.
  openAs: ({ open, today }, provide) =>
    provide(async (user, path) => {
      const page = await open(undefined, 'about:blank');
      await page.clock.setSystemTime(schoolInstant(today, '00:00', 'WIB'));
      await page.goto(path);
      await signIn(page, CAST[user].login);
      return page;
    }),
});

test('a teacher logs in three taps, undoes, tests a juz, and the parent sees it on the map', async ({
  openAs,
  school,
  today,
}) => {
  await formCircle(school);
  await school.db.ref('students', studentId(1, 2)).update({ active: false });
  await recite(school, { id: 'earlier', date: plusDays(today, -40), ranges: mulk(1, 6) });
  const listTodayLogs = () => list(school.db.all('memorization_logs').where('date', '==', today));
  const page = await openAs('teacher', '/halaqah');
  const aisyah = button(page, /^Aisyah Putri Hakim/);
  const selectRadio = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await expect(text(page, '0 dari 29 disimak')).toBeVisible();
  await expect(aisyah).toContainText('Berikutnya: Al-Mulk 7–12');

  await aisyah.click();
  await selectRadio('Al-Mulk 14');
  await button(page, 'Nilai B').click();
  await expect(text(page, '1 dari 29 disimak')).toBeVisible();
  await expect(aisyah).toContainText('Terakhir: Al-Mulk 14');
  expect(await listTodayLogs()).toMatchObject([{ unit: 'Al-Mulk', range: '7–14', grade: 'B', kind: 'ziyadah' }]);
  await button(page, 'Urungkan').click();
  await expect(aisyah).toContainText('Berikutnya: Al-Mulk 7–12');
  expect(await listTodayLogs()).toEqual([]);
  await selectRadio('Murojaah');
  await expect(aisyah).toContainText('Berikutnya: Al-Mulk 1–6');

  await aisyah.click();
  await selectRadio("Tasmi'");
  await field(page, 'Skor (opsional)').fill('92,5');
  await button(page, 'Pilih rentang').click();
  await button(page, 'Dari surah').click();
  await field(page, 'Cari nama atau nomor surah').fill('fatehah');
  await button(page, '1. Al-Fatihah').click();
  await field(page, 'Sampai ayat').fill('8');
  await expect(text(page, 'Al-Fatihah terdiri dari 7 ayat')).toBeVisible();
  await selectRadio('Juz');
  await field(page, 'Dari juz').fill('30');
  await field(page, 'Sampai juz').fill('30');
  await button(page, 'Pakai rentang ini').click();
  await button(page, 'Nilai A').click();
  await expect(button(page, 'Urungkan')).toBeVisible();
  expect(await listTodayLogs()).toMatchObject([{ kind: 'tasmi', score: 92.5, examiner: 'Ahmad Fauzi', revision: 1 }]);

  await button(page, 'Capaian Aisyah').click();
  await button(page, /^Al-Mulk 1–6/).click();
  await field(page, 'Catatan').fill('Perhatikan mad');
  await button(page, 'Simpan').click();
  await button(page, 'Juz 30 · 100% hafal').click();
  expect(await pdfText(await downloadFrom(page, button(page, 'Cetak syahadah')))).toContain('Juz 30');

  const parent = await openAs('parent', '/pesan');
  await button(parent, 'Juz 30 selesai dihafal').click();
  await expect(button(parent, "Juz 30 · 100% hafal · Lulus tasmi'")).toBeVisible();
  await expect(text(parent, /^23,5$/)).toBeVisible();
  await expect(text(parent, 'Perhatikan mad')).toBeVisible();
  await button(parent, /^Juz 29 .* Perlu murojaah/).click();
  await expect(text(parent, '6 dari 30 ayat · Perlu murojaah')).toBeVisible();
});

test('a retry after a lost response resends the same portion', async ({ openAs, school }) => {
  await formCircle(school);
  const page = await openAs('teacher', '/halaqah');
  await button(page, /^Aisyah Putri Hakim/).click();
  await page.route('**/command', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Nilai A').click();
  await expect(text(page, 'Tidak ada koneksi internet')).toBeVisible();
  // The circle behind the sheet has refetched the progress, which already includes the log.
  await expect(text(page, '1 dari 30 disimak')).toBeVisible();

  await button(page, 'Nilai A').click();
  await expect(button(page, 'Urungkan')).toBeVisible();
  expect(await list(school.db.all('memorization_logs'))).toMatchObject([{ unit: 'An-Nas', range: '1–6', revision: 1 }]);
});

test('undoing a recital restores the udzur mark that it replaced', async ({ openAs, school }) => {
  await formCircle(school);
  const page = await openAs('teacher', '/halaqah');
  await button(page, /^Aisyah Putri Hakim/).click();
  await button(page, 'Udzur').click();
  await button(page, /^Aisyah Putri Hakim.*Udzur/).click();
  await button(page, 'Nilai A').click();
  await expect(text(page, '1 dari 30 disimak')).toBeVisible();

  await button(page, 'Urungkan').click();
  await expect(button(page, /^Aisyah Putri Hakim/)).toContainText('Udzur');
  expect(await list(school.db.all('memorization_logs'))).toMatchObject([{ kind: 'udzur' }]);
});

test("an invalid tasmi' score does not block saving as ziyadah", async ({ openAs, school }) => {
  await formCircle(school);
  const page = await openAs('teacher', '/halaqah');
  await button(page, /^Aisyah Putri Hakim/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: "Tasmi'" }).click();
  await field(sheet, 'Skor (opsional)').fill('105');
  await sheet.getByRole('radio', { name: 'Ziyadah' }).click();
  await button(sheet, 'Nilai A').click();
  await expect(button(page, 'Urungkan')).toBeVisible();
  expect(await list(school.db.all('memorization_logs'))).toMatchObject([{ kind: 'ziyadah', score: null }]);
});

test('the follow-up page lists students under the concerns that apply to them', async ({ openAs, school, today }) => {
  await formCircle(school, { class_id: null });
  const staff = school.as('staff');
  await staff.run('moveToCircle', { circle_id: 'ashim', student_ids: [AISYAH, studentId(2, 1)] });
  await staff.run('saveHifzTargets', {
    ...termOf(usualTermOn(today)),
    grades: [10, 11].map((level) => ({ level, pages: 20 })),
    due_on: today,
  });
  await recite(school, { date: today, ranges: JUZ_30 });
  const page = await openAs('staff', '/tahfidz/pantauan');
  const studentRows = page.getByRole('button', { name: /Hakim/ });

  const expectedRowByConcern = {
    Tertinggal: /^Maryam.*Baru 0 halaman, seharusnya\s20\sdari\s20/,
    'Lama tak setor': /^Maryam.*Belum pernah setor/,
    "Siap tasmi'": /^Aisyah.*Juz 30/,
    'Murojaah terlama': /^Aisyah.*An-Nas 1 – /,
  };
  for (const [concern, expectedRow] of Object.entries(expectedRowByConcern)) {
    await page.getByRole('radio', { name: concern }).click();
    await expect(studentRows).toHaveText([expectedRow]);
  }
});

test('staff make a class a circle in one step, move a student, and export the month', async ({ openAs, school }) => {
  await formCircle(school, { class_id: null });
  const page = await openAs('staff', '/halaqah');
  await button(page, 'Buat halaqah').click();
  await field(page, 'Anggota').selectOption({ label: 'Seluruh kelas X-1' });
  await page.getByRole('checkbox', { name: 'Nur Halimah' }).click();
  await button(page, 'Simpan').click();
  await expect(text(page, '0 dari 30 disimak')).toBeVisible();

  await button(page, 'Menu halaqah').click();
  const [totals] = await workbookOf(await downloadFrom(page, button(page, 'Unduh Excel')));
  expect(totals?.data.flat()).toContain('Aisyah Putri Hakim');
  await button(page, 'Anggota halaqah').click();
  await page.getByRole('checkbox', { name: 'Aisyah Putri Hakim' }).click();
  await button(page, 'Pindahkan 1 siswa').click();
  await button(page.getByRole('dialog'), 'Halaqah Ashim').click();
  await button(page, 'Kembali').click();
  await expect(text(page, '0 dari 29 disimak')).toBeVisible();
  expect((await need(school.db.ref('memorization_progress', AISYAH))).circle_id).toBe('ashim');
});

test('a circle that was never opened is available offline once Home has loaded', async ({ openAs, school }) => {
  await formCircle(school);
  const page = await openAs('teacher', '/');
  await page.waitForFunction(
    () => Object.values(localStorage).some((value: string) => value.includes('own_targets')) && !rehal.isFetching(),
  );
  await page.route(/:(runQuery|batchGet)/, (route) => route.abort());
  await button(page, 'Tahfidz').click();
  await expect(button(page, /^Aisyah Putri Hakim/)).toContainText('Berikutnya');
});

test("a student's progress opens offline from the follow-up list", async ({ openAs, school, today }) => {
  await formCircle(school);
  await recite(school, { id: 'juz-30', date: today, ranges: JUZ_30 });
  const page = await openAs('teacher', '/tahfidz/pantauan?concern=ready');
  const aisyah = button(page, /^Aisyah Putri Hakim/);
  await expect(aisyah).toContainText('Juz 30');
  await page.route(/:(runQuery|batchGet)/, (route) => route.abort());
  await aisyah.click();
  await expect(button(page, 'Juz 30 · 100% hafal')).toBeVisible();
});

test("the progress page preloaded with the first member shows the selected member's map and log", async ({
  openAs,
  school,
  today,
}) => {
  await formCircle(school);
  await recite(school, { id: 'juz-30', date: today, ranges: JUZ_30 });
  const page = await openAs('teacher', '/halaqah');
  await expect(page.getByLabel('Juz 30 · 0% hafal')).toBeAttached();
  await button(page, 'Capaian Aisyah Putri Hakim').click();
  await expect(button(page, 'Juz 30 · 100% hafal')).toBeVisible();
  await expect(button(page, /^Juz 30.*Ziyadah/)).toBeVisible();
});
