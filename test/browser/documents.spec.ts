import { list } from '@rehal/functions/core/database';
import { CAST, studentId } from '../../dev/school/cast';
import { pdfText } from '../support/files';
import { button, downloadFrom, expect, field, test, text } from './fixtures';

test('staff reword and issue a letter, and the student downloads it from the inbox', async ({ open, school }) => {
  await school.db.ref('students', studentId(1, 1)).update({ birth_place: null });
  const page = await open('staff', '/arsip-dokumen');
  await button(page, 'Buat surat').click();
  await button(page, CAST.student.name).click();
  await expect(text(page, 'Data siswa belum memuat tempat lahir')).toBeVisible();

  await button(page, 'Ubah templat').click();
  await field(page, 'Isi surat').fill('{nama_siswa} aktif.');
  await button(page, 'Simpan').click();
  await expect(text(page, '{nama_siswa} tidak dikenal')).toBeVisible();
  await field(page, 'Isi surat').fill('{nama} aktif di kelas {kelas}, untuk {keperluan}.');
  await button(page, 'Simpan').click();
  await field(page, 'Keperluan').fill('beasiswa');
  await button(page, 'Terbitkan surat').click();
  await button(page, 'Selesai').click();
  await expect(text(page, '001/SKA/')).toBeVisible();
  expect(await list(school.db.all('documents'))).toMatchObject([{ type: 'letter', owner_student_id: studentId(1, 1) }]);

  const student = await open('student', '/pesan');
  await button(student, 'Dokumen baru').click();
  const letter = await pdfText(await downloadFrom(student, button(student, /^Unduh/)));
  expect(letter).toContain('Aisyah Putri Hakim aktif di kelas X-1, untuk beasiswa.');
});
