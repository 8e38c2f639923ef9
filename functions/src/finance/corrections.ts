import {
  billRefusal,
  isBillCancellable,
  isBillEditable,
  monthOf,
  Problem,
  rupiahText,
  type Bill,
  type Day,
} from '@rehal/domain';
import { pick, uniqBy } from 'es-toolkit';
import { audit } from '../core/audit';
import type { CommandContext } from '../core/context';
import { list, need, type Writer } from '../core/database';
import { advanceRun } from '../core/runs';
import type { Handler } from '../core/topic';
import { familyOf, notify } from '../notifications/notify';
import { changeBill, needBills, studentsOfBills } from './ledger';
import { buildCancellationNotice, buildWithdrawalNotice, editNotice } from './notices';

const BILLS_PER_TRANSACTION = 150;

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

    const student = await need(context.db.ref('students', bill.student_id));
    const cancelled = changeBill(context, tx, bill, { kind: 'cancelled', reason });
    notify(context, tx, familyOf(student), buildCancellationNotice(cancelled));
    audit(context, tx, { type: 'bills', id }, { amount: bill.amount, reason });
    return cancelled;
  });

function writeWithdrawals(context: CommandContext, writer: Writer, bills: Bill[], reason: string): void {
  for (const bill of bills) changeBill(context, writer, bill, { kind: 'withdrawn', reason });
  const bill_ids = bills.map(({ id }) => id);
  if (bill_ids[0]) audit(context, writer, { type: 'bills', id: bill_ids[0] }, { bill_ids, reason });
}

export const withdrawBills: Handler<'withdrawBills'> = ({ id, issue_id, reason }, context) => {
  const { db } = context;
  const withdrawChunk = (billIds: string[]) =>
    db.transaction(async (tx) => {
      const bills = await needBills(db, billIds, tx);
      const unpaidBills = bills.filter(isBillCancellable);
      // A waiver left in place would exempt its student from the corrected run.
      const waivedBills = bills.filter((bill) => bill.status === 'waived');
      const families = (await studentsOfBills(db, unpaidBills)).flatMap(familyOf);
      const recipients = uniqBy(families, (recipient) => recipient.user_id);
      writeWithdrawals(context, tx, [...unpaidBills, ...waivedBills], reason);
      if (unpaidBills[0]) notify(context, tx, recipients, buildWithdrawalNotice(unpaidBills[0], reason));
    });
  return advanceRun(context, {
    id,
    label: `Pembatalan tagihan: ${reason}`,
    items: async () =>
      (await db.all('bills').where('issue_id', '==', issue_id).select().get()).docs.map((bill) => bill.id),
    keyOf: (billId) => billId,
    chunkSize: BILLS_PER_TRANSACTION,
    work: withdrawChunk,
  });
};

/** Bills issued ahead, for months after a student's last, would otherwise turn into arrears that nobody owes. */
export function withdrawBillsAfterLeaving(context: CommandContext, studentId: string, lastDay: Day): Promise<void> {
  const { db } = context;
  return db.transaction(async (tx) => {
    const open = await list(db.all('bills').where('student_id', '==', studentId).where('open', '==', true), tx);
    const laterBills = open.filter((bill) => bill.period > monthOf(lastDay) && isBillCancellable(bill));
    writeWithdrawals(context, tx, laterBills, 'Siswa sudah keluar');
  });
}
