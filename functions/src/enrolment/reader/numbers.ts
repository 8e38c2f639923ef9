import { loginKey } from '@rehal/domain';
import { codeText, isBlank, type Cell } from './cells';
import { ListFault } from './faults';

// Excel keeps 15 digits of a number and turns the rest into zeros.
const FIRST_ROUNDED = 1e15;
const NISN_DIGITS = 10;

/** An identifier's text, unless Excel has destroyed it. */
function intactText(cell: Cell): string | null {
  if (isBlank(cell)) return null;
  const value = codeText(cell);
  if (cell instanceof Date) throw new ListFault('became-date', { value });
  if ((typeof cell === 'number' && cell >= FIRST_ROUNDED) || /^\d(?:[.,]\d+ ?e\+?|\d* ?e\+)\d+$/i.test(value))
    throw new ListFault('destroyed-number', { value });
  return value.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Kept as written, since `00123` is not `123`. */
export function readNis(cell: Cell): string | null {
  const value = intactText(cell);
  if (value !== null && !/^(?=.*\d)[a-z\d][a-z\d ./-]{0,29}$/i.test(value)) throw new ListFault('bad-nis', { value });
  return value;
}

export function readNisn(cell: Cell): string | null {
  const value = intactText(cell);
  if (value === null) return null;
  const digits = value.replace(/[ -]|[.,](?=\d{3})/g, '');
  if (!/^\d+$/.test(digits) || digits.length > NISN_DIGITS) throw new ListFault('bad-nisn', { value });
  return digits.padStart(NISN_DIGITS, '0');
}

/** A `NIS / NISN` cell as those two. The NISN is told by its ten digits, or else by its position. */
export function splitNumbers(cell: Cell, nisnFirst: boolean): [nis: string, nisn: string] {
  const text = intactText(cell) ?? '';
  const parts = text.split(text.includes('/') ? '/' : ' ').map((part) => part.trim());
  const headed = nisnFirst ? 0 : parts.length - 1;
  const position =
    [headed, parts.length - 1 - headed].find((at) => /^\d{10}$/.test(parts[at] ?? '')) ??
    (parts.length > 1 ? headed : -1);
  return [parts.filter((_, at) => at !== position).join('/'), parts[position] ?? ''];
}

/** Splits at words and list markers such as `1.` or `(2)`, so that a digit in a note never extends a number. */
function splitPhoneNumbers(text: string): string[] {
  const segments = text.replace(/,(?=\d{3}\b)/g, '').split(/[^\d .+()-]+|\(\d\)|(?:^| )\d[.)] /);
  return segments
    .flatMap((segment) => [segment, ...segment.split(/[ -](?=08|\+?62)/)])
    .map((candidate) => loginKey(candidate.replace(/\D/g, '').replace(/^0+(?=62)/, '')).replace(/^8/, '08'));
}

/** The first mobile number in a cell, as `08…`. A landline gives null, since it does not identify one person. */
export function readMobile(cell: Cell): string | null {
  const value = intactText(cell);
  if (value === null) return null;
  const numbers = splitPhoneNumbers(value);
  const isForeign = /^\+(?!62)\d[\d -]{8,17}$/.test(value);
  const hasTypo = /[a-z]\d+[a-z]|\d[a-z]+\d|\d[ol]$/i.test(value);
  const mobile = isForeign ? loginKey(value) : numbers.find((number) => /^08\d{8,11}$/.test(number));
  if (mobile && !hasTypo) return mobile;
  if (numbers.some((number) => /^(?:0|62)[2-79]\d{6,10}$/.test(number))) return null;
  throw new ListFault('bad-phone', { value });
}
