import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { classId, studentId } from '../../dev/school/cast';
import { payCash, sendSlip } from '../../dev/school/financeActs';
import { everythingStored, expectRefusal, testSchool } from '../support/school';
import { AISYAH, billing, inboxOf, issue, KHADIJAH, MARYAM, sppOf, storedBill } from './financeSupport';

const SISTERS = [AISYAH, MARYAM, KHADIJAH];

test('billing 29 active students and 1 who left, sent twice, makes 29 bills', async () => {
  const school = await testSchool({ classSizes: [30, 2, 2] });
  await school.db.ref('students', studentId(1, 30)).update({ active: false });
  const wholeClass = { id: 'january', class_ids: [classId(1)], student_ids: [AISYAH, studentId(1, 30)] };

  expect(await issue(school, wholeClass)).toEqual({ done: 29, total: 29, finished: true });
  await issue(school, wholeClass);
  await issue(school, { ...wholeClass, id: 'again', fee: ' s.p.p. ', amount: 1 });
  await issue(school, { ...wholeClass, id: 'with-month', fee: 'SPP  bulan januari 2027' });
  await expectRefusal(issue(school, { fee: 'SPP Februari' }), 'fee-names-month');

  const bills = await list(school.db.all('bills'));
  expect(bills.map((bill) => [bill.title, bill.amount])).toEqual(Array(29).fill(['SPP Januari 2027', 500_000]));
  expect(await inboxOf(school, 'parent')).toHaveLength(1);
  await expectRefusal(issue(school, { student_ids: [studentId(1, 30)] }), 'nobody-to-bill');
});

test('a waiver outlasts a second issue, and concessions are offered again the next month', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  const concessions = [
    { student_id: AISYAH, amount: 0 },
    { student_id: MARYAM, amount: '250.000' },
  ];
  await issue(school, { student_ids: SISTERS, months: 2, concessions });
  await issue(school, { student_ids: SISTERS, months: 2 });

  expect(await storedBill(school)).toMatchObject({ status: 'waived', amount: 0, open: false });
  expect(await storedBill(school, sppOf(MARYAM, '2027-02'))).toMatchObject({ amount: 250_000, due: '2027-02-20' });
  expect(await inboxOf(school, 'parent')).toMatchObject([{ body: 'SPP Januari 2027 – Februari 2027 sudah terbit.' }]);
  expect(await inboxOf(school, 'student')).toEqual([]);
  expect(
    await staff.run('previewBills', billing({ student_ids: SISTERS, first_month: '2027-02', months: 3 })),
  ).toMatchObject([
    { id: AISYAH, new_bills: 2, concession: 0 },
    { id: MARYAM, new_bills: 2, concession: 250_000 },
    { id: KHADIJAH, new_bills: 2, concession: null },
  ]);

  const restored = await staff.run('editBill', { id: sppOf(), revision: 1, amount: 100_000, due: '2027-01-20' });
  expect(restored).toMatchObject({ status: 'unpaid', open: true, concession: null });
  await expectRefusal(issue(school, { concessions: [{ student_id: AISYAH, amount: 500_001 }] }), 'concession-too-high');
});

test('a run that was cut resumes, and bills nobody twice', async () => {
  const school = await testSchool();
  const wholeClass = { id: 'january', class_ids: [classId(1)] };
  await issue(school, wholeClass);
  const whole = await list(school.db.all('bills'));
  const [run] = await list(school.db.all('runs'));
  await school.db.ref('runs', run?.id ?? '').update({ finished: false, cursor: AISYAH, done: 1 });
  await school.db.ref('bills', sppOf(studentId(1, 4))).delete();

  expect(await issue(school, wholeClass)).toEqual({ done: 4, total: 4, finished: true });
  expect(await list(school.db.all('bills'))).toEqual(whole);
});

test('a bill is frozen while its proof waits, and never falls below what was paid', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  const id = sppOf();
  const edit = async (amount: number, revision?: number) =>
    staff.run('editBill', { id, amount, due: '2027-01-20', revision: revision ?? (await storedBill(school)).revision });
  const cancel = () => staff.run('cancelBill', { id, reason: 'Beasiswa' });
  await issue(school);

  const proof = await sendSlip(school, 'parent', [id], 200_000);
  for (const change of [() => edit(400_000), cancel, () => payCash(school, [id], 500_000)])
    await expectRefusal(change(), 'bill-pending');

  await staff.run('approveProof', { ...proof, remaining: 300_000 });
  await expectRefusal(edit(400_000, 1), 'stale');
  await expectRefusal(edit(199_999), 'amount-below-paid');
  await expectRefusal(cancel(), 'bill-has-payments');
  expect(await edit(200_000)).toMatchObject({ status: 'paid', open: false });
  expect(await edit(250_000)).toMatchObject({ status: 'unpaid', open: true });

  await payCash(school, [id], 50_000);
  await expectRefusal(edit(300_000), 'bill-closed');
});

