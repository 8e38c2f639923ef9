import type { Page } from '@playwright/test';
import { plusDays, weekdayOf } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import sharp from 'sharp';
import { submittedAgenda } from '../../dev/school/agenda';
import { CAST, lessonId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import { boardPicture } from '../../dev/school/pictures';
import { pdfText } from '../support/files';
import { createTestAt } from './fixedClock';
import { button, chooseFile, downloadFrom, expect, field, signIn, text } from './fixtures';

// A Monday in the past, because the rules deny an entry dated after the emulator's own clock.
const test = createTestAt('2025-01-13T09:00+07:00');

const MATERIAL = 'Nisab emas 85 gram, haul satu tahun.';

const firstLessonToday = (school: School) => lessonId(1, weekdayOf(school.today()), 1);
const formPath = (school: School) => `/agenda/${firstLessonToday(school)}/${school.today()}`;
const storedEntries = (school: School) => list(school.db.all('agenda_entries'));
const photoTile = (page: Page, number: number) => page.getByRole('button', { name: `Foto ${number}`, exact: true });

async function addPhoto(page: Page, source: 'Kamera' | 'Galeri', number: number, buffer = boardPicture(number)) {
  await chooseFile(page, button(page, source), { name: 'papan.png', mimeType: 'image/png', buffer });
  await expect(photoTile(page, number).locator('img')).toBeVisible();
}

async function switchUser(page: Page, login: string) {
  await button(page, 'Kembali').click();
  await page.getByRole('tab', { name: 'Profil' }).click();
  await button(page, 'Keluar').click();
  await button(page.getByRole('dialog'), 'Keluar').click();
  await signIn(page, login);
  await page.getByRole('tab', { name: 'Beranda' }).click();
  await button(page, 'Agenda mengajar').click();
}

test('check 4: after the camera the form holds its text and photo, and is a draft for its owner alone', async ({
  open,
  school,
}) => {
  const page = await open('teacher', '/agenda');
  await button(page, 'Tulis agenda').click();
  await button(page.getByRole('dialog'), /^X-1/).click();
  await field(page, 'Materi').fill(MATERIAL);
  await addPhoto(page, 'Kamera', 1);
  await expect(field(page, 'Materi')).toHaveValue(MATERIAL);

  await button(page, 'Kembali').click();
  await expect(button(page, 'Belum ada topik')).toContainText(/Draf.*1 foto/);
  expect(await storedEntries(school)).toEqual([]);

  await switchUser(page, CAST.otherTeacher.login);
  await expect(text(page, 'Belum ada agenda')).toBeVisible();
  await switchUser(page, CAST.teacher.login);
  await button(page, 'Belum ada topik').click();

  await test.step('killed with the picker open, the app reopens on the draft', async () => {
    await Promise.all([page.waitForEvent('filechooser'), button(page, 'Kamera').click()]);
    await page.goto('/');
    await expect(text(page, 'Tulisan Anda aman; ambil fotonya sekali lagi.')).toBeVisible();
    await expect(field(page, 'Materi')).toHaveValue(MATERIAL);
    await expect(photoTile(page, 1).locator('img')).toBeVisible();
  });

  await test.step('after 14 days, Home and the list warn of it', async () => {
    await page.clock.setFixedTime('2025-01-28T09:00+07:00');
    await page.goto('/');
    await expect(text(page, '1 draf agenda belum dikirim lebih dari 14 hari.')).toBeVisible();
    await button(page, 'Periksa').click();
    await expect(text(page, 'Sudah lebih dari 14 hari')).toBeVisible();
  });
});

test('Home shows a reminder for an unsubmitted draft', async ({ open, school }) => {
  const page = await open('teacher', formPath(school));
  await field(page, 'Topik').fill('Zakat emas');
  await button(page, 'Kembali').click();
  await expect(text(page, '1 draf agenda belum dikirim.')).toBeVisible();
});

test('check 5: submitted with no network an entry fails, and Retry stores it once with its photos', async ({
  open,
  school,
}) => {
  const page = await open('teacher', formPath(school));
  await field(page, 'Topik').fill('Zakat emas');
  await page.context().setOffline(true);
  await field(page, 'Materi').fill(MATERIAL);
  await addPhoto(page, 'Kamera', 1, await sharp(boardPicture()).resize(4000, 3000).png().toBuffer());
  await addPhoto(page, 'Galeri', 2);
  await button(page, 'Kirim agenda').click();
  await expect(text(page, /^Gagal$/)).toBeVisible();
  await expect(text(page, 'Periksa koneksi, lalu coba lagi.')).toBeVisible();
  expect(await storedEntries(school)).toEqual([]);

  await page.context().setOffline(false);
  await button(page, 'Kembali').click();
  await expect(text(page, '1 agenda gagal terkirim.')).toBeVisible();
  await button(page, /^Periksa$/).click();
  await button(page, 'Coba lagi').click();
  await expect(button(page, 'Zakat emas')).toContainText(/Terkirim.*2 foto/);

  const entries = await storedEntries(school);
  expect(entries).toMatchObject([{ topic: 'Zakat emas', material: MATERIAL, status: 'submitted' }]);
  const photos = (entries[0]?.photo_urls ?? []).map(async (path) =>
    sharp(await school.as('staff').download(path)).metadata(),
  );
  expect(await Promise.all(photos)).toMatchObject([
    { format: 'jpeg', width: 1600, height: 1200 },
    { format: 'jpeg', width: 640, height: 480 },
  ]);
});

test('a reload in mid-upload and a lost reply both resume, with nothing sent twice', async ({ open, school }) => {
  const page = await open('teacher', formPath(school));
  const uploads: string[] = [];
  await page.route(/\/media\?/, (route) => {
    const isSecondUpload = route.request().method() === 'PUT' && uploads.push(route.request().url()) === 2;
    return isSecondUpload || route.continue();
  });
  await field(page, 'Topik').fill('Zakat emas');
  await addPhoto(page, 'Galeri', 1);
  await addPhoto(page, 'Galeri', 2);
  await button(page, 'Kirim agenda').click();
  await expect(button(page, 'Mengirim foto 2 dari 2')).toBeVisible();
  await expect.poll(() => uploads).toHaveLength(2);
  await page.reload();
  await expect(text(page, /^Gagal$/)).toBeVisible();

  await page.route(/documents:commit/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Coba lagi').click();
  await expect.poll(() => storedEntries(school)).toMatchObject([{ revision: 1 }]);
  await expect(text(page, 'Periksa koneksi, lalu coba lagi.')).toBeVisible();
  await field(page, 'Catatan').fill('Bawa kalkulator');
  await button(page, 'Coba lagi').click();
  await expect(text(page, /^Agenda terkirim$/)).toBeVisible();

  expect(uploads).toEqual([uploads[0], uploads[1], uploads[1]]);
  expect(await storedEntries(school)).toMatchObject([
    { notes: 'Bawa kalkulator', revision: 2, photo_urls: [expect.any(String), expect.any(String)] },
  ]);
});

test('a teacher sees a correction by staff before resubmitting over it, and the journal prints', async ({
  open,
  school,
}) => {
  const lesson = await need(school.db.ref('sessions', firstLessonToday(school)));
  const entry = submittedAgenda(lesson, school.today(), { topic: 'Zakat emas' });
  const earlier = submittedAgenda(lesson, plusDays(school.today(), -7), { topic: 'Pengantar zakat' });
  await Promise.all([entry, earlier].map((each) => school.db.ref('agenda_entries', each.id).set(each)));
  const stored = () => need(school.db.ref('agenda_entries', entry.id));
  const [teacher, staff] = await Promise.all([open('teacher', formPath(school)), open('staff', '/agenda-guru')]);

  await button(teacher, 'Ubah agenda').click();
  await expect(text(teacher, /Topik sebelumnya.*Pengantar zakat/)).toBeVisible();
  await field(teacher, 'Topik').fill('Zakat emas dan perak');

  await button(staff, 'Zakat emas').click();
  await button(staff, 'Ubah agenda').click();
  await field(staff, 'Topik').fill('Zakat logam mulia');
  await button(staff, 'Simpan').click();
  await expect(text(staff, `oleh ${CAST.staff.name}`)).toBeVisible();

  await button(teacher, 'Kirim ulang').click();
  await button(teacher, 'Lihat versi terbaru').click();
  await expect(text(teacher, 'Zakat logam mulia')).toBeVisible();
  expect(await stored()).toMatchObject({ topic: 'Zakat logam mulia' });
  await button(teacher, 'Ganti dengan versi saya').click();
  await expect(text(teacher, /^Agenda terkirim$/)).toBeVisible();
  expect(await stored()).toMatchObject({ topic: 'Zakat emas dan perak', corrected_by_name: null });

  await button(teacher, 'Agenda mengajar').click();
  await test.step('or keeps the correction instead', async () => {
    await button(teacher, 'Zakat emas dan perak').click();
    await button(teacher, 'Ubah agenda').click();
    await field(teacher, 'Topik').fill('Zakat perhiasan');
    await school.as('staff').run('correctAgendaEntry', { ...(await stored()), topic: 'Zakat simpanan' });
    for (const name of ['Kirim ulang', 'Lihat versi terbaru', 'Pakai versi ini', /^Buang$/])
      await button(teacher, name).click();
    await expect(text(teacher, /^Terkirim$/)).toBeVisible();
    await expect(text(teacher, 'Zakat simpanan')).toBeVisible();
    await button(teacher, 'Kembali').click();
    await expect(button(teacher, 'Zakat simpanan')).toBeVisible();
  });

  await button(teacher, 'Cetak jurnal').click();
  expect(await pdfText(await downloadFrom(teacher, button(teacher, 'Unduh PDF')))).toContain('Zakat simpanan');
});
