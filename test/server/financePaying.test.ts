import { MEGABYTE, owedOn, sumRupiah } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { classId, studentId } from '../../dev/school/cast';
import { payCash, sendSlip } from '../../dev/school/financeActs';
import { slipPicture } from '../../dev/school/pictures';
import { pdfText } from '../support/files';
import { everythingStored, expectRefusal, testSchool } from '../support/school';
import {
  AISYAH,
  inboxOf,
  issue,
  KHADIJAH,
  MARYAM,
  sppOf,
  storedBill,
  storedPayment,
  storedReceipts,
} from './financeSupport';

const [JANUARY, FEBRUARY] = [sppOf(), sppOf(AISYAH, '2027-02')];

test('Rp200.000 on a Rp500.000 bill is never silently paid, and a later rejection leaves Rp300.000', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  await issue(school);
  const first = await sendSlip(school, 'parent', [JANUARY], 200_000);

  await expect(staff.run('approveProof', first)).rejects.toMatchObject({
    reason: 'short-payment',
    facts: { amount: 'Rp300.000' },
  });
  expect(await storedBill(school)).toMatchObject({ status: 'pending', paid_amount: 0 });
  const { payment, bills } = await staff.run('approveProof', { ...first, remaining: 300_000 });
  expect(bills).toMatchObject([{ status: 'unpaid', paid_amount: 200_000 }]);
  const printed = await pdfText(await school.as('student').download(payment.receipts[0]?.pdf_url ?? ''));
  expect(printed).toContain('Sisa tagihan: Rp300.000');
  expect(printed).not.toContain('LUNAS');

  const second = await sendSlip(school, 'student', [JANUARY], 300_000);
  expect((await storedPayment(school, second.id)).same_image_as).toBe(first.id);
  await staff.run('rejectProof', { id: second.id, reason: 'Bukti sudah pernah dipakai' });
  const bill = await storedBill(school);
  expect([bill.status, bill.reason, owedOn(bill)]).toEqual(['rejected', 'Bukti sudah pernah dipakai', 300_000]);
  expect(bill.history.map((event) => `${event.kind}: ${event.by_name}`)).toEqual([
    'issued: Siti Rahmawati',
    'proof: Abdul Hakim',
    'paid: Siti Rahmawati',
    'proof: Aisyah Putri Hakim',
    'rejected: Siti Rahmawati',
  ]);

  const third = await sendSlip(school, 'parent', [JANUARY], 300_000, 1);
  expect((await storedPayment(school, third.id)).same_image_as).toBeNull();
  expect((await staff.run('approveProof', third)).bills).toMatchObject([{ status: 'paid', reason: null }]);
});

test('1.400.000 for two months of three children pays five bills, and voiding restores 1.500.000', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  const allBills = () => list(school.db.all('bills'));
  const concessions = [{ student_id: KHADIJAH, amount: 150_000 }];
  await issue(school, { student_ids: [AISYAH, MARYAM, KHADIJAH], months: 2, amount: 300_000, concessions });
  const ids = (await allBills()).map(({ id }) => id);

  const proof = await sendSlip(school, 'parent', ids, 1_400_000);
  expect(await list(school.db.all('payment_proofs'))).toMatchObject([{ review: 'pending', bill_id: JANUARY }]);
  await staff.run('approveProof', { ...proof, remaining: 100_000 });

  expect((await storedReceipts(school)).map((each) => [each.number, each.owner_student_id, each.facts.total])).toEqual([
    ['RCP/2027/00001', AISYAH, 600_000],
    ['RCP/2027/00002', MARYAM, 600_000],
    ['RCP/2027/00003', KHADIJAH, 200_000],
  ]);
  expect((await allBills()).map((bill) => [bill.status, owedOn(bill)])).toEqual([
    ...Array(5).fill(['paid', 0]),
    ['unpaid', 100_000],
  ]);
  const resultFor = async (who: 'parent' | 'student') =>
    (await inboxOf(school, who)).filter((item) => item.target_type === 'bill');
  expect(await resultFor('student')).toMatchObject([
    { body: 'Rp600.000 untuk SPP Januari 2027, SPP Februari 2027 (Aisyah Putri Hakim). Lunas.' },
  ]);

  await staff.run('voidPayment', { id: proof.id, reason: 'Dana tidak masuk' });
  expect(sumRupiah(await allBills(), owedOn)).toBe(1_500_000);
  const receipts = await storedReceipts(school);
  expect(receipts.map((each) => each.void_reason)).toEqual(Array(3).fill('Dana tidak masuk'));
  const printed = await pdfText(await school.as('parent').download(receipts[0]?.pdf_url ?? ''));
  expect(printed).toMatch(/RCP\/2027\/00001.*DIBATALKAN: Dana tidak masuk/);
  expect(printed).not.toContain('LUNAS');
  expect(await resultFor('parent')).toMatchObject([{ title: 'Kwitansi dibatalkan', read: false }]);

  await expectRefusal(staff.run('approveProof', { ...proof, remaining: 100_000 }), 'proof-reviewed');
  expect((await payCash(school, [JANUARY], 300_000)).receipts).toMatchObject([{ number: 'RCP/2027/00004' }]);
});

