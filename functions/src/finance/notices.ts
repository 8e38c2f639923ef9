import {
  billedMonthsText,
  dayText,
  rupiahText,
  sumRupiah,
  type Allocation,
  type Bill,
  type CheckedInput,
  type Debt,
  type PaymentProof,
  type Student,
} from '@rehal/domain';
import { groupBy, uniq } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import type { Writer } from '../core/database';
import { familyOf, notify, type Notice, type Recipient } from '../notifications/notify';

const TITLES_NAMED = 3;

/** Each person once, with only the lines of their own children. */
export function linesByRecipient<Line extends Debt>(students: Student[], lines: Line[]) {
  const linesOf = groupBy(lines, (line) => line.student_id);
  const found = new Map<string, { to: Recipient; lines: Line[] }>();
  for (const student of students) {
    for (const to of familyOf(student)) {
      const entry = found.get(to.user_id) ?? { to, lines: [] };
      entry.lines.push(...(linesOf[student.id] ?? []));
      found.set(to.user_id, entry);
    }
  }
  return [...found.values()];
}

function named(lines: Debt[]): string {
  const titles = uniq(lines.map((line) => line.title));
  const more = titles.length > TITLES_NAMED ? ` +${titles.length - TITLES_NAMED}` : '';
  return `${titles.slice(0, TITLES_NAMED).join(', ')}${more} (${uniq(lines.map((line) => line.student_name)).join(', ')})`;
}

const firstBillOf = ([line]: Debt[]) => ({ type: 'bill', id: line?.bill_id ?? '' });

/** It names no child or amount, since a parent of several gets one item for the whole run. */
export const issueNotice = (input: CheckedInput<'issueBills'>): Notice => ({
  key: `bills_${input.id}`,
  target: { type: 'bills', id: input.id },
  words: {
    id: { title: 'Tagihan baru', body: `${input.fee} ${billedMonthsText(input)} sudah terbit.` },
    en: { title: 'New bill', body: `${input.fee} for ${billedMonthsText(input, 'en')} has been issued.` },
  },
});

export const editNotice = ({ id, title, student_name, amount, due }: Bill): Notice => ({
  key: `bill_${id}`,
  target: { type: 'bill', id },
  words: {
    id: {
      title: 'Tagihan diubah',
      body: `${title} (${student_name}) kini ${rupiahText(amount)}, jatuh tempo ${dayText(due)}.`,
    },
    en: {
      title: 'Bill changed',
      body: `${title} (${student_name}) is now ${rupiahText(amount)}, due ${dayText(due, 'en')}.`,
    },
  },
});

export function dueNotice(due: string, lines: Debt[]): Notice {
  const body = `${named(lines)}: ${rupiahText(sumRupiah(lines, (line) => line.owed))}.`;
  return {
    key: `billsDue_${due}`,
    target: firstBillOf(lines),
    words: {
      id: { title: `Tagihan jatuh tempo ${dayText(due)}`, body },
      en: { title: `Bill due on ${dayText(due, 'en')}`, body },
    },
  };
}

function resultWords({ review, reason }: PaymentProof, lines: Allocation[]): Notice['words'] {
  const bills = named(lines);
  if (review === 'rejected')
    return {
      id: { title: 'Bukti transfer ditolak', body: `Kirim bukti baru untuk ${bills}. Alasan: ${reason}` },
      en: { title: 'Proof of transfer rejected', body: `Send a new proof for ${bills}. Reason: ${reason}` },
    };
  if (review === 'voided')
    return {
      id: { title: 'Kwitansi dibatalkan', body: `${bills} kembali belum lunas. Alasan: ${reason}` },
      en: { title: 'Receipt voided', body: `${bills} is open again. Reason: ${reason}` },
    };
  const paid = rupiahText(sumRupiah(lines, (line) => line.amount));
  const left = sumRupiah(lines, (line) => line.owed - line.amount);
  return {
    id: {
      title: 'Pembayaran diterima',
      body: `${paid} untuk ${bills}. ${left ? `Sisa ${rupiahText(left)}` : 'Lunas'}.`,
    },
    en: {
      title: 'Payment received',
      body: `${paid} for ${bills}. ${left ? `${rupiahText(left)} remains` : 'Paid in full'}.`,
    },
  };
}

export function tellResult(context: ServerContext, writer: Writer, payment: PaymentProof, students: Student[]): void {
  const touched = payment.allocations.filter((line) => payment.review !== 'voided' || line.amount > 0);
  const concerned = students.filter(({ id }) => touched.some((line) => line.student_id === id));
  for (const { to, lines } of linesByRecipient(concerned, touched))
    notify(context, writer, [to], {
      key: `payment_${payment.id}`,
      target: firstBillOf(lines),
      words: resultWords(payment, lines),
    });
}
