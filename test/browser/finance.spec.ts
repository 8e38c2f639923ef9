import type { Page } from '@playwright/test';
import { owedOn } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { CAST } from '../../dev/school/cast';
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
const FIRST_RECEIPT_NUMBER = /RCP\/\d{4}\/00001/;
const dialogButton = (page: Page, name: string) => button(page.getByRole('dialog'), name);

// The emulated server reads the system clock. A bill for a past month is overdue on every date that the tests run.
const PAST_PERIOD = { first_month: '2024-07', due: '2024-07-10' };
const BILL_TITLE = 'SPP Juli 2024';
const getBillId = (studentId: string) => sppOf(studentId, PAST_PERIOD.first_month);
const BILL_ID = getBillId(AISYAH);

test('check 8: an approved proof pays the bill, and parent and student get its receipt', async ({ open, school }) => {
  await issue(school, PAST_PERIOD);
  const parent = await open('parent');
  await button(parent, BILL_TITLE).click();
  await expect(text(parent, '7000000001')).toBeVisible();
  await button(parent, 'Kirim bukti transfer').click();
  await chooseFile(parent, button(parent, 'Galeri'), SLIP);
  await expect(button(parent, 'Hapus Foto 1')).toBeVisible();
  await field(parent, 'Bank pengirim').selectOption({ label: 'BRI' });
  await button(parent, /^Kirim$/).click();
  await expect(text(parent, 'menunggu verifikasi tata usaha')).toBeVisible();
  expect(await storedBill(school, BILL_ID)).toMatchObject({ status: 'pending' });

  const staff = await open('staff');
  await button(staff, '1 bukti menunggu').click();
  await button(staff, 'Aisyah Putri Hakim').click();
  await button(staff, 'Setujui').click();
  await expect(button(staff, FIRST_RECEIPT_NUMBER)).toBeVisible();
  expect(await storedBill(school, BILL_ID)).toMatchObject({ status: 'paid', paid_amount: 500_000 });
  expect(await list(school.db.all('payment_proofs'))).toMatchObject([{ review: 'approved', sender_bank: 'BRI' }]);
  expect(await storedReceipts(school)).toMatchObject([
    { number: expect.stringMatching(FIRST_RECEIPT_NUMBER), type: 'receipt', owner_student_id: AISYAH },
  ]);

  await parent.reload();
  await expect(text(parent, /^Lunas$/)).toBeVisible();
  await parent.goto('/');
  for (const page of [parent, await open('student')]) {
    await button(page, 'Dokumen').click();
    await expect(text(page, FIRST_RECEIPT_NUMBER)).toBeVisible();
    const receiptText = await pdfText(await downloadFrom(page, button(page, /Unduh/)));
    expect(receiptText).toMatch(FIRST_RECEIPT_NUMBER);
    expect(receiptText).toContain('LUNAS');
  }
});