test('staff correct the amount and its split, and a bill that gets nothing is free again', async () => {
  const school = await testSchool();
  await issue(school, { months: 2 });
  const proof = await sendSlip(school, 'parent', [JANUARY, FEBRUARY], 1_000_000);
  const corrected = { ...proof, amount: 500_000, remaining: 500_000, shares: [{ bill_id: FEBRUARY, amount: 500_000 }] };

  expect(await school.as('staff').run('approveProof', corrected)).toMatchObject({
    payment: { amount: 500_000, claimed_amount: 1_000_000 },
    bills: [{ status: 'unpaid', pending_proof_id: null, paid_amount: 0 }, { status: 'paid' }],
  });
  const afterOne = await everythingStored(school);
  const nextDay = school.as('staff', '2027-01-12T03:00:00Z');
  await nextDay.run('approveProof', corrected);
  await expectRefusal(nextDay.run('approveProof', { ...corrected, shares: [] }), 'proof-reviewed');
  expect(await everythingStored(school)).toEqual(afterOne);
});

test('an excess must be confirmed, and the kwitansi prints it as its own line', async () => {
  const school = await testSchool();
  await issue(school);
  const proof = { ...(await sendSlip(school, 'parent', [JANUARY], 550_000)), transfer_date: '2027-01-09' };
  await expectRefusal(school.as('staff').run('approveProof', proof), 'excess-payment');
  const { payment, bills } = await school.as('staff').run('approveProof', { ...proof, excess: 50_000 });

  expect(bills).toMatchObject([{ status: 'paid', paid_amount: 500_000 }]);
  const printed = await pdfText(await school.as('parent').download(payment.receipts[0]?.pdf_url ?? ''));
  for (const part of [
    'MA NURUL ILMI',
    'KWITANSI Nomor RCP/2027/00001',
    'Tanggal bayar : 9 Januari 2027',
    'Transfer dari BRI',
    'SPP Januari 2027 Rp500.000 Rp500.000 Rp0',
    'Kelebihan pembayaran Rp50.000',
    'Jumlah Rp550.000',
    'Lima ratus lima puluh ribu rupiah',
    'LUNAS',
    'Tasikmalaya, 11 Januari 2027 Petugas Siti Rahmawati',
  ])
    expect(printed).toContain(part);
});

test("staff put an excess on a bill that the payer forgot to tick, but only on the family's own", async () => {
  const school = await testSchool();
  const stranger = studentId(2, 2);
  await issue(school, { student_ids: [AISYAH, MARYAM, KHADIJAH, stranger] });
  await sendSlip(school, 'parent', [sppOf(KHADIJAH)], 500_000);
  const proof = await sendSlip(school, 'parent', [JANUARY], 1_000_000);
  const approveWith = (student: string) =>
    school.as('staff').run('approveProof', { ...proof, added_bill_ids: [sppOf(student)] });

  await expectRefusal(approveWith(stranger), 'not-authorized');
  await expectRefusal(approveWith(KHADIJAH), 'bill-pending');
  const outcome = await approveWith(MARYAM);
  expect(outcome).toMatchObject({ payment: { excess: 0 }, bills: [{ status: 'paid' }, { status: 'paid' }] });
  expect(await approveWith(MARYAM)).toEqual(outcome);
});

