import { cellText, codeText, isBlank, lettersOf, type Cell, type Grid } from './cells';
import { classInTitle, parseClass, type ListedClass } from './classNames';
import { ListFault } from './faults';
import { CLASS_FIELDS, headerAt, NUMBER_FIELDS, PARENT_NAME_FIELDS, type Header } from './header';
import { fieldOf, type Field } from './headings';

/** A row that is meant as a student, right or wrong. */
export interface ListRow {
  grid: Grid;
  index: number;
  header: Header;
  /** The class that the nearest title above names. */
  titled: ListedClass | null;
}

const TOTAL =
  /^(?:grand |sub ?)?(?:jumlah|jml|total|rekap(?:an|itulasi)?)(?:\W+(?:siswa|santri|murid|peserta|semua|seluruh\w*|keseluruhan|total|kelas|laki|perempuan|putr[ai]|[lp]|\d+)\b|\W*$)/i;
const CLOSING =
  /^(?:mengetahui|menyetujui|kepala|wali kelas|keterangan|catatan|nip|dicetak|laki\W*laki|perempuan)\b|^(?:ket|nb|sumber) ?(?:[:.]|$)|, [\d. ]+\p{L}* 20\d\d$/iu;
const SUBTITLE = /^(?:putr[ai]|[lp]|(?:daftar|data|yayasan|kementerian|madrasah|ma[ns]?|tahun|semester|kelas)\b.*)$/i;
const LOWER_GRADE = /(?<!wali )\bkelas\W+(?:ix|vi{0,3}|[1-9])[a-n]?\b/i;
const INACTIVE_STATUS =
  /^(?:sudah|telah)?(?:(?:tidak|tdk|non|in)a[ck]ti[fv].*|(?:di)?keluar(?:kan|(?:per|sejak|tgl|tanggal).*)?|lulus(?:an)?|alumni|tamat|(?:pindah|mutasi)(?:sekolah|out|ke(?!las).*)?|dropout|do|berhenti|boyong|putussekolah|(?:mengundurkan|undur)diri|meninggal(?:dunia)?|wafat)$/;
// The letters before the status in a sheet name such as `Daftar Siswa Keluar` or `Kelas X - Tidak Aktif`.
const SHEET_NAME_PREFIX = /^(?:data|daftar|siswa|santri|pesertadidik|pd|kelas|xi{0,2})+/;
// One student is never spread over merged rows, but a class or a parent may be.
const NEVER_SHARED: Field[] = ['serial', 'name', ...NUMBER_FIELDS];

export function cellAt({ grid, index, header }: ListRow, field: Field, column = header.columns[field]?.[0]): Cell {
  if (column === undefined) return null;
  return grid.rows[index]?.[column] ?? (NEVER_SHARED.includes(field) ? null : grid.mergedValue?.(index, column));
}

/** In `Nama Ayah, Status`, the value `Meninggal` describes the father, and the student is still enrolled. */
function isParentDeathStatus({ header }: ListRow, column: number, status: Cell): boolean {
  const followsParentName = PARENT_NAME_FIELDS.some((field) => header.columns[field]?.includes(column - 1));
  return followsParentName && /meninggal|wafat/.test(lettersOf(status));
}

function getStatusTexts(row: ListRow, field: 'status' | 'remark'): string[] {
  return (row.header.columns[field] ?? []).flatMap((column) => {
    const status = cellAt(row, field, column);
    return isParentDeathStatus(row, column, status) ? [] : [cellText(status)];
  });
}

/** The status, remark or sheet name that marks the student as inactive. Null for an active student. */
export function findInactiveStatus(row: ListRow): string | null {
  const statuses = getStatusTexts(row, 'status');
  const inactiveStatus =
    statuses.find((text) => /^(?:tidak|false)$/.test(lettersOf(text))) ??
    [...statuses, ...getStatusTexts(row, 'remark')].find((text) => INACTIVE_STATUS.test(lettersOf(text)));
  if (inactiveStatus) return inactiveStatus;
  if (statuses.some((text) => lettersOf(text) === 'aktif')) return null;
  return INACTIVE_STATUS.test(lettersOf(row.grid.name).replace(SHEET_NAME_PREFIX, '')) ? row.grid.name : null;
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
  const hasDetails =
    /^\d+\.?0?$/.test(codeText(cellAt(row, 'serial'))) ||
    /^(?:l|p|lakilaki|perempuan)$/.test(lettersOf(cellAt(row, 'gender'))) ||
    CLASS_FIELDS.some((field) => parseClass(cellText(cellAt(row, field))));
  if (hasDetails) return 'student';
  // Putri is a name, but `Putri 20` is a count of the girls.
  if (/^putr[ai]\W+\d\d?$/i.test([name, ...cells.map(cellText).filter((text) => text && text !== name)].join(' ')))
    return 'other';
  if (hasName && hasNumber) return 'student';
  return hasNumber || (/^[\p{L}'‘][\p{L}\p{M} .'’-]*$/u.test(name) && !SUBTITLE.test(name)) ? 'lone' : 'other';
}

/** Students who would otherwise be passed over in silence. */
function unreadListsIn({ name: sheet, rows }: Grid, headers: Header[]): ListFault[] {
  if (headers.length > 0)
    return headers
      .filter(({ columns }) => columns.name?.[1] && NUMBER_FIELDS.some((field) => columns[field]?.[1]))
      .map(({ columns, end }) => new ListFault('side-by-side').at({ sheet, row: end + 1, column: columns.name?.[1] }));
  const headed = classInTitle([sheet])
    ? rows.findIndex((cells) => cells.some((cell) => fieldOf(cellText(cell)) === 'name'))
    : -1;
  return headed < 0 ? [] : [new ListFault('no-list').at({ sheet, row: headed + 1 })];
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
    const line = cells.map(cellText).join(' ').trim();
    // A row that holds only its running number, such as 10, names no grade.
    const named = nextHeader || /^\d+\.?$/.test(line) ? null : classInTitle(cells);
    if (nextHeader) {
      headers.push(nextHeader);
      isBelowList = false;
    } else if (TOTAL.test(cellText(cells.find(Boolean)))) isBelowList = true;
    else if (named || LOWER_GRADE.test(line)) titled = named;
    else if (cells.some((cell) => CLOSING.test(cellText(cell)))) isBelowList = true;
    else if (row && kind === 'lone' && !isBelowList) rows.push(row);
  }

  return { rows, headers, faults: unreadListsIn(grid, headers) };
}
