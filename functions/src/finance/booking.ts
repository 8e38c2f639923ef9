import {
  checkSplitConfirmed,
  Problem,
  reshareSplit,
  splitPayment,
  type Bill,
  type CheckedInput,
  type PaymentProof,
  type PaymentSplit,
} from '@rehal/domain';
import type { PaymentOutcome } from '@rehal/domain/finance/commands';
import { isEqual, Mutex, union, xor } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { audit } from '../core/audit';
import { allowIf, isFamilyOf } from '../core/caller';
import type { CommandContext } from '../core/context';
import { openCounter } from '../core/counters';
import { need, read } from '../core/database';
import type { Handler } from '../core/topic';
import {
  actOf,
  billIdsOf,
  changeBill,
  checkPaidByToday,
  checkPayable,
  debtsOf,
  needBills,
  shareOf,
  studentsOfBills,
} from './ledger';
import { blankPayment } from './newRecords';
import { notifyPaymentResult } from './notices';
import { alreadyReviewed } from './proofs';
import { fileReceipts, receiptCounterOn } from './receipts';

type Booking = Omit<CheckedInput<'approveProof'>, 'added_bill_ids'>;

const counterQueue = new Mutex();

/** Every booking needs the one receipt counter. Queueing for it is far quicker than colliding and retrying. */
async function inTurn<T>({ db }: CommandContext, work: (tx: Transaction) => Promise<T>): Promise<T> {
  await counterQueue.acquire();
  return db.transaction(work).finally(() => counterQueue.release());
}

/** The same clerk sending the same figures again, as after a lost reply. */
function isRepeat({ caller }: CommandContext, payment: PaymentProof, { amount, transfer_date, shares }: Booking) {
  const byBill = (lines: Booking['shares']) =>
    Object.fromEntries(lines.filter((line) => line.amount > 0).map((line) => [line.bill_id, line.amount]));
  const asked = shares.length > 0 ? shares : splitPayment(payment.allocations, amount).allocations;
  return (
    payment.review === 'approved' &&
    payment.reviewed?.by === caller.id &&
    payment.amount === amount &&
    payment.transfer_date === transfer_date &&
    isEqual(byBill(asked), byBill(payment.allocations))
  );
}

/** Puts money in the books: the payment, its bills, its receipts and the family's inbox, all or nothing. */
async function book(
  context: CommandContext,
  tx: Transaction,
  bills: Bill[],
  booking: Booking,
  paymentFor: (split: PaymentSplit) => PaymentProof,
): Promise<PaymentOutcome> {
  const { db, today } = context;
  const { id, amount, transfer_date } = booking;
  checkPaidByToday(context, transfer_date);
  const [students, nextNumber] = await Promise.all([
    studentsOfBills(db, bills),
    openCounter(db, tx, receiptCounterOn(today)),
  ]);
  const usualSplit = splitPayment(debtsOf(bills, students), amount);
  checkSplitConfirmed(usualSplit, booking);
  const split = reshareSplit(usualSplit, booking.shares);

  const { allocations, excess, remaining } = split;
  const approved: PaymentProof = {
    ...paymentFor(split),
    amount,
    transfer_date,
    allocations,
    excess,
    review: 'approved',
    reviewed: actOf(context),
  };
  const payment = { ...approved, receipts: fileReceipts(context, tx, approved, students, nextNumber) };
  const { method, claimed_amount, receipts } = payment;
  tx.set(db.ref('payment_proofs', id), payment);
  notifyPaymentResult(context, tx, payment, students);
  const numbers = receipts.map((receipt) => receipt.number);
  audit(context, tx, { type: 'payment_proofs', id }, { method, amount, claimed_amount, remaining, excess, numbers });

  function settle(bill: Bill): Bill {
    const share = shareOf(payment, bill);
    const filed = receipts.find((each) => each.student_id === bill.student_id);
    if (!filed || share === 0)
      return bill.pending_proof_id ? changeBill(context, tx, bill, { kind: 'uncovered', payment_id: id }) : bill;
    const receipt = { id: filed.id, number: filed.number, pdf_url: filed.pdf_url };
    return changeBill(context, tx, bill, { kind: 'paid', payment_id: id, amount: share, method, receipt });
  }
  return { payment, bills: bills.map(settle) };
}

/** The payer can read the proof, so it may name only the payer's own children. */
async function checkAddedBills({ db }: CommandContext, proof: PaymentProof, bills: Bill[]): Promise<void> {
  const added = bills.filter((bill) => bill.pending_proof_id !== proof.id);
  if (added.length === 0) return;
  const payer = await need(db.ref('users', proof.uploaded_by));
  allowIf(added.every((bill) => isFamilyOf(payer, bill.student_id)));
  checkPayable(added);
}

export const approveProof: Handler<'approveProof'> = (input, context) =>
  inTurn(context, async (tx) => {
    const proof = await need(context.db.ref('payment_proofs', input.id), tx);
    const bills = await needBills(context.db, union(billIdsOf(proof), input.added_bill_ids), tx);
    if (isRepeat(context, proof, input)) return { payment: proof, bills };
    if (proof.review !== 'pending') throw alreadyReviewed(proof);
    await checkAddedBills(context, proof, bills);
    return book(context, tx, bills, input, () => proof);
  });

export const takePayment: Handler<'takePayment'> = (input, context) =>
  inTurn(context, async (tx) => {
    const { db } = context;
    const [taken, bills] = await Promise.all([
      read(db.ref('payment_proofs', input.id), tx),
      needBills(db, input.bill_ids, tx),
    ]);
    if (taken) {
      const isSame = taken.method === input.method && xor(billIdsOf(taken), input.bill_ids).length === 0;
      if (!isSame || !isRepeat(context, taken, input)) throw new Problem('payment-already-sent');
      return { payment: taken, bills };
    }
    checkPayable(bills);
    return book(context, tx, bills, input, (split) => blankPayment(input, split, context));
  });
