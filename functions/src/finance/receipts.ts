import { sumRupiah, type PaymentProof, type ReceiptFacts, type Student } from '@rehal/domain';
import type { ServerContext } from '../core/context';
import type { Writer } from '../core/database';
import { fileDocument } from '../documents/issue';

/** Numbers restart with each year on the school's calendar. */
export const receiptCounterOn = (day: string): string => `receipts_${day.slice(0, 4)}`;

/** One receipt for each child who got some of the money. An excess goes on the first. */
export function fileReceipts(
  context: ServerContext,
  writer: Writer,
  payment: PaymentProof,
  students: Student[],
  nextNumber: () => number,
): PaymentProof['receipts'] {
  const paidLines = payment.allocations.filter((line) => line.amount > 0);
  const paidFor = students.filter(({ id }) => paidLines.some((line) => line.student_id === id));
  return paidFor.map((student, index) => {
    const lines = paidLines
      .filter((line) => line.student_id === student.id)
      .map(({ bill_id, title, owed, amount }) => ({ bill_id, title, owed, amount }));
    const excess = index === 0 ? payment.excess : 0;
    const total = sumRupiah(lines, (line) => line.amount) + excess;
    const { id, number, pdf_url } = fileDocument<ReceiptFacts>(context, writer, student, {
      id: `${payment.id}_${student.id}`,
      layout: 'receipt',
      title: `Kwitansi ${lines[0]?.title}${lines.length > 1 ? ` +${lines.length - 1}` : ''}`,
      number: `RCP/${context.today.slice(0, 4)}/${String(nextNumber()).padStart(5, '0')}`,
      facts: {
        payment_id: payment.id,
        nis: student.nis,
        issued_on: context.today,
        paid_on: payment.transfer_date,
        method: payment.method,
        sender_bank: payment.sender_bank,
        lines,
        excess,
        total,
        remaining: sumRupiah(lines, (line) => line.owed - line.amount),
        officer: payment.reviewed?.by_name ?? '',
      },
    });
    return { id, number, pdf_url, student_id: student.id, student_name: student.name, total };
  });
}
