import type { Page } from '@playwright/test';
import { marksAtMeeting, tallyMarks, usualTermOn } from '@rehal/domain';
import { readRegister } from '@rehal/functions/clubs/log';
import { list } from '@rehal/functions/core/database';
import { CAST, classId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import { AISYAH, CLASSMATE, CLUB, club_id, foundClub, meetingOn, termNow } from '../server/clubsSetup';
import { button, chooseFile, expect, field, test, text } from './fixtures';

const choice = (page: Page, row: string, name: string) =>
  page.getByRole('radiogroup', { name: row }).getByRole('radio', { name, exact: true });

test('a meeting with two absences takes six taps from Home, and Retry after a lost reply stores it once', async ({
  open,
  school,
}) => {
  await foundClub(school, []);
  await school
    .as('teacher')
    .run('addClubMembers', { club_id, student_ids: [], class_ids: [classId(1)], from: school.today() });
  const page = await open('teacher');

  await button(page, 'Ekstrakurikuler').click();
  await button(page, 'Pramuka').click();
  await button(page, 'Catat pertemuan').click();
  await field(page, 'Materi').fill('Sandi morse');
  await chooseFile(page, button(page, 'Galeri'), { name: 'foto.png', mimeType: 'image/png', buffer: boardPicture() });
  await expect(button(page, 'Hapus Foto 1')).toBeVisible();
  await choice(page, CAST.student.name, 'Alpa').click();
  await page.getByRole('radio', { name: 'Sakit' }).nth(3).click();
  await page.route('**/command', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Simpan').click();

  await expect(text(page, 'Tidak ada koneksi internet')).toBeVisible();
  await expect(field(page, 'Materi')).toHaveValue('Sandi morse');
  await button(page, 'Coba lagi').click();
  await expect(button(page, /Sandi morse.*1 foto/)).toBeVisible();
  const meetings = await list(school.db.all('club_meetings'));
  const register = await readRegister(school.db, club_id, termNow(school));
  expect(meetings.map(({ id }) => tallyMarks(Object.values(marksAtMeeting(register, id))))).toEqual([
    { present: 28, sick: 1, permitted: 0, absent: 1 },
  ]);
});

test('a student is warned of a clash, is accepted and graded, and sees the result once it is published', async ({
  open,
  school,
}) => {
  await foundClub(school, [CLASSMATE]);
  await school.as('staff').run('saveClub', { ...CLUB, id: 'hadrah', name: 'Hadrah' });
  await school
    .as('staff')
    .run('addClubMembers', {
      club_id: 'hadrah',
      student_ids: [AISYAH],
      class_ids: [],
      from: usualTermOn(school.today()).from,
    });

  const student = await open('student', '/ekskul/pramuka');
  await button(student, 'Minta bergabung').click();
  await expect(text(student, 'Waktunya bersamaan dengan Hadrah.')).toBeVisible();
  await button(student, 'Tetap minta bergabung').click();
  await expect(text(student, 'menunggu jawaban pembina')).toBeVisible();

  const advisor = await open('teacher', '/ekskul/pramuka');
  await button(advisor, '1 menunggu').click();
  await button(advisor, 'Terima').click();
  await expect(text(advisor, 'Pramuka · 2 anggota')).toBeVisible();
  await school.as('teacher').run('saveClubMeeting', meetingOn(school.today()));
  await advisor.goto('/ekskul/pramuka/nilai');
  await expect(text(advisor, 'Hadir 1 dari 1')).toBeVisible();
  await choice(advisor, 'Isi semua', 'Baik').click();
  await choice(advisor, CAST.student.name, 'Sangat Baik').click();
  await button(advisor, `Ubah keterangan ${CAST.student.name}`).click();
  await field(advisor, 'Keterangan rapor').fill('Teladan bagi regunya.');
  await button(advisor, 'Selesai').click();
  await button(advisor, 'Terbitkan').click();
  await button(advisor.getByRole('dialog'), 'Terbitkan').click();
  await expect(text(advisor, 'Sudah terbit')).toBeVisible();

  await student.goto('/pesan');
  await expect(text(student, 'Diterima di Pramuka')).toBeVisible();
  await button(student, 'Nilai Pramuka: Sangat Baik').click();
  await expect(button(student, /Pramuka.*1 dari 1 · 100,0%.*Sangat Baik.*Teladan bagi regunya/)).toBeVisible();
  expect((await list(school.db.all('club_results'))).map(({ predicate }) => predicate)).toEqual(['excellent', 'good']);
});
