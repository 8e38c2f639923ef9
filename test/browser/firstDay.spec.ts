import type { Page } from '@playwright/test';
import { list } from '@rehal/functions/core/database';
import sharp from 'sharp';
import { boardPicture, slipPicture } from '../../dev/school/pictures';
import { pdfText } from '../support/files';
import { button, chooseFile, downloadFrom, expect, field, signIn, test, text } from './fixtures';
import { clickButtons, fillFields } from './forms';

const TEACHER = { name: 'Umar Said', login: '2001' };
const PARENT = { name: 'Haris Munandar', login: '0800-0000-9999' };
const CHILD = { name: 'Zaid Haris', nis: '00123' };
const CLASSMATE = { name: 'Laila Husna', nis: '00124' };

/** Issues a temporary password from the account page that is open, and returns it. */
async function issuePassword(staff: Page): Promise<string> {
  await clickButtons(staff, 'Kata sandi sementara', 'Buat kata sandi');
  const password = await text(staff.getByRole('dialog'), /^[a-z2-9]{10}$/).innerText();
  await clickButtons(staff, 'Tutup');
  return password;
}

async function signInFirstTime(page: Page, login: string, temporaryPassword: string) {
  await signIn(page, login, temporaryPassword);
  await fillFields(page, { 'Kata sandi baru': 'rahasia baru', 'Ulangi kata sandi baru': 'rahasia baru' });
  await clickButtons(page, 'Simpan');
}

test.use({ emptySchool: true });