test('the proof form refuses a PDF, a renamed text file and a fraction, naming the cause', async ({ open, school }) => {
  await issue(school, PAST_PERIOD);
  const parent = await open('parent', `/tagihan/${BILL_ID}/bukti`);
  const gallery = button(parent, 'Galeri');

  await chooseFile(parent, gallery, {
    name: 'bukti.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await expect(text(parent, 'Kirim tangkapan layarnya (JPEG atau PNG, paling besar 5 MB)')).toBeVisible();

  await chooseFile(parent, gallery, { ...SLIP, buffer: Buffer.from('Sudah transfer, Bu.') });
  await expect(text(parent, 'bukan gambar. Pilih JPEG atau PNG, paling besar 5 MB')).toBeVisible();

  await field(parent, 'Jumlah transfer (Rp)').fill('150,5');
  await button(parent, /^Kirim$/).click();
  await expect(text(parent, 'Jumlah tidak boleh memakai pecahan')).toBeVisible();
});

test('the proof form keeps its values across a restart and a failed upload', async ({ open, school }) => {
  await issue(school, PAST_PERIOD);
  const parent = await open('parent', `/tagihan/${BILL_ID}/bukti`);
  await field(parent, 'Bank pengirim').selectOption({ label: 'BSI' });
  await field(parent, 'Jumlah transfer (Rp)').fill('Rp200.000,-');
  await chooseFile(parent, button(parent, 'Kamera'), SLIP);
  await expect(button(parent, 'Hapus Foto 1')).toBeVisible();

  await parent.reload();
  await expect(button(parent, 'Hapus Foto 1')).toBeVisible();
  await parent.route('**/media?*', (route) => route.abort(), { times: 1 });
  await button(parent, /^Kirim$/).click();
  await button(parent, 'Coba lagi').click();

  await expect(text(parent, 'menunggu verifikasi tata usaha')).toBeVisible();
  expect(await list(school.db.all('payment_proofs'))).toMatchObject([{ amount: 200_000, sender_bank: 'BSI' }]);
});

test('check 9: a rejection is blocked until it has a reason, and leads to the next proof', async ({ open, school }) => {
  await issue(school, { ...PAST_PERIOD, student_ids: [AISYAH, MARYAM, KHADIJAH] });
  const blurred = await sendSlip(school, 'student', [BILL_ID], 500_000);
  await sendSlip(school, 'parent', [getBillId(MARYAM), getBillId(KHADIJAH)], 1_000_000);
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
  expect(await storedBill(school, BILL_ID)).toMatchObject({ status: 'rejected', reason: 'Gambar terpotong' });

  await field(staff, 'Jumlah diterima (Rp)').fill('700.000');
  await button(staff, 'Ubah pembagian').click();
  await field(staff, `${BILL_TITLE} · Maryam Nur Hakim`).fill('200.000');
  await field(staff, `${BILL_TITLE} · Khadijah Zahra Hakim`).fill('500.000');
  await button(staff, 'Setujui').click();
  await dialogButton(staff, 'Terima sebagai cicilan').click();
  await expect(button(staff, 'Batalkan pembayaran')).toBeVisible();
  expect((await list(school.db.all('bills'))).map(owedOn)).toEqual([500_000, 300_000, 0]);
});

test('a clerk whose proof was reviewed by another clerk is told so and can open the next', async ({ open, school }) => {
  await issue(school, { ...PAST_PERIOD, student_ids: [AISYAH, MARYAM] });
  const proof = await sendSlip(school, 'student', [BILL_ID], 500_000);
  await sendSlip(school, 'parent', [getBillId(MARYAM)], 500_000, 1);
  const staff = await open('staff', `/pembayaran/${proof.id}`);
  await expect(button(staff, 'Setujui')).toBeVisible();
  await school.as('otherStaff').run('rejectProof', { id: proof.id, reason: 'Dana belum masuk' });

  await button(staff, 'Setujui').click();

  await expect(text(staff.getByRole('dialog'), `sudah diperiksa oleh ${CAST.otherStaff.name}`)).toBeVisible();
  await dialogButton(staff, 'Tutup').click();
  await button(staff, 'Bukti berikutnya').click();
  await expect(text(staff, 'Maryam Nur Hakim')).toBeVisible();
});

test('staff bill a class with a waiver, take cash once despite a lost reply, and void it', async ({ open, school }) => {
  const listAisyahBills = () => list(school.db.all('bills').where('student_id', '==', AISYAH));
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
  expect(await listAisyahBills()).toMatchObject([{ status: 'paid', paid_amount: 150_000 }]);
  await field(staff, 'Alasan').fill('Salah siswa');
  await dialogButton(staff, 'Batalkan pembayaran').click();
  await expect(text(staff, 'Dibatalkan oleh')).toBeVisible();
  expect(await listAisyahBills()).toMatchObject([{ status: 'unpaid', paid_amount: 0 }]);
  expect(await storedReceipts(school)).toMatchObject([{ void_reason: 'Salah siswa', facts: { method: 'cash' } }]);
});

test('the office payment form starts from the edited amount, not the cached one', async ({ open, school }) => {
  await issue(school, PAST_PERIOD);
  const staff = await open('staff', `/tagihan/${BILL_ID}`);
  await button(staff, 'Catat pembayaran').click();
  await expect(field(staff, 'Jumlah diterima (Rp)')).toHaveValue('500.000');
  await button(staff, 'Kembali').click();
  await button(staff, 'Ubah tagihan').click();
  await field(staff, 'Jumlah (Rp)').fill('300.000');
  await dialogButton(staff, 'Simpan').click();

  await button(staff, 'Catat pembayaran').click();

  await expect(field(staff, 'Jumlah diterima (Rp)')).toHaveValue('300.000');
});
