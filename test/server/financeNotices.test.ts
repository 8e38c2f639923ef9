import { expect, test } from 'vitest';
import type { CastName } from '../../dev/school/cast';
import { payCash, sendSlip } from '../../dev/school/financeActs';
import { testSchool, type TestSchool } from '../support/school';
import { AISYAH, inboxOf, issue, MARYAM, sppOf } from './financeSupport';

const BOTH_BILL_IDS = [sppOf(AISYAH), sppOf(MARYAM)];
const ALL_TO_MARYAM = { remaining: 500_000, shares: [{ bill_id: sppOf(MARYAM), amount: 500_000 }] };

const listBillNotices = async (school: TestSchool, user: CastName) =>
  (await inboxOf(school, user)).filter((item) => item.target_type === 'bill');

test('an approval notice names and opens only bills that received money', async () => {
  const school = await testSchool();
  await issue(school, { student_ids: [AISYAH, MARYAM] });
  const proof = await sendSlip(school, 'parent', BOTH_BILL_IDS, 500_000);

  await school.as('staff').run('approveProof', { ...proof, ...ALL_TO_MARYAM });

  expect(await listBillNotices(school, 'parent')).toMatchObject([
    { body: 'Rp500.000 untuk SPP Januari 2027 (Maryam Nur Hakim). Sisa Rp500.000.', target_id: sppOf(MARYAM) },
  ]);
  expect(await listBillNotices(school, 'student')).toMatchObject([
    { title: 'Transfer dipakai untuk tagihan lain', body: 'SPP Januari 2027 (Aisyah Putri Hakim) masih Rp500.000.' },
  ]);
});

test('an office payment does not notify a student whose bill it left unchanged', async () => {
  const school = await testSchool();
  await issue(school, { student_ids: [AISYAH, MARYAM] });

  await payCash(school, BOTH_BILL_IDS, 500_000, ALL_TO_MARYAM);

  expect(await listBillNotices(school, 'parent')).toHaveLength(1);
  expect(await listBillNotices(school, 'student')).toEqual([]);
});

test('an approval notice states the excess', async () => {
  const school = await testSchool();
  await issue(school);

  await payCash(school, [sppOf()], 550_000, { excess: 50_000 });

  expect(await listBillNotices(school, 'parent')).toMatchObject([
    { body: 'Rp500.000 untuk SPP Januari 2027 (Aisyah Putri Hakim). Lunas, dengan kelebihan Rp50.000.' },
  ]);
});

test('cancelling a bill notifies its family', async () => {
  const school = await testSchool();
  await issue(school);

  await school.as('staff').run('cancelBill', { id: sppOf(), reason: 'Beasiswa' });

  expect(await listBillNotices(school, 'parent')).toMatchObject([
    { body: 'SPP Januari 2027 (Aisyah Putri Hakim) tidak perlu dibayar. Alasan: Beasiswa' },
  ]);
});

test('withdrawing a run replaces its "new bill" notice', async () => {
  const school = await testSchool();
  await issue(school, { id: 'wrong', student_ids: [AISYAH, MARYAM], months: 2 });

  await school.as('staff').run('withdrawBills', { id: 'undo', issue_id: 'wrong', reason: 'Salah jumlah' });

  expect(await inboxOf(school, 'parent')).toMatchObject([{ body: 'Penerbitan SPP dibatalkan. Alasan: Salah jumlah' }]);
});
