import { cellText, type Cell } from './cells';
import { fieldOf, isAboutRelative, type Field } from './headings';

export interface Header {
  /** Each field's columns, from the left. */
  columns: Partial<Record<Field, number[]>>;
  width: number;
  /** The index of the header's last row. */
  end: number;
  /** Headings of the columns that are not read. */
  unread: string[];
  unheaded: number[];
}

export const NUMBER_FIELDS = ['nis', 'nisn', 'nism', 'nisThenNisn', 'nisnThenNis'] as const;
export const CLASS_FIELDS = ['class', 'group', 'grade'] as const;
const ONLY_STUDENTS_HAVE: (Field | undefined)[] = [...NUMBER_FIELDS, ...CLASS_FIELDS, 'stream'];

/** A column under two headings, such as `Data Ayah` over `Nama`, or `Nomor Induk` over `NISN`. */
function fieldUnder(group: string, heading: string): Field | undefined {
  const alone = fieldOf(heading);
  if (ONLY_STUDENTS_HAVE.includes(alone) || /.(Name|Phone)$/.test(alone ?? '')) return alone;
  const together = fieldOf(`${fieldOf(group) === 'birth' ? 'lahir' : group} ${heading}`);
  return together ?? (isAboutRelative(group) ? undefined : alone);
}

function headerOf(upper: string[], lower: string[], end: number): Header {
  const header: Header = { columns: {}, width: Math.max(upper.length, lower.length), end, unread: [], unheaded: [] };
  let group = '';
  for (let column = 0; column < header.width; column++) {
    const [above = '', below = ''] = [upper[column], lower[column]];
    // A merged heading is stored in its first column alone.
    group = above || (below && group);
    const isNote = /^[([]|^\W*$/.test(below);
    const field = isNote ? fieldOf(`${above} ${below}`) : fieldUnder(group, below);
    if (field) (header.columns[field] ??= []).push(column);
    else if (above || below) header.unread.push(isNote ? above : below);
    else header.unheaded.push(column);
  }
  return header;
}

/** The lower half of a header has nothing of a student's under the headings that are known. */
function continuesHeader(headings: string[], next: string[]): boolean {
  return (
    next.some(Boolean) &&
    headings.every((heading, column) => {
      const [field, below = ''] = [fieldOf(heading), next[column]];
      if (!field || !below) return true;
      return !/\d/.test(below) && (field !== 'name' || fieldUnder(heading, below) !== undefined);
    })
  );
}

const isList = ({ columns }: Header) => columns.name && NUMBER_FIELDS.some((field) => columns[field]);

/** The header of a student list, of one row or two, if this row holds its name heading. */
export function headerAt(rows: Cell[][], index: number): Header | null {
  const textsAt = (at: number) => (rows[at] ?? []).map(cellText);
  const headings = textsAt(index);
  if (!headings.some((heading) => fieldOf(heading) === 'name')) return null;

  const [above, below] = [textsAt(index - 1), textsAt(index + 1)];
  const readings = [
    ...(continuesHeader(headings, below) ? [headerOf(headings, below, index + 1)] : []),
    headerOf(above, headings, index),
    headerOf(headings, [], index),
  ].filter(isList);
  const known = ({ columns }: Header) => Object.keys(columns).length;
  return readings.sort((a, b) => known(b) - known(a))[0] ?? null;
}
