import type { Day } from '../core/days';
import { Problem } from '../core/problem';
import type { Bill, BillEvent, BillStatus, Debt, ReceiptLink } from './records';

export const owedOn = (bill: Bill): number => (bill.open ? bill.amount - bill.paid_amount : 0);

/** A bill is in arrears from the day after it falls due. */
export const isBillOverdue = (bill: Bill, today: Day): boolean => bill.open && bill.due < today;

export const isBillPayable = (bill: Bill): boolean => bill.open && bill.pending_proof_id === null;

/** A bill that was closed by lowering its amount can be raised again; one closed by money cannot. */
export const isBillEditable = (bill: Bill): boolean =>
  bill.status === 'paid' ? bill.history.at(-1)?.kind === 'edited' : bill.status !== 'pending';

export const isBillCancellable = (bill: Bill): boolean => isBillPayable(bill) && bill.paid_amount === 0;

export const isBillWithdrawn = (bill: Bill): boolean => bill.history.at(-1)?.kind === 'withdrawn';

/** Why a bill cannot be paid or changed just now. */
export function billRefusal({ title, student_name, status, open, history }: Bill): Problem {
  const facts = { title, student: student_name };
  if (status !== 'pending') return new Problem(open ? 'bill-has-payments' : 'bill-closed', facts);
  const sender = history.filter((event) => event.kind === 'proof').at(-1)?.by_name ?? '';
  return new Problem('bill-pending', { ...facts, sender });
}

function getEventEffect(bill: Bill, event: BillEvent): Partial<Bill> {
  switch (event.kind) {
    case 'issued':
      return { amount: event.amount };
    case 'waived':
      return { amount: 0, status: 'waived' };
    case 'edited':
      // Raising the amount ends a concession. Lowering it applies to this bill only.
      return { amount: event.amount, due: event.due, concession: event.amount > bill.amount ? null : bill.concession };
    case 'cancelled':
    case 'withdrawn':
      return { status: 'cancelled', reason: event.reason };
    case 'proof':
      return { pending_proof_id: event.payment_id };
    case 'rejected':
      return { pending_proof_id: null, status: 'rejected', reason: event.reason };
    case 'paid':
      return { pending_proof_id: null, paid_amount: bill.paid_amount + event.amount };
    case 'uncovered':
      return { pending_proof_id: null };
    case 'voided':
      return { paid_amount: bill.paid_amount - event.amount };
  }
}

/** The only way that a bill changes, so its status, its amounts and its history always agree. */
export function billAfter(bill: Bill, event: BillEvent): Bill {
  const effect = getEventEffect(bill, event);
  const next = { ...bill, reason: null, ...effect };
  const byAmounts: BillStatus = next.paid_amount < next.amount ? 'unpaid' : 'paid';
  const status = effect.status ?? (next.pending_proof_id ? 'pending' : byAmounts);
  return {
    ...next,
    status,
    open: status !== 'cancelled' && byAmounts === 'unpaid',
    history: [...bill.history, event],
    revision: bill.revision + 1,
  };
}

export function debtOf(bill: Bill): Debt {
  const { id, student_id, student_name, class_name, title, due } = bill;
  return { bill_id: id, student_id, student_name, class_name, title, due, owed: owedOn(bill) };
}

export function receiptsOfBill({ history }: Bill): (ReceiptLink & { amount: number; isVoid: boolean })[] {
  const voided = history.flatMap((event) => (event.kind === 'voided' ? [event.payment_id] : []));
  return history.flatMap((event) =>
    event.kind === 'paid'
      ? [{ ...event.receipt, amount: event.amount, isVoid: voided.includes(event.payment_id) }]
      : [],
  );
}
