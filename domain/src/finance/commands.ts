import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import type { GeneratedFile } from '../core/media';
import type { RunProgress } from '../core/records';
import { billIdsInput, billingInput, bookingInput, reasonedInput, reportRangeInput, rupiahInput } from './inputs';
import {
  WAYS_TO_PAY,
  type Bill,
  type BillingPreviewRow,
  type PaymentProof,
  type PaymentTotals,
  type StudentArrears,
} from './records';
import { MOST_BILLS_PER_PAYMENT } from './split';

/** A payment and its bills as they now stand, so that the next screen need not read them. */
export interface PaymentOutcome {
  payment: PaymentProof;
  bills: Bill[];
}

export const financeCommands = {
  previewBills: command(['staff'], billingInput).returns<BillingPreviewRow[]>(),
  issueBills: command(['staff'], billingInput).returns<RunProgress>(),
  editBill: command(
    ['staff'],
    z.object({ id: field.id, revision: field.revision, amount: rupiahInput, due: field.day }),
  ).returns<Bill>(),
  cancelBill: command(['staff'], reasonedInput).returns<Bill>(),
  /** Takes back a mistaken issue run: each of its bills that no money or proof has touched. */
  withdrawBills: command(['staff'], reasonedInput.extend({ issue_id: field.id })).returns<RunProgress>(),

  submitProof: command(
    ['parent', 'student'],
    z.object({
      id: field.id.max(64),
      bill_ids: billIdsInput,
      image_url: z.string().nullable().pipe(field.mediaPath),
      amount: rupiahInput,
      transfer_date: field.day,
      sender_bank: field.text(60),
    }),
  ).returns<PaymentOutcome>(),
  approveProof: command(
    ['staff'],
    bookingInput.extend({
      id: field.id,
      /** Bills of the same family that the transfer covers but the payer did not tick. */
      added_bill_ids: z.array(field.id).max(MOST_BILLS_PER_PAYMENT).default([]),
    }),
  ).returns<PaymentOutcome>(),
  rejectProof: command(['staff'], reasonedInput).returns<PaymentOutcome>(),
  /** Cash at the office, or a transfer that staff found on the bank statement. */
  takePayment: command(
    ['staff'],
    bookingInput.extend({ id: field.id.max(64), bill_ids: billIdsInput, method: z.enum(WAYS_TO_PAY) }),
  ).returns<PaymentOutcome>(),
  voidPayment: command(['staff'], reasonedInput).returns<PaymentOutcome>(),

  listArrears: command(['staff'], z.object({})).returns<StudentArrears[]>(),
  exportArrears: command(['staff'], z.object({})).returns<GeneratedFile>(),
  sumPayments: command(['staff'], reportRangeInput).returns<PaymentTotals>(),
  exportPayments: command(['staff'], reportRangeInput).returns<GeneratedFile>(),
};
