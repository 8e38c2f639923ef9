import { listOf } from '@rehal/domain';

export const billsOfFee = listOf('bills', { where: { fee_key: '==', period: 'between' } });
export const billsOfFeeAndStudents = listOf('bills', { where: { student_id: 'in', fee_key: '==', period: 'between' } });
export const overdueBills = listOf('bills', { where: { open: '==', due: '<' } });
export const paymentsBetween = listOf('payment_proofs', {
  where: { review: 'in', transfer_date: 'between' },
  orderBy: { transfer_date: 'desc', created_at: 'desc' },
});
/** A sum needs its field in the index, which is why `amount` is in the sort. */
export const paymentsToSum = listOf('payment_proofs', {
  where: { review: '==', method: '==', transfer_date: 'between' },
  orderBy: { transfer_date: 'asc', amount: 'asc' },
});
