import { expect, test } from 'vitest';
import { classId, studentId } from '../../dev/school/cast';
import { payCash, sendSlip } from '../../dev/school/financeActs';
import { pdfText, workbookOf } from '../support/files';
import { expectRefusal, testSchool } from '../support/school';
import { AISYAH, issue, KHADIJAH, MARYAM, sppOf } from './financeSupport';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

test("arrears are what is past due, under the student's class today", async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  // Due in December, today, and in February.
  await issue(school, {
    student_ids: [AISYAH, MARYAM, KHADIJAH],
    first_month: '2026-12',
    months: 3,
    due: '2026-12-11',
  });
  await payCash(school, [sppOf(AISYAH, '2026-12')], 200_000, { remaining: 300_000 });
  await sendSlip(school, 'parent', [sppOf(AISYAH, '2026-12')], 300_000);
  await staff.run('cancelBill', { id: sppOf(MARYAM, '2026-12'), reason: 'Beasiswa' });
  await school.db.ref('students', AISYAH).update({ class_id: classId(2), class_name: 'XI-1' });
  await school.db.ref('students', KHADIJAH).update({ active: false });

  expect(await staff.run('listArrears', {})).toMatchObject([
    { id: AISYAH, class_name: 'XI-1', total: 300_000, bills: [{ title: 'SPP Desember 2026', pending: true }] },
    { id: KHADIJAH, active: false, total: 500_000 },
  ]);
  const [byClass] = await workbookOf(await staff.run('exportArrears', {}));
  expect(byClass?.data.slice(-3)).toEqual([
    ['XI-1', 1, 300_000],
    ['Sudah keluar', 1, 500_000],
    ['Jumlah', 2, 800_000],
  ]);
});

test('payments in a range add up alike on screen and on every sheet, without the voided one', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  await issue(school, { months: 5 });
  const month = (number: number) => [sppOf(AISYAH, `2027-0${number}`)];
  await payCash(school, month(1), 500_000, { transfer_date: '2026-12-31' });
  await payCash(school, month(2), 520_000, { transfer_date: '2027-01-01', excess: 20_000 });
  await staff.run('voidPayment', { id: (await payCash(school, month(3), 500_000)).id, reason: 'Salah siswa' });
  await staff.run('approveProof', await sendSlip(school, 'parent', month(4), 500_000));
  await sendSlip(school, 'parent', month(5), 500_000);

  expect(await staff.run('sumPayments', JANUARY)).toEqual({ cash: 520_000, transfer: 500_000 });
  const sheets = await workbookOf(await staff.run('exportPayments', JANUARY));
  expect(sheets.map(({ data }) => data.at(-1)?.filter(Boolean))).toEqual(Array(3).fill(['Jumlah', 1_020_000]));
  expect(sheets[0]?.data.find((row) => row.includes('RCP/2027/00003'))).toEqual(
    expect.arrayContaining([0, 'DIBATALKAN oleh Siti Rahmawati: Salah siswa']),
  );
  await expectRefusal(staff.run('exportPayments', { ...JANUARY, from: '2025-01-01' }), 'report-range-too-long');
});

test('names stay intact, as text, in the PDF and the spreadsheets', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  const names = ["Muḥammad Ma'ruf", 'محمد', '=1+1'];
  await issue(school, { class_ids: [classId(1)], due: '2027-01-05' });

  for (const [index, name] of names.entries()) {
    const id = studentId(1, index + 1);
    await school.db.ref('students', id).update({ name });
    const { receipts } = await payCash(school, [sppOf(id)], 100_000, { remaining: 400_000 });
    expect((await pdfText(await staff.download(receipts[0]?.pdf_url ?? ''))).normalize('NFKC')).toContain(name);
  }
  for (const file of [await staff.run('exportArrears', {}), await staff.run('exportPayments', JANUARY)])
    expect((await workbookOf(file)).flatMap(({ data }) => data.flat())).toEqual(expect.arrayContaining(names));
});
