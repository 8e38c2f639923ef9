import { isDay, plusDays, type Day } from '@rehal/domain';
import { ListFault } from './faults';

/** How a list writes `03/04/2010`. */
export type DateOrder = 'day-first' | 'month-first' | 'mixed';

const MONTHS = 'jan [fp]eb ma?r apr me?i|may jun jul ag|aug sep o[kc]t no[vp] de[sc]'
  .split(' ')
  .map((start) => new RegExp(`^(?:${start})`, 'i'));
const NUMERIC = /^(\d{1,2})\W+(\d{1,2})\W+(?:\d\d|\d{4})\b/;
const WEEKDAY = /\b(?:senin|selasa|rabu|kamis|jum'?at|sabtu|ahad|^minggu|[a-z]+day),/i;
const EXCEL_DAY_ZERO = '1899-12-30';
// Midnight in WIT, WITA and WIB, as a database exports it in UTC.
const LOCAL_MIDNIGHT_IN_UTC = /^(\d{4}-\d\d-\d\d)T1[567]:00:00(?:\.0+)?Z$/;
// The upper bound rejects a parent's birth date and the placeholder 1970-01-01.
const [MIN_AGE, MAX_AGE] = [5, 30];

export const monthNamed = (word: string): number => MONTHS.findIndex((month) => month.test(word)) + 1;

/** Dates are day-first unless the list itself shows otherwise. Null when it shows nothing either way. */
export function dateOrderOf(dates: string[]): DateOrder | null {
  let [dayFirst, monthFirst] = [0, 0];
  for (const date of dates) {
    const [, first = 0, second = 0] = NUMERIC.exec(date)?.map(Number) ?? [];
    if (first > 12 && second <= 12) dayFirst++;
    if (second > 12 && second <= 31 && first <= 12) monthFirst++;
  }
  if (monthFirst === 0) return dayFirst > 0 ? 'day-first' : null;
  if (dayFirst === 0) return monthFirst > 1 ? 'month-first' : 'mixed';
  // A rare odd one among day-first dates is a slip of the hand.
  return monthFirst === 1 || monthFirst * 10 <= dayFirst ? 'day-first' : 'mixed';
}

/** `Garut, 17 Agustus 2010` as its place and its date. Either may be missing. */
export function splitBirth(text: string): { place: string; date: string } {
  const [, before = '', rest = ''] = /^(\D*)(.*)$/.exec(text.replace(WEEKDAY, '')) ?? [];
  const month = /^\d+\W+\d{4}$/.test(rest) ? (/[a-z]+\W*$/i.exec(before)?.[0] ?? '') : '';
  return { place: before.slice(0, before.length - month.length).replace(/[\s,./;-]+$/, ''), date: month + rest };
}

function partsOf(text: string, order: DateOrder): [year: string, month: string, day: string] | null {
  const joined = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d?)(\d\d)(\d{4})$/.exec(text);
  const words = joined?.slice(1) ?? text.replace(/[T ]\d\d?[:.]\d\d\b(?!\.\d{4}).*$/, '').match(/\d+|[a-z]+/gi) ?? [];
  const [first = '', second = '', third = ''] = words;
  if (words.length !== 3) return null;
  if (/^\d{4}$/.test(first)) return [first, second, third];
  if (/\D/.test(first)) return [third, first, second];
  if (/\D/.test(second) || order === 'day-first' || Number(first) > 12) return [third, second, first];
  if (order === 'mixed' && Number(second) <= 12 && Number(first) !== Number(second))
    throw new ListFault('ambiguous-date', { value: text });
  return [third, first, second];
}

function toIsoDate(text: string, order: DateOrder, thisYear: number): string {
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return plusDays(EXCEL_DAY_ZERO, parseInt(text, 10));
  const utcDate = LOCAL_MIDNIGHT_IN_UTC.exec(text)?.[1];
  if (utcDate && isDay(utcDate)) return plusDays(utcDate, 1);
  const [year = '', month = '', day = ''] = partsOf(text.replace(WEEKDAY, ''), order) ?? [];
  const century = year.length !== 2 ? '' : 2000 + Number(year) <= thisYear ? '20' : '19';
  return [century + year, String(monthNamed(month) || month).padStart(2, '0'), day.padStart(2, '0')].join('-');
}

export function readBirthDate(text: string, order: DateOrder, today: Day): Day {
  const thisYear = Number(today.slice(0, 4));
  const day = toIsoDate(text, order, thisYear);
  if (!isDay(day)) throw new ListFault('bad-date', { value: text });
  const age = thisYear - Number(day.slice(0, 4));
  if (age < MIN_AGE || age > MAX_AGE) throw new ListFault('unlikely-date', { value: text });
  return day;
}