test('an empty school reaches its first receipt through the screens alone', async ({ open, school }) => {
  test.slow();
  const { db } = school;
  const staff = await open('staff');

  await test.step('staff enter the school settings and a subject', async () => {
    await expect(text(staff, '0 dari 6')).toBeVisible();
    await clickButtons(staff, 'Isi identitas madrasah');
    await fillFields(staff, { 'Nama madrasah': 'MA Darul Ulum' });
    await clickButtons(staff, 'Tambah rekening');
    await fillFields(staff, { Bank: 'BSI', 'Nomor rekening': '7123456789' });
    // With Sunday added, the test can run on any weekday.
    await staff.getByRole('checkbox', { name: 'Ahad' }).click();
    await clickButtons(staff, 'Simpan', 'Daftarkan mata pelajaran', 'Fikih');
    await expect(text(staff, 'Belum ada mata pelajaran')).toBeHidden();
    await clickButtons(staff, 'Kembali');
  });

  const teacherPassword = await test.step('staff create a teacher', async () => {
    await clickButtons(staff, 'Buat akun guru', 'Tambah akun');
    await fillFields(staff, { 'Nama lengkap': TEACHER.name, 'ID masuk': TEACHER.login });
    await clickButtons(staff, 'Simpan');
    const password = await issuePassword(staff);
    await clickButtons(staff, 'Kembali', 'Kembali');
    return password;
  });

  await test.step('staff create a class', async () => {
    await clickButtons(staff, 'Buat kelas', 'Tambah kelas');
    await fillFields(staff, { 'Nama kelas': 'XI-1' });
    await field(staff, 'Wali kelas').selectOption(TEACHER.name);
    await clickButtons(staff, 'Simpan');
    await expect(text(staff, `Tingkat 11 · ${TEACHER.name}`)).toBeVisible();
    await clickButtons(staff, 'Kembali');
  });

  const parentPassword = await test.step('staff create two students and a parent', async () => {
    await clickButtons(staff, 'Masukkan atau impor siswa', 'Tambah siswa');
    await fillFields(staff, { 'Nama lengkap': CLASSMATE.name, NIS: CLASSMATE.nis });
    await clickButtons(staff, 'Simpan');
    await expect(button(staff, 'Kata sandi sementara')).toBeVisible();

    await clickButtons(staff, 'Kembali', 'Tambah siswa');
    await fillFields(staff, { 'Nama lengkap': CHILD.name, NIS: CHILD.nis });
    await staff.getByRole('radio', { name: 'Akun baru' }).click();
    await fillFields(staff, { 'Nama orang tua': PARENT.name, 'Nomor HP atau email': PARENT.login });
    await clickButtons(staff, 'Simpan');
    // The student's own account is listed first.
    await staff.getByRole('button', { name: 'Buka akun' }).nth(1).click();
    await expect(button(staff, 'Nonaktifkan akun')).toBeVisible();
    const password = await issuePassword(staff);
    await clickButtons(staff, 'Kembali', 'Kembali', 'Kembali');
    return password;
  });

  await test.step('staff add a lesson, which completes the checklist', async () => {
    await clickButtons(staff, 'Susun jadwal', 'Tambah pelajaran');
    await field(staff.getByRole('dialog'), 'Mata pelajaran').selectOption('Fikih');
    await field(staff.getByRole('dialog'), 'Guru').selectOption(TEACHER.name);
    await clickButtons(staff, 'Simpan');
    await expect(text(staff, `07.00–08.30 · ${TEACHER.name}`)).toBeVisible();
    await clickButtons(staff, 'Kembali');
    await expect(staff.getByRole('tab', { name: 'Beranda' })).toBeVisible();
    await expect(text(staff, 'Langkah awal')).toBeHidden();
  });

  await test.step('staff bill the class', async () => {
    await clickButtons(staff, /^Tagihan$/, 'Buat tagihan');
    await fillFields(staff, { 'Nama biaya': 'Syahriah', 'Jumlah per bulan (Rp)': '150.000' });
    await staff.getByRole('checkbox', { name: 'XI-1', exact: true }).click();
    await clickButtons(staff, 'Lihat pratinjau', 'Terbitkan 2 tagihan');
    await expect.poll(() => list(db.all('bills'))).toMatchObject([{ amount: 150_000 }, { amount: 150_000 }]);
  });

  const teacher = await open();
  await test.step('the teacher records an absence', async () => {
    await signInFirstTime(teacher, TEACHER.login, teacherPassword);
    await clickButtons(teacher, /^Isi presensi .* XI-1/);
    await teacher.getByRole('radiogroup', { name: CHILD.name }).getByRole('radio', { name: 'Alpa' }).click();
    await clickButtons(teacher, 'Kirim presensi');
    await expect(text(teacher, `Presensi tersimpan oleh ${TEACHER.name}`)).toBeVisible();
    const records = await list(db.all('student_attendance'));
    expect(records.map(({ status }) => status).sort()).toEqual(['absent', 'present']);
  });

  await test.step('the teacher submits an agenda with a 4000×3000 photo', async () => {
    const buffer = await sharp(boardPicture()).resize(4000, 3000).jpeg().toBuffer();
    await clickButtons(teacher, 'Isi agenda');
    await fillFields(teacher, { Topik: 'Zakat emas', Materi: 'Nisab dan haul.' });
    await chooseFile(teacher, button(teacher, 'Kamera'), { name: 'papan.jpg', mimeType: 'image/jpeg', buffer });
    await expect(button(teacher, 'Hapus Foto 1')).toBeVisible();
    await clickButtons(teacher, 'Kirim agenda');
    await expect(text(teacher, /^Agenda terkirim$/)).toBeVisible();

    const entries = await list(db.all('agenda_entries'));
    expect(entries).toMatchObject([{ topic: 'Zakat emas', status: 'submitted' }]);
    const photo = await school.as('staff').download(String(entries[0]?.photo_urls[0]));
    expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 1200 });
  });

  const parent = await open();
  await test.step('the parent sees the absence', async () => {
    await signInFirstTime(parent, PARENT.login, parentPassword);
    await parent.getByRole('tab', { name: /^Pesan/ }).click();
    await clickButtons(parent, `${CHILD.name} tidak hadir`);
    await expect(text(parent, /Fikih \(Alpa\)/)).toBeVisible();
    await clickButtons(parent, 'Kembali');
  });

  await test.step('the parent uploads a proof', async () => {
    await parent.getByRole('tab', { name: 'Beranda' }).click();
    await clickButtons(parent, 'Syahriah');
    await expect(text(parent, '7123456789')).toBeVisible();
    await clickButtons(parent, 'Kirim bukti transfer');
    const proof = { name: 'bukti.png', mimeType: 'image/png', buffer: slipPicture() };
    await chooseFile(parent, button(parent, 'Galeri'), proof);
    await expect(button(parent, 'Hapus Foto 1')).toBeVisible();
    await field(parent, 'Bank pengirim').selectOption({ label: 'BRI' });
    await clickButtons(parent, /^Kirim$/);
    await expect(text(parent, 'menunggu verifikasi tata usaha')).toBeVisible();
  });

  const receiptNumber = `RCP/${school.today().slice(0, 4)}/00001`;
  await test.step('staff approve the proof', async () => {
    await staff.goto('/');
    await clickButtons(staff, '1 bukti menunggu', CHILD.name, 'Setujui');
    await expect(button(staff, `Unduh ${receiptNumber}`)).toBeVisible();
    const paidBills = await list(db.all('bills').where('status', '==', 'paid'));
    expect(paidBills).toMatchObject([{ student_name: CHILD.name, paid_amount: 150_000 }]);
  });

  await test.step('the parent opens the receipt', async () => {
    await parent.goto('/');
    await clickButtons(parent, 'Dokumen');
    await expect(text(parent, receiptNumber)).toBeVisible();
    const receipt = await pdfText(await downloadFrom(parent, button(parent, /Unduh/)));
    for (const expected of [receiptNumber, CHILD.name, 'Rp150.000', 'LUNAS']) expect(receipt).toContain(expected);
    expect(receipt).toMatch(/MA Darul Ulum/i);
  });
});
