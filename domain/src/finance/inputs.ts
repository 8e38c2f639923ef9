import { z } from 'zod';
import { daysApart } from '../core/days';
import * as field from '../core/fields';
import { monthText, rupiahText } from '../core/wording';
import { readRupiah } from './rupiah';
import { feeWithoutMonth, MOST_BILLED_MONTHS } from './schedule';
import { MOST_BILLS_PER_PAYMENT } from './split';

const LARGEST_AMOUNT = 1_000_000_000;
const MOST_BILLED_STUDENTS = 2000;
const LONGEST_REPORT_DAYS = 366;

const rupiahOrZero = z
  .union([z.number(), z.string().max(40)])
  .transform((value, context) => {
    const typed = String(value).trim();
    const isFraction = typeof value === 'number' && !Number.isInteger(value);
    const amount = typed === '' ? 'required' : isFraction ? 'amount-fraction' : readRupiah(typed);
    if (typeof amount === 'number') return amount;
    context.addIssue({ code: 'custom', message: amount });
    return z.NEVER;
  })
  .pipe(
    z
      .number()
      .refine(
        (amount) => amount <= LARGEST_AMOUNT,
        field.because('amount-too-large', undefined, { max: rupiahText(LARGEST_AMOUNT) }),
      ),
  );

export const rupiahInput = rupiahOrZero.pipe(z.number().refine((amount) => amount > 0, field.because('amount-zero')));

export const billIdsInput = z
  .array(field.id)
  .min(1, 'no-bill-chosen')
  .max(MOST_BILLS_PER_PAYMENT)
  .transform((ids) => [...new Set(ids)]);

export const reasonInput = z.object({ reason: field.text(300) });
/** A record to reject, void or cancel, and why. */
export const reasonedInput = reasonInput.extend({ id: field.id });

/** What staff enter to put money in the books, whether it came by transfer or over the counter. */
export const bookingInput = z.object({
  amount: rupiahInput,
  transfer_date: field.day,
  /** Empty for oldest due first. */
  shares: z
    .array(z.object({ bill_id: field.id, amount: rupiahOrZero }))
    .max(MOST_BILLS_PER_PAYMENT)
    .default([]),
  /** The remainder that staff accept as an instalment, and the excess that they confirm. */
  remaining: z.int().min(0).default(0),
  excess: z.int().min(0).default(0),
});

export const billingInput = z
  .object({
    id: field.id.max(64),
    fee: field.text(60).transform((name) => name.replace(/\s+/g, ' ')),
    amount: rupiahInput,
    first_month: field.month,
    months: field.wholeNumber(1, MOST_BILLED_MONTHS),
    due: field.day,
    class_ids: z.array(field.id).max(100),
    student_ids: z.array(field.id).max(MOST_BILLED_STUDENTS),
    /** A lower amount for one student; 0 waives the bill. */
    concessions: z
      .array(z.object({ student_id: field.id, amount: rupiahOrZero }))
      .max(MOST_BILLED_STUDENTS)
      .default([]),
  })
  .refine(
    (input) => input.class_ids.length + input.student_ids.length > 0,
    field.because('nobody-to-bill', 'class_ids'),
  )
  .transform((input, context) => {
    const fee = feeWithoutMonth(input.fee, input.first_month);
    if (fee !== null) return { ...input, fee };
    const params = { month: monthText(input.first_month) };
    context.addIssue({ code: 'custom', message: 'fee-names-month', path: ['fee'], params });
    return z.NEVER;
  });

export const concessionInput = (usual: number) =>
  z.object({
    amount: rupiahOrZero.pipe(
      z
        .number()
        .refine(
          (amount) => amount <= usual,
          field.because('concession-too-high', undefined, { max: rupiahText(usual) }),
        ),
    ),
  });

export const reportRangeInput = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, field.because('end-before-start', 'to'))
  .refine(
    ({ from, to }) => !(daysApart(from, to) >= LONGEST_REPORT_DAYS),
    field.because('report-range-too-long', 'to'),
  );
