import { list } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { classId, parentId, studentId } from '../../dev/school/cast';
import { sendSlip } from '../../dev/school/financeActs';
import { testSchool } from '../support/school';
import { issue, sppOf, storedBill, storedPayment, storedReceipts } from './financeSupport';

const refusalsAmong = async (attempts: Promise<unknown>[]) =>
  (await Promise.allSettled(attempts)).flatMap((each): unknown[] => (each.status === 'rejected' ? [each.reason] : []));

test.each(['approves', 'rejects'])(
  'one clerk approves as another %s: one outcome, at most one number',
  async (rival) => {
    const school = await testSchool();
    await issue(school);
    const proof = await sendSlip(school, 'parent', [sppOf()], 500_000);
    const other = school.as('otherStaff');

    const refusals = await refusalsAmong([
      school.as('staff').run('approveProof', proof),
      rival === 'approves'
        ? other.run('approveProof', proof)
        : other.run('rejectProof', { id: proof.id, reason: 'Buram' }),
    ]);

    const { review, reviewed } = await storedPayment(school, proof.id);
    expect(refusals).toMatchObject([{ reason: 'proof-reviewed', facts: { name: reviewed?.by_name } }]);
    const numbers = (await storedReceipts(school)).map(({ number }) => number);
    expect([review, (await storedBill(school)).status, numbers]).toBeOneOf([
      ['approved', 'paid', ['RCP/2027/00001']],
      ['rejected', 'rejected', []],
    ]);
  },
);

test('50 approvals at once take 50 consecutive numbers', async () => {
  const school = await testSchool({ classSizes: [50, 2, 2] });
  await issue(school, { class_ids: [classId(1)] });
  const seats = range(1, 51);
  const proofs = await Promise.all(
    seats.map((seat) => sendSlip(school, parentId(1, seat), [sppOf(studentId(1, seat))], 500_000)),
  );

  await Promise.all(
    proofs.map((proof, index) => school.as(index % 2 ? 'staff' : 'otherStaff').run('approveProof', proof)),
  );

  expect((await storedReceipts(school)).map(({ number }) => number)).toEqual(
    seats.map((seat) => `RCP/2027/${String(seat).padStart(5, '0')}`),
  );
});

test('parent and student upload for one bill at once: one is pending, and the other is told who was first', async () => {
  const school = await testSchool();
  await issue(school);

  const refusals = await refusalsAmong(['parent', 'student'].map((who) => sendSlip(school, who, [sppOf()], 500_000)));

  const proofs = await list(school.db.all('payment_proofs'));
  expect(proofs).toMatchObject([{ review: 'pending', id: (await storedBill(school)).pending_proof_id }]);
  expect(refusals).toMatchObject([
    { reason: 'bill-pending', facts: { sender: proofs[0]?.uploader_name, title: 'SPP Januari 2027' } },
  ]);
});
