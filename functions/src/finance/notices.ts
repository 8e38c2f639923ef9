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
import { getFeeName } from './newRecords';

const MAX_LISTED_TITLES = 3;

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

function formatBills(lines: Debt[]): string {
  const titles = uniq(lines.map((line) => line.title));
  const more = titles.length > MAX_LISTED_TITLES ? ` +${titles.length - MAX_LISTED_TITLES}` : '';
  return `${titles.slice(0, MAX_LISTED_TITLES).join(', ')}${more} (${uniq(lines.map((line) => line.student_name)).join(', ')})`;
}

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

export const buildCancellationNotice = ({ id, title, student_name, reason }: Bill): Notice => ({
  key: `bill_${id}`,
  target: { type: 'bill', id },
  words: {
    id: { title: 'Tagihan dibatalkan', body: `${title} (${student_name}) tidak perlu dibayar. Alasan: ${reason}` },
    en: { title: 'Bill cancelled', body: `${title} (${student_name}) no longer needs paying. Reason: ${reason}` },
  },
});

/** Has the key of `issueNotice`, so it replaces the "new bill" item of the withdrawn run. */
export const buildWithdrawalNotice = (bill: Bill, reason: string): Notice => ({
  key: `bills_${bill.issue_id}`,
  target: { type: 'bills', id: bill.issue_id },
  words: {
    id: { title: 'Tagihan dibatalkan', body: `Penerbitan ${getFeeName(bill)} dibatalkan. Alasan: ${reason}` },
    en: { title: 'Bill cancelled', body: `An issue of ${getFeeName(bill)} was withdrawn. Reason: ${reason}` },
  },
});

export function dueNotice(due: string, lines: Debt[]): Notice {
  const body = `${formatBills(lines)}: ${rupiahText(sumRupiah(lines, (line) => line.owed))}.`;
  return {
    key: `billsDue_${due}`,
    target: { type: 'bill', id: lines[0]?.bill_id ?? '' },
    words: {
      id: { title: `Tagihan jatuh tempo ${dayText(due)}`, body },
      en: { title: `Bill due on ${dayText(due, 'en')}`, body },
    },
  };
}

function buildApprovalWords({ excess, receipts }: PaymentProof, lines: Allocation[]): Notice['words'] {
  const paidLines = lines.filter((line) => line.amount > 0);
  const remaining = sumRupiah(lines, (line) => line.owed - line.amount);
  const remainingText = rupiahText(remaining);
  if (paidLines.length === 0)
    return {
      id: { title: 'Transfer dipakai untuk tagihan lain', body: `${formatBills(lines)} masih ${remainingText}.` },
      en: { title: 'Transfer went to other bills', body: `${remainingText} is still owed on ${formatBills(lines)}.` },
    };

  const includesExcess = excess > 0 && paidLines.some((line) => line.student_id === receipts[0]?.student_id);
  const paidText = rupiahText(sumRupiah(paidLines, (line) => line.amount));
  const bills = formatBills(paidLines);
  const settled = includesExcess
    ? { id: `Lunas, dengan kelebihan ${rupiahText(excess)}`, en: `Paid in full, with ${rupiahText(excess)} extra` }
    : { id: 'Lunas', en: 'Paid in full' };
  const balance = remaining > 0 ? { id: `Sisa ${remainingText}`, en: `${remainingText} remains` } : settled;
  return {
    id: { title: 'Pembayaran diterima', body: `${paidText} untuk ${bills}. ${balance.id}.` },
    en: { title: 'Payment received', body: `${paidText} for ${bills}. ${balance.en}.` },
  };
}

function buildResultWords(payment: PaymentProof, lines: Allocation[]): Notice['words'] {
  const { review, reason } = payment;
  const bills = formatBills(lines);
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
  return buildApprovalWords(payment, lines);
}

/** Reviewing a proof changes the status of all its bills. An office payment or a void changes only those with a share. */
function getChangedLines({ allocations, image_url, review }: PaymentProof): Allocation[] {
  const isProofReview = image_url !== null && review !== 'voided';
  return isProofReview ? allocations : allocations.filter((line) => line.amount > 0);
}

export function notifyPaymentResult(
  context: ServerContext,
  writer: Writer,
  payment: PaymentProof,
  students: Student[],
): void {
  for (const { to, lines } of linesByRecipient(students, getChangedLines(payment))) {
    const targetLine = lines.find((line) => line.amount > 0) ?? lines[0];
    if (!targetLine) continue;
    notify(context, writer, [{ ...to, student_id: targetLine.student_id }], {
      key: `payment_${payment.id}`,
      target: { type: 'bill', id: targetLine.bill_id },
      words: buildResultWords(payment, lines),
    });
  }
}
