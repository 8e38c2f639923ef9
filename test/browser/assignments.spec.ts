import { plusDays, schoolInstant } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { answerInput, assignmentInput } from '../../dev/school/assignments';
import { CAST, classId, studentId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import { button, chooseFile, expect, field, test, text } from './fixtures';

test('check 7: work due yesterday is saved as late, and graded only once the teacher has seen it', async ({
  open,
  school,
}) => {
  const stored = () => list(school.db.all('submissions'));
  const teacher = await open('teacher', '/tugas-kelas');
  await button(teacher, 'Buat tugas').click();
  await teacher.getByRole('combobox', { name: 'Kelas' }).selectOption({ label: 'X-1' });
  await field(teacher, 'Mata pelajaran').selectOption({ label: 'Fikih' });
  await field(teacher, 'Judul').fill('Rukun haji');
  await field(teacher, 'Tanggal tenggat').fill(plusDays(school.today(), -1));
  await button(teacher, 'Berikan tugas').click();
  await expect(text(teacher, '0 terkumpul')).toBeVisible();

  const student = await open('student', '/pesan');
  await button(student, 'Tugas baru: Rukun haji').click();
  await button(student, 'Kumpulkan tugas').click();
  await field(student, 'Jawaban').fill('Ihram, wukuf, tawaf');
  await chooseFile(student, button(student, 'Pilih berkas'), {
    name: 'buku.png',
    mimeType: 'image/png',
    buffer: boardPicture(),
  });
  await expect(button(student, 'Hapus Foto 1')).toBeVisible();
  await button(student, 'Kirim').click();
  await expect(text(student, /^Terlambat$/)).toBeVisible();
  expect(await stored()).toMatchObject([{ late: true, score: null, file_urls: [expect.any(String)] }]);

  await button(teacher, 'Rukun haji').click();
  await expect(text(teacher, '1 dari 30 terkumpul')).toBeVisible();
  await button(teacher, CAST.student.name).click();
  await field(teacher, 'Nilai (0–100)').fill('87,5');
  await field(teacher, 'Komentar guru').fill('Sudah lengkap.');
  await button(student, 'Ubah jawaban').click();
  await field(student, 'Jawaban').fill("Ihram, wukuf, tawaf, sa'i, tahalul, tertib");
  await button(student, 'Kirim').click();
  await expect.poll(stored).toMatchObject([{ revision: 2 }]);

  await button(teacher, 'Simpan nilai').click();
  await expect(text(teacher, 'tahalul')).toBeVisible();
  expect(await stored()).toMatchObject([{ score: null }]);
  await button(teacher, 'Sudah dibaca').click();
  await button(teacher, 'Simpan nilai').click();
  await expect(button(teacher, CAST.student.name)).toContainText('Nilai 87,5');

  await student.reload();
  await expect(text(student, 'Sudah lengkap.')).toBeVisible();
  await expect(button(student, 'Ubah jawaban')).toBeHidden();
  expect(await stored()).toMatchObject([{ late: true, score: 87.5 }]);
});

test("on-time work resubmitted after the deadline is warned first, whatever the phone's clock says", async ({
  open,
  school,
}) => {
  const due_day = plusDays(school.today(), -1);
  const beforeDeadline = schoolInstant(due_day, '20:00', 'WIB');
  await school.as('teacher').run('saveAssignment', assignmentInput(school, { due_day }));
  await school.as('student', beforeDeadline).run('submitAnswer', answerInput());

  const page = await open('student', `/tugas/zakat/${studentId(1, 1)}`);
  await page.clock.setFixedTime(beforeDeadline);
  await button(page, 'Ubah jawaban').click();
  await field(page, 'Jawaban').fill('Ralat');
  await button(page, 'Kirim').click();
  await expect(text(page, 'Jawaban sebelumnya tepat waktu')).toBeVisible();
  expect(await list(school.db.all('submissions'))).toMatchObject([{ late: false }]);

  await button(page, 'Tetap kirim').click();
  await expect(text(page, /^Terlambat$/)).toBeVisible();
  expect(await list(school.db.all('submissions'))).toMatchObject([{ late: true, text: 'Ralat' }]);
});

test("staff record, correct and delete a student's answer", async ({ open, school }) => {
  const listSubmissions = () => list(school.db.all('submissions'));
  const due_day = plusDays(school.today(), -2);
  await school.as('teacher').run('saveAssignment', assignmentInput(school, { due_day }));
  const page = await open('staff', `/tugas-kelas/${classId(1)}/zakat`);
  const studentRow = button(page, CAST.student.name);

  await studentRow.click();
  await field(page, 'Jawaban').fill('Dikumpulkan di kertas');
  await button(page, 'Simpan').click();
  await expect(studentRow).toContainText('Terlambat');

  await studentRow.click();
  await button(page, 'Ralat jawaban').click();
  await field(page, 'Tanggal dikumpulkan').fill(due_day);
  await button(page, 'Simpan').click();
  await expect(studentRow).toContainText('Terkumpul');
  expect(await listSubmissions()).toMatchObject([{ late: false, corrected_by_name: CAST.staff.name }]);

  await studentRow.click();
  await button(page, 'Ralat jawaban').click();
  await button(page, 'Hapus jawaban').click();
  await button(page, /^Hapus$/).click();
  await expect(studentRow).toContainText('Lewat tenggat');
  expect(await listSubmissions()).toEqual([]);
});
