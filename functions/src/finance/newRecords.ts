import { createHash } from 'node:crypto';
import {
  monthText,
  termOf,
  type Account,
  type Bill,
  type Day,
  type Instant,
  type Month,
  type PaymentProof,
  type PaymentSplit,
  type Student,
  type Term,
} from '@rehal/domain';

export const shortDigest = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 12);

/** `SPP`, `spp` and `S.P.P.` are one fee. It is hashed, since a name in any script must fit in an id. */
export const feeKeyOf = (fee: string): string =>
  shortDigest(
    fee
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\s\p{P}\p{M}\p{Cf}`]/gu, ''),
  );

export const billIdOf = (studentId: string, fee: string, period: Month): string =>
  `${studentId}_${feeKeyOf(fee)}_${period}`;

interface BillTerms {
  issue_id: string;
  fee: string;
  period: Month;
  due: Day;
  concession: number | null;
}

/** A bill before its first event, which gives it its amount. */
export const blankBill = (student: Student, term: Term, { fee, ...terms }: BillTerms): Bill => ({
  ...terms,
  ...termOf(term),
  id: billIdOf(student.id, fee, terms.period),
  student_id: student.id,
  student_name: student.name,
  class_id: student.class_id,
  class_name: student.class_name,
  fee_key: feeKeyOf(fee),
  title: `${fee} ${monthText(terms.period)}`,
  amount: 0,
  paid_amount: 0,
  status: 'unpaid',
  open: false,
  reason: null,
  pending_proof_id: null,
  history: [],
  revision: 0,
});

export const getFeeName = ({ title, period }: Bill): string => title.replace(` ${monthText(period)}`, '');

export const blankPayment = (
  { id, amount, transfer_date, method }: Pick<PaymentProof, 'id' | 'amount' | 'transfer_date' | 'method'>,
  { allocations, excess }: PaymentSplit,
  { caller, now }: { caller: Pick<Account, 'id' | 'name'>; now: Instant },
): PaymentProof => ({
  id,
  bill_id: allocations[0]?.bill_id ?? '',
  allocations,
  method,
  image_url: null,
  image_sha256: null,
  same_image_as: null,
  amount,
  claimed_amount: amount,
  excess,
  transfer_date,
  sender_bank: null,
  uploaded_by: caller.id,
  uploader_name: caller.name,
  created_at: now,
  review: 'pending',
  reason: null,
  reviewed: null,
  voided: null,
  receipts: [],
});
