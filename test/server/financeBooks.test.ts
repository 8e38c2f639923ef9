import { debtOf, Problem, splitPayment, sumRupiah, type Debt, type Reason } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { payCash, sendSlip } from '../../dev/school/financeActs';
import { openSchool, type TestSchool } from '../support/school';
import { AISYAH, issue, KHADIJAH, MARYAM, storedReceipts } from './financeSupport';

const BILL_COUNT = 6;
const FAIR_REFUSALS: Reason[] = ['bill-pending', 'bill-closed', 'proof-reviewed', 'payment-not-approved'];

const anyStep = fc.record({
  act: fc.constantFrom('upload', 'upload', 'approve', 'approve', 'reject', 'cash', 'void'),
  ticks: fc.uniqueArray(fc.nat(BILL_COUNT - 1), { minLength: 1, maxLength: 2 }),
  amount: fc.integer({ min: 1, max: 14 }).map((count) => count * 50_000),
  pick: fc.nat(50),
  newestFirst: fc.boolean(),
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

async function booksOf(school: TestSchool) {
  const [bills, payments, receipts] = await Promise.all([
    list(school.db.all('bills')),
    list(school.db.all('payment_proofs').orderBy('created_at')),
    storedReceipts(school),
  ]);
  return { bills, payments, receipts };
}
type Books = Awaited<ReturnType<typeof booksOf>>;

function bookingFor(debts: Debt[], { amount, newestFirst }: Step) {
  const { remaining, excess } = splitPayment(debts, amount);
  const reversed = debts.map((debt, index) => ({ ...debt, due: String(debts.length - index) }));
  return { amount, remaining, excess, shares: newestFirst ? splitPayment(reversed, amount).allocations : [] };
}

async function take(school: TestSchool, { bills, payments }: Books, step: Step): Promise<unknown> {
  const staff = school.as('staff');
  const ticked = bills.filter((_, index) => step.ticks.includes(index));
  const ids = ticked.map(({ id }) => id);
  if (step.act === 'upload') return sendSlip(school, 'parent', ids, step.amount);
  if (step.act === 'cash') return payCash(school, ids, step.amount, bookingFor(ticked.map(debtOf), step));

  // With none in the right state, any payment is tried, and must be refused or left as it is.
  const fitting = payments.filter(({ review }) => review === (step.act === 'void' ? 'approved' : 'pending'));
  const payment = fitting[step.pick % fitting.length] ?? payments[step.pick % payments.length];
  if (!payment) return;
  const { id, transfer_date, allocations } = payment;
  if (step.act === 'approve') return staff.run('approveProof', { id, transfer_date, ...bookingFor(allocations, step) });
  return staff.run(step.act === 'void' ? 'voidPayment' : 'rejectProof', { id, reason: 'Keliru' });
}

function expectTrue({ bills, payments, receipts }: Books) {
  const standing = receipts.filter((receipt) => receipt.void_reason === null);
  const lines = standing.flatMap((receipt) => receipt.facts.lines);
  const claims = payments
    .filter(({ review }) => review === 'pending')
    .flatMap(({ id, allocations }) => allocations.map((line) => ({ ...line, id })));

  for (const { id, amount, paid_amount, status, open, pending_proof_id } of bills) {
    const owed = amount - paid_amount;
    expect(paid_amount).toBe(sumRupiah(lines, (line) => (line.bill_id === id ? line.amount : 0)));
    expect([status === 'paid', open, status === 'pending']).toEqual([
      owed === 0,
      owed !== 0,
      pending_proof_id !== null,
    ]);
    expect(claims.filter((line) => line.bill_id === id)).toMatchObject(
      pending_proof_id ? [{ id: pending_proof_id, owed }] : [],
    );
  }
  expect(sumRupiah(standing, (receipt) => receipt.facts.total)).toBe(
    sumRupiah(payments, (payment) => (payment.review === 'approved' ? payment.amount : 0)),
  );
  expect(receipts.map(({ number }) => Number(number.slice(-5)))).toEqual(receipts.map((_, index) => index + 1));
}

test("whatever happens, each bill's paid amount equals its standing receipt lines", async () => {
  const outcomes: string[] = [];
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 25, maxLength: 25 }), async (steps) => {
      const school = await openSchool({ classSizes: [2, 2, 2] });
      try {
        await issue(school, { student_ids: [AISYAH, MARYAM, KHADIJAH], months: 2, amount: 300_000 });
        let books = await booksOf(school);
        for (const [minute, step] of steps.entries()) {
          school.setClock(new Date(Date.UTC(2027, 0, 11, 1, minute)));
          await take(school, books, step).catch((error: unknown) => {
            if (!(error instanceof Problem && FAIR_REFUSALS.includes(error.reason))) throw error;
          });
          books = await booksOf(school);
          expectTrue(books);
        }
        outcomes.push(...books.payments.map(({ method, review }) => `${method} ${review}`));
      } finally {
        await school.close();
      }
    }),
    { numRuns: 4, unbiased: true, endOnFailure: true },
  );
  expect(outcomes).toEqual(
    expect.arrayContaining([
      'transfer approved',
      'transfer rejected',
      'transfer voided',
      'cash approved',
      'cash voided',
    ]),
  );
});
