import type { Page } from '@playwright/test';
import { marksAtMeeting, tallyMarks } from '@rehal/domain';
import { readRegister } from '@rehal/functions/clubs/log';
import { list } from '@rehal/functions/core/database';
import { CAST, classId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import { boardPicture } from '../../dev/school/pictures';
import { AISYAH, CLASSMATE, CLUB, club_id, foundClub, meetingOn } from '../server/clubsSetup';
import { createTestAt } from './fixedClock';
import { button, chooseFile, expect, field, text } from './fixtures';

// A Monday, the weekday of `CLUB`.
const test = createTestAt('2027-01-11T08:00:00+07:00');

const choice = (page: Page, row: string, name: string) =>
  page.getByRole('radiogroup', { name: row }).getByRole('radio', { name, exact: true });

/** Executes the page's next command as the teacher, then aborts the request so that no response arrives. */
function dropNextCommandResponse(page: Page, school: School) {
  return page.route(
    '**/command',
    async (route) => {
      await school.server.command(await school.as('teacher').token(), route.request().postDataJSON().data);
      await route.abort();
    },
    { times: 1 },
  );
}

test('a meeting with two absences takes six taps from Home, and Retry after a lost reply stores it once', async ({
  open,
  school,
}) => {
  await foundClub(school, []);
  await school
    .as('teacher')
    .run('addClubMembers', { club_id, student_ids: [], class_ids: [classId(1)], from: school.today() });
  const page = await open('teacher');

  // Anchored, because the club's row in today's schedule contains the same word.
  await button(page, /^Ekstrakurikuler/).click();
  await button(page, 'Pramuka').click();
  await button(page, 'Catat pertemuan').click();
  await field(page, 'Materi').fill('Sandi morse');
  await chooseFile(page, button(page, 'Galeri'), { name: 'foto.png', mimeType: 'image/png', buffer: boardPicture() });
  await expect(button(page, 'Hapus Foto 1')).toBeVisible();
  await choice(page, CAST.student.name, 'Alpa').click();
  await page.getByRole('radio', { name: 'Sakit' }).nth(3).click();
  await dropNextCommandResponse(page, school);
  await button(page, 'Simpan').click();

  await expect(text(page, 'Tidak ada koneksi internet')).toBeVisible();
  await expect(field(page, 'Materi')).toHaveValue('Sandi morse');
  await button(page, 'Coba lagi').click();
  await expect(button(page, /Sandi morse.*1 foto/)).toBeVisible();
  const meetings = await list(school.db.all('club_meetings'));
  const tallies = await Promise.all(
    meetings.map(async (meeting) => {
      const register = await readRegister(school.db, club_id, meeting);
      return tallyMarks(Object.values(marksAtMeeting(register, meeting.id)));
    }),
  );
  expect(tallies).toEqual([{ present: 28, sick: 1, permitted: 0, absent: 1 }]);
});

test('a student is warned of a clash, is accepted and graded, and sees the result once it is published', async ({
  open,
  school,
}) => {
  await foundClub(school, [CLASSMATE]);
  await school.as('staff').run('saveClub', { ...CLUB, id: 'hadrah', name: 'Hadrah' });
  await school.as('staff').run('addClubMembers', {
    club_id: 'hadrah',
    student_ids: [AISYAH],
    class_ids: [],
    from: school.today(),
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
  await expect(text(advisor, 'Hadir 1/1')).toBeVisible();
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

test("a member's Home lists the clubs that meet that day", async ({ open, school }) => {
  await foundClub(school, [AISYAH], { weekday: 1 });
  const staff = school.as('staff');
  await staff.run('saveClub', { ...CLUB, id: 'hadrah', name: 'Hadrah', weekday: 2 });
  await staff.run('addClubMembers', { club_id: 'hadrah', student_ids: [AISYAH], class_ids: [], from: school.today() });
  const page = await open('student');

  await expect(button(page, /15[.:]30.*Pramuka.*Lapangan/)).toBeVisible();
  await expect(button(page, 'Hadrah')).toBeHidden();
});

test('unsaved predicates survive an app restart', async ({ open, school }) => {
  await foundClub(school);
  const page = await open('teacher', '/ekskul/pramuka/nilai');
  await choice(page, CAST.student.name, 'Cukup').click();
  await expect(text(page, '1 dari 1 dinilai')).toBeVisible();

  await page.reload();
  await expect(choice(page, CAST.student.name, 'Cukup')).toBeChecked();
});

test('a restored form whose record is already stored offers a new form', async ({ open, school }) => {
  await foundClub(school);
  const page = await open('teacher', '/ekskul/pramuka/catat-prestasi');
  await field(page, 'Nama lomba').fill('Lomba Pionering');
  await field(page, 'Penyelenggara').fill('Kwartir Cabang');
  await page.getByRole('radio', { name: 'Juara 1' }).click();
  await button(page, 'Pilih anggota').click();
  await page.getByRole('checkbox', { name: CAST.student.name }).click();
  await button(page, 'Selesai').click();
  await dropNextCommandResponse(page, school);
  await button(page, 'Simpan').click();
  await expect(button(page, 'Coba lagi')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Isian ini sudah tersimpan')).toBeVisible();
  await button(page, 'Mulai baru').click();
  await button(page.getByRole('dialog'), 'Buang').click();
  await expect(field(page, 'Nama lomba')).toHaveValue('');
});

test('staff set up a club with a picture, a member found by search, and an officer', async ({ open, school }) => {
  const page = await open('staff', '/ekskul');
  await button(page, 'Buat ekstrakurikuler').click();
  await field(page, 'Nama').fill('Panahan');
  await field(page, 'Pembina').selectOption({ label: CAST.teacher.name });
  await field(page, 'Tempat').fill('Lapangan');
  await chooseFile(page, button(page, 'Galeri'), { name: 'foto.png', mimeType: 'image/png', buffer: boardPicture() });
  await expect(button(page, 'Hapus Foto 1')).toBeVisible();
  await button(page, 'Simpan').click();

  await button(page, /^Anggota/).click();
  await button(page, 'Tambah anggota').click();
  await field(page, 'Cari nama atau NIS').fill(CAST.otherStudent.login);
  await page.getByRole('checkbox', { name: CAST.otherStudent.name }).click();
  await button(page, 'Tambahkan 1 siswa').click();
  await button(page, CAST.otherStudent.name).click();
  await page.getByRole('radio', { name: 'Ketua', exact: true }).click();
  await button(page, 'Simpan').click();

  await expect(button(page, /Pengurus.*Ketua · XI-1/)).toBeVisible();
  expect(await list(school.db.all('clubs'))).toMatchObject([
    {
      name: 'Panahan',
      advisor_ids: [CAST.teacher.id],
      member_count: 1,
      picture_url: expect.stringMatching(/^clubs\//),
    },
  ]);
});
