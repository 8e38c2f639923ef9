import { cellText, codeText, isBlank, lettersOf, type Cell, type Grid } from './cells';
import { classInTitle, parseClass, type ListedClass } from './classNames';
import { ListFault } from './faults';
import { CLASS_FIELDS, headerAt, NUMBER_FIELDS, type Header } from './header';
import type { Field } from './headings';

/** A row that is meant as a student, right or wrong. */
export interface ListRow {
  grid: Grid;
  index: number;
  header: Header;
  /** The class that the nearest title above names. */
  titled: ListedClass | null;
}

const TOTAL = /^(?:jumlah|jml|total|subtotal|rekap\w*)\b/i;
const CLOSING =
  /^(?:mengetahui|menyetujui|kepala|wali kelas|keterangan|ket|catatan|nb|nip|dicetak|sumber|laki\W*laki|perempuan)\b|, [\d. ]+\p{L}* 20\d\d$/iu;
const SUBTITLE = /^(?:putr[ai]|[lp]|(?:daftar|data|yayasan|kementerian|madrasah|ma[ns]?|tahun|semester|kelas)\b.*)$/i;
const HAS_LEFT =
  /^(?:(?:tidak|tdk|non|in)a[ck]ti[fv]|keluar|dikeluarkan|lulus|alumni|tamat|pindah(?!an|masuk|dari|kelas)|mutasi(?!masuk|dari)|dropout|do$|berhenti|putussekolah|mengundurkandiri|meninggal|wafat)/;
// One student is never spread over merged rows, but a class or a parent may be.
const NEVER_SHARED: Field[] = ['serial', 'name', ...NUMBER_FIELDS];

export function cellAt({ grid, index, header }: ListRow, field: Field, column = header.columns[field]?.[0]): Cell {
  if (column === undefined) return null;
  return grid.rows[index]?.[column] ?? (NEVER_SHARED.includes(field) ? null : grid.mergedValue?.(index, column));
}

export function hasLeft(row: ListRow): boolean {
  const status = lettersOf(cellAt(row, 'status'));
  const sheet =
    status === 'aktif' ? '' : lettersOf(row.grid.name).replace(/^(?:data|daftar|siswa|pesertadidik|pd)+/, '');
  return (
    /^(?:tidak|false)$/.test(status) ||
    [status, lettersOf(cellAt(row, 'remark')), sheet].some((word) => HAS_LEFT.test(word))
  );
}

/** `lone` has a name or a number and nothing else, so it may be a student or a signature. */
function kindOf(row: ListRow, cells: Cell[]): 'student' | 'lone' | 'other' {
  const name = cellText(cellAt(row, 'name'));
  if (TOTAL.test(cellText(cells.find(Boolean))) || TOTAL.test(name) || CLOSING.test(name)) return 'other';
  const numbersColumns =
    /^\(?-?\d\d?\)?$/.test(name) && cells.every((cell) => /^\(?-?\d{0,2}\)?$/.test(codeText(cell)));
  const hasName = /\p{L}/u.test(name) && !name.startsWith(':');
  const hasNumber = NUMBER_FIELDS.some(
    (field) => /^(?!nip|.*[a-z]{3}.* ).*\d/i.test(codeText(cellAt(row, field))) && !isBlank(cellAt(row, field)),
  );
  if (numbersColumns || (!hasName && !hasNumber) || /^[lp]$/i.test(name)) return 'other';
  const hasMore =
    (hasName && hasNumber) ||
    /^\d+\.?0?$/.test(codeText(cellAt(row, 'serial'))) ||
    /^(?:l|p|lakilaki|perempuan)$/.test(lettersOf(cellAt(row, 'gender'))) ||
    CLASS_FIELDS.some((field) => parseClass(cellText(cellAt(row, field))));
  if (hasMore) return 'student';
  return hasNumber || (/^[\p{L}'‘][\p{L}\p{M} .'’-]*$/u.test(name) && !SUBTITLE.test(name)) ? 'lone' : 'other';
}

/** Finds a sheet's students among its titles, repeated headers, totals and signatures. */
export function listRowsOf(grid: Grid): { rows: ListRow[]; headers: Header[]; faults: ListFault[] } {
  const rows: ListRow[] = [];
  const headers: Header[] = [];
  let titled: ListedClass | null = null;
  let isBelowList = false;

  for (const [index, cells] of grid.rows.entries()) {
    const header = headers.at(-1);
    if (!cells.some(Boolean) || (header && index <= header.end)) continue;
    const row: ListRow | undefined = header && { grid, index, header, titled };
    const kind = row && kindOf(row, cells);
    if (row && kind === 'student') {
      rows.push(row);
      isBelowList = false;
      continue;
    }
    const nextHeader = headerAt(grid.rows, index);
    const named = nextHeader ? null : classInTitle(cells);
    if (nextHeader) {
      headers.push(nextHeader);
      isBelowList = false;
    } else if (TOTAL.test(cellText(cells.find(Boolean)))) isBelowList = true;
    else if (named) titled = named;
    else if (cells.some((cell) => CLOSING.test(cellText(cell)))) isBelowList = true;
    else if (row && kind === 'lone' && !isBelowList) rows.push(row);
  }

  const faults = headers
    .filter(({ columns }) => columns.name?.[1] && NUMBER_FIELDS.some((field) => columns[field]?.[1]))
    .map(({ columns, end }) =>
      new ListFault('side-by-side').at({ sheet: grid.name, row: end + 1, column: columns.name?.[1] }),
    );
  return { rows, headers, faults };
}
