import { billRefusal, isBillCancellable, isBillEditable, Problem, rupiahText } from '@rehal/domain';
import { pick } from 'es-toolkit';
import { audit } from '../core/audit';
import { list, need } from '../core/database';
import { advanceRun } from '../core/runs';
import type { Handler } from '../core/topic';
import { familyOf, notify } from '../notifications/notify';
import { changeBill, needBills } from './ledger';
import { editNotice } from './notices';

const BILLS_PER_TRANSACTION = 200;

/** Also brings back a waived or cancelled bill, which no issue run does. */
export const editBill: Handler<'editBill'> = ({ id, revision, amount, due }, context) =>
  context.db.transaction(async (tx) => {
    const bill = await need(context.db.ref('bills', id), tx);
    if (bill.amount === amount && bill.due === due && bill.status !== 'cancelled') return bill;
    if (!isBillEditable(bill)) throw billRefusal(bill);
    if (bill.revision !== revision) throw new Problem('stale', { revision: bill.revision });
    if (amount < bill.paid_amount)
      throw new Problem('amount-below-paid', { paid: rupiahText(bill.paid_amount) }, 'amount');

    const student = await need(context.db.ref('students', bill.student_id));
    const edited = changeBill(context, tx, bill, { kind: 'edited', amount, due });
    notify(context, tx, familyOf(student), editNotice(edited));
    audit(context, tx, { type: 'bills', id }, { from: pick(bill, ['amount', 'due', 'status']), to: { amount, due } });
    return edited;
  });

export const cancelBill: Handler<'cancelBill'> = ({ id, reason }, context) =>
  context.db.transaction(async (tx) => {
    const bill = await need(context.db.ref('bills', id), tx);
    if (bill.status === 'cancelled') return bill;
    if (!isBillCancellable(bill)) throw billRefusal(bill);
    audit(context, tx, { type: 'bills', id }, { amount: bill.amount, reason });
    return changeBill(context, tx, bill, { kind: 'cancelled', reason });
  });

export const withdrawBills: Handler<'withdrawBills'> = ({ id, issue_id, reason }, context) => {
  const { db } = context;
  return advanceRun(context, {
    id,
    label: `Pembatalan tagihan: ${reason}`,
    items: async () => (await list(db.all('bills').where('issue_id', '==', issue_id))).map((bill) => bill.id),
    keyOf: (billId) => billId,
    chunkSize: BILLS_PER_TRANSACTION,
    work: (ids) =>
      db.transaction(async (tx) => {
        const bills = (await needBills(db, ids, tx)).filter(isBillCancellable);
        for (const bill of bills) changeBill(context, tx, bill, { kind: 'withdrawn', reason });
        if (bills.length > 0) audit(context, tx, { type: 'bills', id: issue_id }, { bills: bills.length, reason });
      }),
  });
};
