import { owedOn, Problem, splitPayment, type Bill, type PaymentProof } from '@rehal/domain';
import { compact, uniq } from 'es-toolkit';
import { audit } from '../core/audit';
import { need, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import { actOf, billIdsOf, changeBill, needBills, shareOf, studentsOfBills } from './ledger';
import { notifyPaymentResult } from './notices';

/** A waiting proof shows what each of its bills owes, and a void raises that. */
function withFreshDebts(proof: PaymentProof, reopened: Bill[]): PaymentProof {
  const debts = proof.allocations.map((line) => {
    const bill = reopened.find(({ id }) => id === line.bill_id);
    return bill ? { ...line, owed: owedOn(bill) } : line;
  });
  const { allocations, excess } = splitPayment(debts, proof.amount);
  return { ...proof, allocations, excess };
}

/** Takes back this payment's own shares, so payments made since then stand. */
export const voidPayment: Handler<'voidPayment'> = ({ id, reason }, context) => {
  const { db } = context;
  const refOf = (paymentId: string) => db.ref('payment_proofs', paymentId);
  return db.transaction(async (tx) => {
    const booked = await need(refOf(id), tx);
    const before = await needBills(db, billIdsOf(booked), tx);
    if (booked.review === 'voided') return { payment: booked, bills: before };
    if (booked.review !== 'approved') throw new Problem('payment-not-approved');
    const [students, waiting] = await Promise.all([
      studentsOfBills(db, before),
      readMany(uniq(compact(before.map((bill) => bill.pending_proof_id))).map(refOf), tx),
    ]);

    const payment: PaymentProof = { ...booked, review: 'voided', reason, voided: actOf(context) };
    const bills = before.map((bill) => {
      const amount = shareOf(payment, bill);
      return amount > 0 ? changeBill(context, tx, bill, { kind: 'voided', payment_id: id, amount, reason }) : bill;
    });
    tx.set(refOf(id), payment);
    for (const proof of waiting) tx.set(refOf(proof.id), withFreshDebts(proof, bills));
    for (const receipt of payment.receipts) tx.update(db.ref('documents', receipt.id), { void_reason: reason });
    notifyPaymentResult(context, tx, payment, students);
    const numbers = payment.receipts.map((receipt) => receipt.number);
    audit(context, tx, { type: 'payment_proofs', id }, { amount: payment.amount, numbers, reason });
    return { payment, bills };
  });
};
