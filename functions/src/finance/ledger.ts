import {
  billAfter,
  billRefusal,
  debtOf,
  isBillPayable,
  Problem,
  type Bill,
  type BillChange,
  type Debt,
  type PaymentProof,
  type StaffAct,
  type Student,
} from '@rehal/domain';
import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CommandContext } from '../core/context';
import { readMany, type Database, type Writer } from '../core/database';

export const actOf = ({ caller, now }: CommandContext): StaffAct => ({ by: caller.id, by_name: caller.name, at: now });

export const billIdsOf = (payment: PaymentProof): string[] => payment.allocations.map((line) => line.bill_id);

export const shareOf = (payment: PaymentProof, bill: Bill): number =>
  payment.allocations.find((line) => line.bill_id === bill.id)?.amount ?? 0;

export async function needBills(db: Database, ids: string[], tx: Transaction): Promise<Bill[]> {
  const refs = ids.map((id) => db.ref('bills', id));
  const bills = await readMany(refs, tx);
  if (bills.length < ids.length) throw new Problem('not-found');
  return bills;
}

/** Read outside any transaction: the books copy from students and never change them. */
export const studentsOfBills = (db: Database, bills: Bill[]): Promise<Student[]> =>
  readMany(uniq(bills.map((bill) => bill.student_id)).map((id) => db.ref('students', id)));

/** With each student's name and class as they are today. */
export const debtsOf = (bills: Bill[], students: Student[]): Debt[] =>
  bills.map((bill) => {
    const student = students.find(({ id }) => id === bill.student_id);
    if (!student) throw new Problem('not-found');
    return { ...debtOf(bill), student_name: student.name, class_name: student.class_name };
  });

export function changeBill({ db, caller, now }: CommandContext, writer: Writer, bill: Bill, change: BillChange): Bill {
  const changed = billAfter(bill, { ...change, at: now, by_name: caller.name });
  writer.set(db.ref('bills', bill.id), changed);
  return changed;
}

export function checkPayable(bills: Bill[]): void {
  for (const bill of bills) if (!isBillPayable(bill)) throw billRefusal(bill);
}

export function checkPaidByToday({ today }: CommandContext, transferDate: string): void {
  if (transferDate > today) throw new Problem('future-date', {}, 'transfer_date');
}
