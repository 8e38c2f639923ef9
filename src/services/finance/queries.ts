import { listOf } from '@rehal/domain';

const byStudent = { student_id: '==', open: '==' } as const;

export const openBillsOf = listOf('bills', { where: byStudent, orderBy: { due: 'asc' }, limit: 15 });
export const closedBillsOf = listOf('bills', { where: byStudent, orderBy: { due: 'desc' }, limit: 15 });
/** For Home: the bill to pay first, and whether another is behind it. */
export const nextBillsOf = listOf('bills', {
  where: { student_id: '==', status: 'in' },
  orderBy: { due: 'asc' },
  limit: 2,
});
export const billsToTick = listOf('bills', {
  where: { student_id: 'in', open: '==' },
  orderBy: { due: 'asc' },
  limit: 100,
});

export const proofQueue = listOf('payment_proofs', {
  where: { review: '==' },
  orderBy: { created_at: 'asc' },
  limit: 15,
});
export const paymentsInRange = listOf('payment_proofs', {
  where: { review: 'in', transfer_date: 'between' },
  orderBy: { transfer_date: 'desc', created_at: 'desc' },
  limit: 20,
});
export const latestProofBy = listOf('payment_proofs', {
  where: { uploaded_by: '==' },
  orderBy: { created_at: 'desc' },
  limit: 1,
});
/** A query, since reading another family member's proof by its id is refused. */
export const proofIfOwn = listOf('payment_proofs', { where: { uploaded_by: '==', id: '==' } });
