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
/** In order of precedence, for a phone column that names no owner. */
export const PARENT_NAME_FIELDS = ['parentName', 'guardianName', 'fatherName', 'motherName'] as const;
const ONLY_STUDENTS_HAVE: (Field | undefined)[] = [...NUMBER_FIELDS, ...CLASS_FIELDS, 'stream'];

/** A column under two headings, such as `Data Ayah` over `Nama`, or `Nomor Induk` over `NISN`. */
function fieldUnder(group: string, heading: string): Field | undefined {
  const alone = fieldOf(heading);
  if (ONLY_STUDENTS_HAVE.includes(alone) || /.(Name|Phone)$/.test(alone ?? '')) return alone;
  const together = fieldOf(`${fieldOf(group) === 'birth' ? 'lahir' : group} ${heading}`);
  return together ?? (isAboutRelative(group) ? undefined : alone);
}

/** In `Ayah, HP, Ibu, HP`, each phone is that of the parent named before it. A single one is the family's. */
function withOwnedPhones(fields: (Field | undefined)[]): (Field | undefined)[] {
  let owner: Field | undefined;
  const owned = fields.map((field) => {
    if (field?.endsWith('Name')) owner = field.replace('Name', 'Phone') as Field;
    return field === 'phone' ? (owner ?? field) : field;
  });
  return new Set(owned.filter((_, column) => fields[column] === 'phone')).size > 1 ? owned : fields;
}

function headerOf(upper: string[], lower: string[], end: number): Header {
  const width = Math.max(upper.length, lower.length);
  const header: Header = { columns: {}, width, end, unread: [], unheaded: [] };
  let group = '';
  const fields = Array.from({ length: width }, (_, column) => {
    const [above = '', below = ''] = [upper[column], lower[column]];
    // A merged heading is stored in its first column alone.
    group = above || (below && group);
    const isNote = /^[([]|^\W*$/.test(below);
    const field = isNote ? fieldOf(`${above} ${below}`) : fieldUnder(group, below);
    if (!above && !below) header.unheaded.push(column);
    else if (!field) header.unread.push(isNote ? above : below);
    return field;
  });
  for (const [column, field] of withOwnedPhones(fields).entries())
    if (field) (header.columns[field] ??= []).push(column);
  return header;
}

/** Of three rows, each column keeps its lowest two headings. */
const lowestTwo = (top: string[], middle: string[], bottom: string[]): [string[], string[]] => [
  top.map((heading, column) => (bottom[column] && middle[column]) || heading),
  top.map((_, column) => bottom[column] || middle[column] || ''),
];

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

/** The header of a student list, of up to three rows, if this row holds its name heading. */
export function headerAt(rows: Cell[][], index: number): Header | null {
  const textsAt = (at: number) => (rows[at] ?? []).map(cellText);
  const headings = textsAt(index);
  if (!headings.some((heading) => fieldOf(heading) === 'name')) return null;

  const [above, second, third] = [textsAt(index - 1), textsAt(index + 1), textsAt(index + 2)];
  const hasSecond = continuesHeader(headings, second);
  const hasThird = hasSecond && continuesHeader(headings, third);
  const readings = [
    ...(hasSecond ? [headerOf(headings, second, index + 1)] : []),
    ...(hasThird ? [headerOf(...lowestTwo(headings, second, third), index + 2)] : []),
    headerOf(above, headings, index),
    headerOf(headings, [], index),
  ].filter(isList);
  const known = ({ columns }: Header) => Object.keys(columns).length;
  return readings.sort((a, b) => known(b) - known(a))[0] ?? null;
}
