import {
  billAfter,
  debtOf,
  owedOn,
  schoolInstant,
  splitPayment,
  sumRupiah,
  termOn,
  type Bill,
  type Day,
  type IssuedDocument,
  type Month,
  type PaymentProof,
  type Student,
} from '@rehal/domain';
import { openContext } from '@rehal/functions/core/context';
import { blankBill, blankPayment } from '@rehal/functions/finance/newRecords';
import { fileReceipts, receiptCounterOn } from '@rehal/functions/finance/receipts';
import { chunk, sortBy } from 'es-toolkit';
import { CAST } from './cast';
import type { School } from './connect';
import { writeRecords } from './people';
import type { SchoolPlan } from './plan';

export const MONTHLY_FEE = { fee: 'SPP', amount: 300_000 };

const TREASURER = CAST.otherStaff;
const morningOf = (day: Day) => schoolInstant(day, '09:00', 'WIB').toISOString();

export interface PayingHabit {
  concession: number | null;
  /** How many of the latest months are left unpaid. */
  behind: number;
  monthsAtOnce: number;
  dayOfMonth: number;
}

/** Months of the monthly fee, paid at the office. It is built by the server's own rules and stored in bulk. */
export async function writePastBooks(
  school: School,
  { settings, students }: SchoolPlan,
  months: Month[],
  habitOf: (student: Student, index: number) => PayingHabit,
): Promise<void> {
  const bills = new Map<string, Bill>();
  const issued = { at: schoolInstant(`${months[0]}-01`, '07:30', 'WIB').toISOString(), by_name: TREASURER.name };

  const visits = students.flatMap((student, index) => {
    const { concession, behind, monthsAtOnce, dayOfMonth } = habitOf(student, index);
    const amount = concession ?? MONTHLY_FEE.amount;
    const own = months.map((period) => {
      const terms = { issue_id: `spp-${period}`, fee: MONTHLY_FEE.fee, period, due: `${period}-10`, concession };
      const blank = blankBill(student, termOn(settings, terms.due), terms);
      return billAfter(blank, { ...issued, ...(amount > 0 ? { kind: 'issued', amount } : { kind: 'waived' }) });
    });
    for (const bill of own) bills.set(bill.id, bill);
    const toPay = own.slice(0, own.length - behind).filter((bill) => bill.open);
    return chunk(toPay, monthsAtOnce).map((some) => ({ student, some, day: `${some[0]?.period}-0${dayOfMonth}` }));
  });

  const context = await openContext(school.server.parts);
  const counts: Record<string, number> = {};
  const documents: IssuedDocument[] = [];
  const collector = { set: (_ref: unknown, document: unknown) => documents.push(document as IssuedDocument) };
  const pastVisits = sortBy(visits, ['day']).filter(({ day }) => day < context.today);

  const payments = pastVisits.map(({ student, some, day }, index): PaymentProof => {
    const act = { at: morningOf(day), by_name: TREASURER.name };
    const then = { ...context, school: { ...settings, ...termOn(settings, day) }, today: day, now: act.at };
    const method = index % 3 ? 'cash' : 'transfer';
    const paid = { id: `office-${index + 1}`, amount: sumRupiah(some, owedOn), transfer_date: day, method } as const;
    const payment: PaymentProof = {
      ...blankPayment(paid, splitPayment(some.map(debtOf), paid.amount), { caller: TREASURER, now: act.at }),
      review: 'approved',
      reviewed: { ...act, by: TREASURER.id },
    };
    const counter = receiptCounterOn(day);
    const nextNumber = () => (counts[counter] = (counts[counter] ?? 0) + 1);
    const receipts = fileReceipts(then, collector, payment, [student], nextNumber);
    for (const { id, number, pdf_url } of receipts) {
      const event = { ...act, kind: 'paid', payment_id: paid.id, method, receipt: { id, number, pdf_url } } as const;
      for (const bill of some) bills.set(bill.id, billAfter(bill, { ...event, amount: bill.amount }));
    }
    return { ...payment, receipts };
  });

  const counters = Object.entries(counts).map(([id, value]) => ({ id, value }));
  await Promise.all([
    writeRecords(school, 'bills', [...bills.values()]),
    writeRecords(school, 'payment_proofs', payments),
    writeRecords(school, 'documents', documents),
    writeRecords(school, 'counters', counters),
  ]);
}
