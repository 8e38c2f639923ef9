import { monthOf, monthSpan, plusMonths, type Day, type Month } from '../core/days';
import { APP_LANGUAGES, monthText, type Language } from '../core/wording';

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

/** People type `SPP Januari` for January's `SPP`, and it must not become a second fee. Null if it names another month. */
export function feeWithoutMonth(fee: string, period: Month): string | null {
  // After a number, as in `Lomba 17 Agustus`, a month is part of the name.
  const [, name, word, year = period.slice(0, 4)] = /^(.*?\D) (?:bulan )?([a-z]+)(?: (20\d\d))?$/i.exec(fee) ?? [];
  const spelled = `${word} ${year}`.toLowerCase();
  const named = Array.from({ length: 12 }, (_, index) => plusMonths(`${year}-01`, index)).find((month) =>
    APP_LANGUAGES.some((language) => monthText(month, language).toLowerCase() === spelled),
  );
  if (!name || !named) return fee;
  return named === period ? name : null;
}

/** The tenth, or the month's end once the tenth has passed, so that this month's bill does not start overdue. */
export const usualDueDay = (month: Month, today: Day): Day =>
  `${month}-10` >= today ? `${month}-10` : monthSpan(month)[1];
