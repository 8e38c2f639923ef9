import type { Day, Instant, Month } from '../core/days';
import type { StudentStamp } from '../school/records';

export type BillStatus = 'unpaid' | 'pending' | 'paid' | 'rejected' | 'waived' | 'cancelled';

export const WAYS_TO_PAY = ['cash', 'transfer'] as const;
export type WayToPay = (typeof WAYS_TO_PAY)[number];

/** Enough of a receipt to name it and download it. */
export interface ReceiptLink {
  id: string;
  number: string;
  pdf_url: string;
}

export type BillChange =
  | { kind: 'issued'; amount: number }
  | { kind: 'waived' }
  | { kind: 'edited'; amount: number; due: Day }
  /** A withdrawn bill went with its whole issue run, and may be issued again. A cancelled one may not. */
  | { kind: 'cancelled' | 'withdrawn'; reason: string }
  | { kind: 'proof'; payment_id: string; amount: number }
  | { kind: 'rejected'; payment_id: string; reason: string }
  | { kind: 'paid'; payment_id: string; amount: number; method: WayToPay; receipt: ReceiptLink }
  /** Its proof was approved, but all of the money went to other bills. */
  | { kind: 'uncovered'; payment_id: string }
  | { kind: 'voided'; payment_id: string; amount: number; reason: string };

export type BillEvent = BillChange & { at: Instant; by_name: string };

/** Its id is `{student}_{fee key}_{period}`, so a student has one per fee and period. */
export interface Bill extends StudentStamp {
  id: string;
  student_name: string;
  class_name: string;
  fee_key: string;
  period: Month;
  /** `SPP Januari 2027` */
  title: string;
  amount: number;
  /** The amount that staff set for this student alone when issuing; 0 is a waiver. */
  concession: number | null;
  /** Always the sum of this bill's lines on receipts that stand. */
  paid_amount: number;
  due: Day;
  status: BillStatus;
  /** Something is still owed. */
  open: boolean;
  /** Why it is rejected or cancelled. */
  reason: string | null;
  pending_proof_id: string | null;
  issue_id: string;
  history: BillEvent[];
  revision: number;
}

/** A bill as a payment sees it. */
export interface Debt {
  bill_id: string;
  student_id: string;
  student_name: string;
  class_name: string;
  title: string;
  due: Day;
  /** What remained before this payment. */
  owed: number;
}

export interface Allocation extends Debt {
  amount: number;
}

/** A family's proof of transfer, or a payment that staff took at the office, which has no image. */
export interface PaymentProof {
  id: string;
  /** The oldest of the bills that the payer chose. */
  bill_id: string;
  /** Oldest due first. */
  allocations: Allocation[];
  method: WayToPay;
  image_url: string | null;
  image_sha256: string | null;
  /** An earlier proof with the very same image. */
  same_image_as: string | null;
  /** The allocations plus the excess. */
  amount: number;
  /** As the payer typed it, before any correction. */
  claimed_amount: number;
  excess: number;
  /** The day that the money was paid. */
  transfer_date: Day;
  sender_bank: string | null;
  uploaded_by: string;
  uploader_name: string;
  created_at: Instant;
  review: 'pending' | 'approved' | 'rejected' | 'voided';
  /** Why it was rejected or voided. */
  reason: string | null;
  reviewed: StaffAct | null;
  voided: StaffAct | null;
  receipts: (ReceiptLink & { student_id: string; student_name: string; total: number })[];
}

export interface StaffAct {
  by: string;
  by_name: string;
  at: Instant;
}

export interface ReceiptFacts {
  payment_id: string;
  nis: string | null;
  issued_on: Day;
  paid_on: Day;
  method: WayToPay;
  sender_bank: string | null;
  lines: { bill_id: string; title: string; owed: number; amount: number }[];
  excess: number;
  total: number;
  remaining: number;
  officer: string;
}

/** What an issue run would do for one student. */
export interface BillingPreviewRow {
  id: string;
  name: string;
  class_name: string;
  /** The chosen months that have no bill yet. */
  new_bills: number;
  /** Carried over from the student's latest bill for this fee. */
  concession: number | null;
}

export interface StudentArrears {
  id: string;
  name: string;
  nis: string | null;
  /** The student's class today, whichever class the bills were issued in. */
  class_name: string;
  active: boolean;
  total: number;
  bills: { title: string; due: Day; owed: number; pending: boolean }[];
}

export type PaymentTotals = Record<WayToPay, number>;

export interface FinanceCollections {
  bills: Bill;
  payment_proofs: PaymentProof;
}
