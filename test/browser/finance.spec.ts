import type { Page } from '@playwright/test';
import { monthOf, owedOn } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { billIdOf } from '@rehal/functions/finance/newRecords';
import { sendSlip } from '../../dev/school/financeActs';
import { slipPicture } from '../../dev/school/pictures';
import {
  AISYAH,
  issue,
  KHADIJAH,
  MARYAM,
  sppOf,
  storedBill,
  storedPayment,
  storedReceipts,
} from '../server/financeSupport';
import { pdfText } from '../support/files';
import { button, chooseFile, downloadFrom, expect, field, test, text } from './fixtures';

const SLIP = { name: 'bukti.png', mimeType: 'image/png', buffer: slipPicture() };
const dialogButton = (page: Page, name: string) => button(page.getByRole('dialog'), name);

test('check 8: an approved proof pays the bill, and parent and student get its receipt', async ({ open, school }) => {
  await issue(school);
  const parent = await open('parent');
  await button(parent, 'SPP Januari 2027').click();
  await expect(text(parent, '7000000001')).toBeVisible();
  await button(parent, 'Kirim bukti transfer').click();

  const gallery = button(parent, 'Galeri');
  await chooseFile(parent, gallery, {
    name: 'bukti.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await expect(text(parent, 'Kirim tangkapan layarnya (JPEG atau PNG, paling besar 5 MB)')).toBeVisible();
  await chooseFile(parent, gallery, { ...SLIP, buffer: Buffer.from('Sudah transfer, Bu.') });
  await expect(text(parent, 'bukan gambar. Pilih JPEG atau PNG, paling besar 5 MB')).toBeVisible();
  await field(parent, 'Bank pengirim').selectOption({ label: 'BRI' });
  await field(parent, 'Jumlah transfer (Rp)').fill('150,5');
  await chooseFile(parent, button(parent, 'Kamera'), SLIP);
  await expect(button(parent, 'Hapus Foto 1')).toBeVisible();

  await parent.reload();
  await button(parent, /^Kirim$/).click();
  await expect(text(parent, 'Jumlah tidak boleh memakai pecahan')).toBeVisible();
  await field(parent, 'Jumlah transfer (Rp)').fill('Rp500.000,-');
  await parent.route('**/media?*', (route) => route.abort(), { times: 1 });
  await button(parent, /^Kirim$/).click();
  await button(parent, 'Coba lagi').click();
  await expect(text(parent, 'menunggu verifikasi tata usaha')).toBeVisible();
  expect(await storedBill(school)).toMatchObject({ status: 'pending' });

  const staff = await open('staff');
  await button(staff, '1 bukti menunggu').click();
  await button(staff, 'Aisyah Putri Hakim').click();
  await button(staff, 'Setujui').click();
  const number = `RCP/${school.today().slice(0, 4)}/00001`;
  await expect(button(staff, `Unduh ${number}`)).toBeVisible();
  expect(await storedBill(school)).toMatchObject({ status: 'paid', paid_amount: 500_000 });
  expect(await list(school.db.all('payment_proofs'))).toMatchObject([{ review: 'approved', sender_bank: 'BRI' }]);
  expect(await storedReceipts(school)).toMatchObject([{ number, type: 'receipt', owner_student_id: AISYAH }]);

  await parent.reload();
  await expect(text(parent, /^Lunas$/)).toBeVisible();
  await parent.goto('/');
  for (const page of [parent, await open('student')]) {
    await button(page, 'Dokumen').click();
    await expect(text(page, number)).toBeVisible();
    expect(await pdfText(await downloadFrom(page, button(page, /Unduh/)))).toMatch(new RegExp(`${number}.*LUNAS`));
  }
});

test('check 9: a rejection is blocked until it has a reason, and leads to the next proof', async ({ open, school }) => {
  await issue(school, { student_ids: [AISYAH, MARYAM, KHADIJAH] });
  const blurred = await sendSlip(school, 'student', [sppOf()], 500_000);
  await sendSlip(school, 'parent', [sppOf(MARYAM), sppOf(KHADIJAH)], 1_000_000);
  const staff = await open('staff', `/pembayaran/${blurred.id}`);

  await button(staff, 'Tolak').click();
  await field(staff, 'Alasan').fill('  ');
  await dialogButton(staff, 'Tolak bukti').click();
  await expect(text(staff, 'Bagian ini masih kosong')).toBeVisible();
  expect(await storedPayment(school, blurred.id)).toMatchObject({ review: 'pending' });
  await field(staff, 'Alasan').fill('Gambar terpotong');
  await dialogButton(staff, 'Tolak bukti').click();

  await expect(text(staff, 'Gambar yang sama pernah dikirim')).toBeVisible();
  expect(await storedPayment(school, blurred.id)).toMatchObject({ review: 'rejected', reason: 'Gambar terpotong' });
  expect(await storedBill(school)).toMatchObject({ status: 'rejected', reason: 'Gambar terpotong' });

  await field(staff, 'Jumlah diterima (Rp)').fill('700.000');
  await button(staff, 'Ubah pembagian').click();
  await field(staff, 'SPP Januari 2027 · Maryam Nur Hakim').fill('200.000');
  await field(staff, 'SPP Januari 2027 · Khadijah Zahra Hakim').fill('500.000');
  await button(staff, 'Setujui').click();
  await dialogButton(staff, 'Terima sebagai cicilan').click();
  await expect(button(staff, 'Batalkan pembayaran')).toBeVisible();
  expect((await list(school.db.all('bills'))).map(owedOn)).toEqual([500_000, 300_000, 0]);
});

test('staff bill a class with a waiver, take cash once despite a lost reply, and void it', async ({ open, school }) => {
  const billId = billIdOf(AISYAH, 'Syahriah', monthOf(school.today()));
  const staff = await open('staff', '/penagihan');
  await button(staff, 'Buat tagihan').click();
  await field(staff, 'Nama biaya').fill('Syahriah');
  await field(staff, 'Jumlah per bulan (Rp)').fill('150.000');
  await staff.getByRole('checkbox', { name: 'X-1', exact: true }).click();
  await field(staff, 'Cari nama atau NIS').fill('khadijah');
  await staff.getByRole('checkbox', { name: 'Khadijah Zahra Hakim' }).click();
  await button(staff, 'Lihat pratinjau').click();
  await field(staff, 'Cari nama atau kelas').fill('khadijah');
  await button(staff, 'Khadijah Zahra Hakim').click();
  await dialogButton(staff, 'Bebaskan').click();
  await button(staff, 'Terbitkan 30 tagihan').click();

  await button(staff, 'Aisyah Putri Hakim').click();
  const bills = await list(school.db.all('bills'));
  expect(bills.map((bill) => bill.amount)).toEqual([...Array<number>(30).fill(150_000), 0]);
  await button(staff, 'Catat pembayaran').click();
  await staff.route('**/command', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(staff, 'Simpan dan buat kwitansi').click();

  await button(staff, 'Batalkan pembayaran').click();
  expect(await storedBill(school, billId)).toMatchObject({ status: 'paid', paid_amount: 150_000 });
  await field(staff, 'Alasan').fill('Salah siswa');
  await dialogButton(staff, 'Batalkan pembayaran').click();
  await expect(text(staff, 'Dibatalkan oleh')).toBeVisible();
  expect(await storedBill(school, billId)).toMatchObject({ status: 'unpaid', paid_amount: 0 });
  expect(await storedReceipts(school)).toMatchObject([{ void_reason: 'Salah siswa', facts: { method: 'cash' } }]);
});
