import { STUDENT_LIST_LIMITS } from '@rehal/domain';
import { ListFault } from './faults';

export type Cell = string | number | boolean | Date | null | undefined;

export interface Grid {
  name: string;
  rows: Cell[][];
  /** For a cell that is merged into one above it, that cell's value. Both indexes count from 0. */
  mergedValue?: (row: number, column: number) => Cell;
}

// Some exports store midnight a few seconds early.
const ROUNDING_MS = 60_000;
const ROOM_FOR_HEADINGS = 2000;
const PLACEHOLDER =
  /^(?:[\s'_.?0-]*|#?n\/?a|nan|null|none|kosong|belum|menyusul|(?:dalam )?proses|(?:tidak|tdk|belum|blm) (?:ada|punya|diisi|tahu)(?: \p{L}+)?|#\w+[!?])$/iu;

/** A cell as one clean line. */
export function cellText(cell: Cell): string {
  if (cell === null || cell === undefined) return '';
  if (cell instanceof Date) return new Date(cell.getTime() + ROUNDING_MS).toJSON()?.slice(0, 10) ?? '####';
  const text = String(cell);
  // Most cells are printable ASCII with single spaces.
  if (!/[^ -~]| {2}/.test(text)) return text.trim();
  return text
    .normalize()
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** For numbers, dates and keywords: plain digits and dashes, without the marks that tell Excel to keep text. */
export const codeText = (cell: Cell): string =>
  cellText(cell)
    .normalize('NFKC')
    .replace(/\p{Pd}/gu, '-')
    .replace(/^=?"(.*)"$/, '$1')
    .replace(/^['‘’`]+ ?/, '');

/** Empty, or what people type for nothing, such as `-`, `0` or `belum ada`. */
export const isBlank = (cell: Cell): boolean => cell === null || cell === undefined || PLACEHOLDER.test(codeText(cell));

/** Lower-case letters alone, so that `No. HP`, `NO HP` and `no_hp` are one word. */
export const lettersOf = (cell: Cell): string =>
  codeText(cell)
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** Refuses early, before the rows are read one by one and counted exactly. */
export function checkFilledRows(count: number): void {
  if (count > STUDENT_LIST_LIMITS.rows + ROOM_FOR_HEADINGS) throw new ListFault('too-many-rows');
}