test('a mistaken run is withdrawn and issued anew, sparing what was paid or cancelled', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  await issue(school, { id: 'wrong', student_ids: SISTERS });
  await payCash(school, [sppOf(MARYAM)], 100_000, { remaining: 400_000 });
  await staff.run('cancelBill', { id: sppOf(KHADIJAH), reason: 'Beasiswa' });

  await staff.run('withdrawBills', { id: 'undo', issue_id: 'wrong', reason: 'Salah jumlah' });
  await expectRefusal(sendSlip(school, 'parent', [sppOf()], 500_000), 'bill-closed');
  await issue(school, { student_ids: SISTERS, amount: 300_000 });

  expect(await list(school.db.all('bills'))).toMatchObject([
    { amount: 300_000, status: 'unpaid', history: [{ kind: 'issued' }, { kind: 'withdrawn' }, { kind: 'issued' }] },
    { amount: 500_000, status: 'unpaid', paid_amount: 100_000 },
    { status: 'cancelled', open: false, reason: 'Beasiswa' },
  ]);
});

test('withdrawing a run also withdraws its waivers, so the corrected run can bill those students', async () => {
  const school = await testSchool();
  await issue(school, { id: 'wrong', concessions: [{ student_id: AISYAH, amount: 0 }] });

  await school.as('staff').run('withdrawBills', { id: 'undo', issue_id: 'wrong', reason: 'Salah siswa' });
  await issue(school);

  expect(await storedBill(school)).toMatchObject({ status: 'unpaid', amount: 500_000 });
});

test('a concession is still offered after a withdrawn run that omitted it', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  const february = { first_month: '2027-02', due: '2027-02-20' };
  await issue(school, { concessions: [{ student_id: AISYAH, amount: 250_000 }] });
  await issue(school, { ...february, id: 'wrong', amount: 50_000 });

  await staff.run('withdrawBills', { id: 'undo', issue_id: 'wrong', reason: 'Salah jumlah' });

  expect(await staff.run('previewBills', billing(february))).toMatchObject([{ new_bills: 1, concession: 250_000 }]);
});

test('a concession is still offered after one of its bills is lowered further', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  await issue(school, { concessions: [{ student_id: AISYAH, amount: 250_000 }] });

  await staff.run('editBill', { id: sppOf(), revision: 1, amount: 100_000, due: '2027-01-20' });

  expect(await staff.run('previewBills', billing({ first_month: '2027-02' }))).toMatchObject([{ concession: 250_000 }]);
});

test('three days before the due date a family is reminded once, of what it still has to pay', async () => {
  const school = await testSchool();
  const reminders = async (who: 'parent' | 'student' | 'otherParent') =>
    (await inboxOf(school, who)).filter((item) => item.id.startsWith('billsDue'));
  await issue(school, { student_ids: [...SISTERS, studentId(2, 2)] });
  await payCash(school, [sppOf()], 500_000);
  await payCash(school, [sppOf(MARYAM)], 200_000, { remaining: 300_000 });
  await sendSlip(school, 'otherParent', [sppOf(studentId(2, 2))], 500_000);

  school.setClock('2027-01-16T16:59:00Z');
  await school.server.daily();
  expect(await reminders('parent')).toEqual([]);

  school.setClock('2027-01-16T17:00:00Z');
  await school.server.daily();
  expect(await reminders('parent')).toMatchObject([
    {
      title: 'Tagihan jatuh tempo 20 Januari 2027',
      body: 'SPP Januari 2027 (Maryam Nur Hakim, Khadijah Zahra Hakim): Rp800.000.',
    },
  ]);
  expect([await reminders('student'), await reminders('otherParent')]).toEqual([[], []]);

  const afterOne = await everythingStored(school);
  school.setClock('2027-01-17T08:00:00Z');
  await school.server.daily();
  expect(await everythingStored(school)).toEqual(afterOne);
});

test("a preview of more than 30 students carries last month's concession over", async () => {
  const school = await testSchool({ classSizes: [40, 2, 2] });
  await issue(school, { student_ids: SISTERS, concessions: [{ student_id: AISYAH, amount: 100_000 }] });

  const rows = await school
    .as('staff')
    .run('previewBills', billing({ class_ids: [classId(1)], first_month: '2027-02' }));

  expect(rows).toHaveLength(40);
  expect(rows.filter((row) => row.concession !== null)).toMatchObject([{ id: AISYAH, concession: 100_000 }]);
});
