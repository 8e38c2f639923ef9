import { CAST } from '../../dev/school/cast';
import { payCash, sendSlip } from '../../dev/school/financeActs';
import { boardPicture } from '../../dev/school/pictures';
import * as queries from '../../src/services/finance/queries';
import { AISYAH, billing, issue, MARYAM, sppOf, storedPayment } from '../server/financeSupport';
import type { TestSchool } from '../support/school';
import { FAMILY, queryRow, STAFF, type AccessTable } from './table';

const READERS = [...STAFF, ...FAMILY];
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const IN_FULL = { bill_ids: [sppOf()], amount: 500_000, transfer_date: '2027-01-11' };
const reason = 'Keliru';
const uploaded_by = CAST.parent.id;

const onceBilled =
  <T>(then: (school: TestSchool, actor: string) => T | Promise<T>) =>
  async (school: TestSchool, actor = 'parent') => {
    await issue(school, { id: 'january' });
    return then(school, actor);
  };
const waitingProof = onceBilled((school) => sendSlip(school, 'parent', [sppOf()], 500_000));

export const finance: AccessTable = {
  collections: {
    bills: { arrange: onceBilled(() => sppOf()), allowed: READERS },
    payment_proofs: { arrange: async (school) => (await waitingProof(school)).id, allowed: ['staff', 'parent'] },
  },
  queries: [
    queryRow(queries.openBillsOf, { student_id: AISYAH, open: true }, READERS),
    queryRow(queries.closedBillsOf, { student_id: AISYAH, open: false }, READERS),
    queryRow(queries.nextBillsOf, { student_id: AISYAH, status: ['unpaid', 'rejected'] }, READERS),
    queryRow(queries.billsToTick, { student_id: [AISYAH], open: true }, READERS),
    queryRow(queries.billsToTick, { student_id: [AISYAH, MARYAM], open: true }, ['staff', 'parent']),
    queryRow(queries.proofQueue, { review: 'pending' }, STAFF),
    queryRow(
      queries.paymentsInRange,
      { review: ['approved', 'voided'], transfer_date: [JANUARY.from, JANUARY.to] },
      STAFF,
    ),
    queryRow(queries.latestProofBy, { uploaded_by }, ['staff', 'parent']),
    queryRow(queries.proofIfOwn, { uploaded_by, id: 'any' }, ['staff', 'parent']),
  ],
  commands: {
    previewBills: { arrange: () => billing(), allowed: STAFF },
    issueBills: { arrange: () => billing({ concessions: [{ student_id: AISYAH, amount: 100_000 }] }), allowed: STAFF },
    editBill: {
      arrange: onceBilled(() => ({ id: sppOf(), revision: 1, amount: 400_000, due: '2027-01-25' })),
      allowed: STAFF,
    },
    cancelBill: { arrange: onceBilled(() => ({ id: sppOf(), reason })), allowed: STAFF },
    withdrawBills: { arrange: onceBilled(() => ({ id: 'undo', issue_id: 'january', reason })), allowed: STAFF },
    submitProof: {
      arrange: onceBilled(async (school, actor) => ({
        ...IN_FULL,
        id: 'slip',
        sender_bank: 'BRI',
        image_url: await school.as(actor).upload('payment_proofs', 'slip', boardPicture(0, 40, 30)),
      })),
      allowed: FAMILY,
    },
    approveProof: { arrange: waitingProof, allowed: STAFF },
    rejectProof: { arrange: async (school) => ({ id: (await waitingProof(school)).id, reason }), allowed: STAFF },
    takePayment: { arrange: onceBilled(() => ({ ...IN_FULL, id: 'cash', method: 'cash' as const })), allowed: STAFF },
    voidPayment: {
      arrange: onceBilled(async (school) => ({ id: (await payCash(school, [sppOf()], 500_000)).id, reason })),
      allowed: STAFF,
    },
    listArrears: { arrange: () => ({}), allowed: STAFF },
    exportArrears: { arrange: () => ({}), allowed: STAFF },
    sumPayments: { arrange: () => JANUARY, allowed: STAFF },
    exportPayments: { arrange: () => JANUARY, allowed: STAFF },
  },
  media: {
    payment_proofs: {
      arrange: async (school) => (await storedPayment(school, (await waitingProof(school)).id)).image_url ?? '',
      uploaders: ['parent'],
      readers: ['staff', 'parent'],
    },
  },
};