test('a void leaves later payments standing, and a clerk with the old figures is stopped', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  await issue(school);
  const first = await payCash(school, [JANUARY], 100_000, { remaining: 400_000 });
  await expectRefusal(payCash(school, [JANUARY], 100_000, { remaining: 400_000 }), 'amounts-changed');
  await expectRefusal(payCash(school, [JANUARY], 400_000, { id: first.id }), 'payment-already-sent');
  await payCash(school, [JANUARY], 150_000, { remaining: 250_000 });
  const proof = await sendSlip(school, 'parent', [JANUARY], 250_000);
  await expectRefusal(staff.run('voidPayment', { id: proof.id, reason: 'Keliru' }), 'payment-not-approved');

  await staff.run('voidPayment', { id: first.id, reason: 'Salah siswa' });
  expect(await storedBill(school)).toMatchObject({ status: 'pending', paid_amount: 150_000 });
  expect((await storedPayment(school, proof.id)).allocations).toMatchObject([{ owed: 350_000, amount: 250_000 }]);
  await expectRefusal(staff.run('approveProof', proof), 'short-payment');
});

test('an approval at 2026-12-31T17:30Z is RCP/2027/00001, and a change of class leaves it as it was', async () => {
  const school = await testSchool({ clock: '2026-12-31T16:59:00Z' });
  await issue(school, { months: 2 });
  await payCash(school, [FEBRUARY], 500_000);
  const proof = await sendSlip(school, 'parent', [JANUARY], 500_000);
  school.setClock('2026-12-31T17:30:00Z');
  const { payment } = await school.as('staff').run('approveProof', proof);
  const print = async () => pdfText(await school.as('parent').download(payment.receipts[0]?.pdf_url ?? ''));

  expect((await storedReceipts(school)).map(({ number }) => number)).toEqual(['RCP/2026/00001', 'RCP/2027/00001']);
  const original = await print();
  expect(original).toMatch(/RCP\/2027\/00001.*Kelas : X-1.*1 Januari 2027/);
  await school.db.ref('students', AISYAH).update({ class_id: classId(2), class_name: 'XI-1' });
  expect(await print()).toBe(original);
});

test("a proof is refused for a PDF, a renamed text file, an oversized image, a future date or a sister's bill", async () => {
  const school = await testSchool();
  await issue(school, { student_ids: [AISYAH, MARYAM] });
  const parent = school.as('parent');
  const files = [
    ['photo-is-pdf', Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n')],
    ['photo-type', Buffer.from('Sudah transfer, Bu.')],
    ['file-too-large', Buffer.concat([slipPicture(), Buffer.alloc(5 * MEGABYTE)])],
  ] as const;
  for (const [reason, bytes] of files)
    await expect(parent.upload('payment_proofs', 'slip', bytes)).rejects.toMatchObject({
      reason,
      facts: { megabytes: 5 },
    });

  const image_url = `payment_proofs/slip/${parent.uid}/refused.png`;
  const proof = { id: 'slip', bill_ids: [JANUARY], image_url, amount: 500_000, sender_bank: 'BRI' };
  await expectRefusal(parent.run('submitProof', { ...proof, transfer_date: '2027-01-11' }), 'file-not-uploaded');
  await expectRefusal(parent.run('submitProof', { ...proof, transfer_date: '2027-01-12' }), 'future-date');
  await expectRefusal(sendSlip(school, 'student', [JANUARY, sppOf(MARYAM)], 1_000_000), 'not-authorized');
  expect(await storedBill(school)).toMatchObject({ status: 'unpaid', revision: 1 });
});

test('a resent proof with a changed field is refused instead of reported as saved', async () => {
  const school = await testSchool();
  const parent = school.as('parent');
  await issue(school);
  const image_url = await parent.upload('payment_proofs', 'slip', slipPicture());
  const proof = {
    id: 'slip',
    bill_ids: [JANUARY],
    image_url,
    amount: 500_000,
    sender_bank: 'BRI',
    transfer_date: '2027-01-11',
  };
  await parent.run('submitProof', proof);

  for (const change of [{ amount: 400_000 }, { sender_bank: 'BSI' }, { transfer_date: '2027-01-10' }])
    await expectRefusal(parent.run('submitProof', { ...proof, ...change }), 'payment-already-sent');
});
