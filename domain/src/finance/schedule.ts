import { monthOf, monthSpan, plusMonths, type Day, type Month } from '../core/days';
import { monthText, type Language } from '../core/wording';

export const MOST_BILLED_MONTHS = 12;

export interface BillingSchedule {
  first_month: Month;
  months: number;
  /** Of the first month's bill. */
  due: Day;
}

/** Each later bill falls due on the same date a month on, or on that month's last day. */
export const billingPeriods = ({ first_month, months, due }: BillingSchedule): { period: Month; due: Day }[] =>
  Array.from({ length: months }, (_, index) => {
    const dueMonth = plusMonths(monthOf(due), index);
    const sameDate = `${dueMonth}${due.slice(7)}`;
    const [, lastDay] = monthSpan(dueMonth);
    return { period: plusMonths(first_month, index), due: sameDate < lastDay ? sameDate : lastDay };
  });

export const lastBilledMonth = ({ first_month, months }: BillingSchedule): Month => plusMonths(first_month, months - 1);

/** `Januari 2027`, or `Januari 2027 – Juni 2027`. */
export const billedMonthsText = (schedule: BillingSchedule, language: Language = 'id'): string =>
  [...new Set([schedule.first_month, lastBilledMonth(schedule)])]
    .map((month) => monthText(month, language))
    .join(' – ');

/** The tenth, or the month's end once the tenth has passed, so that this month's bill does not start overdue. */
export const usualDueDay = (month: Month, today: Day): Day =>
  `${month}-10` >= today ? `${month}-10` : monthSpan(month)[1];
