import type { Day, ImportedFacts } from '@rehal/domain';
import { compact, isSubset, maxBy, uniqBy } from 'es-toolkit';
import { monthNamed, readBirthDate, splitBirth, type DateOrder } from './birthDates';
import { cellText, codeText, isBlank, lettersOf, type Cell } from './cells';
import { hasAmbiguousGrade, isLabelAlone, joinClass, parseClass, type ListedClass } from './classNames';
import { ListFault, type Place } from './faults';
import { CLASS_FIELDS, NUMBER_FIELDS, PARENT_NAME_FIELDS } from './header';
import type { Field } from './headings';
import { cellAt, type ListRow } from './listRows';
import { readMobile, readNis, readNisn, splitNumbers } from './numbers';

export interface ListedParent {
  name: string | null;
  phone: string;
  column: number;
}

export interface ListedStudent {
  facts: ImportedFacts;
  room: ListedClass;
  parents: ListedParent[];
  sheet: string;
  row: number;
  numberColumns: Record<'nis' | 'nisn', number | undefined>;
}

/** What one row cannot tell by itself. */
export interface SheetHabits {
  today: Day;
  dateOrder: DateOrder;
  /** The list writes P and W (pria, wanita), where most write L and P. */
  pIsMale: boolean;
  /** The class that the sheet is named after. */
  named: ListedClass | null;
  /** Earlier results of `readClass`, since most rows repeat a class. */
  classCache: Map<string, ListedClass>;
}

const LONGEST = { name: 100, place: 100, address: 300, class: 30 };
const NAMES_FOR_PHONE = {
  fatherPhone: ['fatherName'],
  motherPhone: ['motherName'],
  parentPhone: PARENT_NAME_FIELDS,
  guardianPhone: ['guardianName', ...PARENT_NAME_FIELDS],
  phone: PARENT_NAME_FIELDS,
} as const;

const columnOf = ({ header }: ListRow, ...fields: Field[]) => fields.flatMap((field) => header.columns[field] ?? [])[0];
const placeOf = ({ grid, index }: ListRow, column?: number): Place => ({ sheet: grid.name, row: index + 1, column });
const textAt = (row: ListRow, field: Field) => (isBlank(cellAt(row, field)) ? '' : cellText(cellAt(row, field)));

/** Gives a fault its place. */
function within<T>(row: ListRow, column: number | undefined, read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof ListFault ? error.at(placeOf(row, column)) : error;
  }
}

function bounded(text: string, most: number): string | null {
  if (text.length > most) throw new ListFault('too-long', { value: most });
  return text || null;
}

function numbersOf(row: ListRow) {
  const columns = {
    nis: columnOf(row, 'nis', 'nism', 'nisThenNisn', 'nisnThenNis'),
    nisn: columnOf(row, 'nisn', 'nisThenNisn', 'nisnThenNis'),
  };
  const shared = row.header.columns.nisnThenNis ? 'nisnThenNis' : 'nisThenNisn';
  const [nisPart, nisnPart] = within(row, columnOf(row, shared), () =>
    splitNumbers(cellAt(row, shared), shared === 'nisnThenNis'),
  );
  const nis = within(row, columns.nis, () => readNis(cellAt(row, 'nis', columnOf(row, 'nis', 'nism')) ?? nisPart));
  const nisn = within(row, columns.nisn, () => readNisn(cellAt(row, 'nisn') ?? nisnPart));
  if (!nis && !nisn) throw new ListFault('no-number').at(placeOf(row, columnOf(row, ...NUMBER_FIELDS)));
  return { nis, nisn, columns };
}

/** For a row that names no class. A copied sheet often keeps the title of its original, so the two must agree. */
function classAround({ titled }: ListRow, named: ListedClass | null): ListedClass | null {
  if (!titled?.label.length || !named?.label.length) return named?.label.length ? named : (titled ?? named);
  const ends = ({ key }: ListedClass) => key.replace(/ .* /, ' ');
  if (ends(titled) !== ends(named) && !titled.key.startsWith(`${named.key} `))
    throw new ListFault('two-classes', { value: titled.name, name: named.name });
  return titled;
}

const becameDate = (cell: Cell) =>
  cell instanceof Date ||
  /^\d+\W\d+\W\d{4}$/.test(codeText(cell)) ||
  monthNamed(/^\d+-([A-Z][a-z]{2})$/.exec(codeText(cell))?.[1] ?? '') > 0;

/** Every filled class cell. A `Kelas` heading merged over two columns leaves the label in the one with no heading. */
function getClassCells(row: ListRow): Cell[] {
  const { columns, unheaded } = row.header;
  const cells = (['grade', 'class', 'group'] as const).flatMap((field) =>
    (columns[field] ?? []).flatMap((column) => {
      const adjacentCell = unheaded.includes(column + 1) ? cellAt(row, field, column + 1) : null;
      const cell = cellAt(row, field, column);
      const isGradeOnly = adjacentCell && parseClass(codeText(cell))?.label.length === 0;
      return isGradeOnly && isLabelAlone(codeText(adjacentCell)) ? [cell, adjacentCell] : [cell];
    }),
  );
  return cells.filter((cell) => !isBlank(cell));
}

/** Rejects columns that disagree, such as last year's class next to this year's. */
function validateClassTexts(texts: string[]): void {
  const ambiguousText = texts.find(hasAmbiguousGrade);
  if (ambiguousText) throw new ListFault('ambiguous-grade', { value: ambiguousText });
  const classes = compact(texts.map(parseClass));
  const gradeCount = uniqBy(classes, ({ grade_level }) => grade_level).length;
  const longestKey = maxBy(classes, ({ key }) => key.length)?.key ?? '';
  const hasOtherLabel = classes.some(({ key }) => !isSubset(longestKey.split(' '), key.split(' ')));
  if (gradeCount > 1 || hasOtherLabel) throw new ListFault('conflicting-classes', { value: texts.join(' / ') });
}

function readClass(row: ListRow, { named, classCache }: SheetHabits): ListedClass {
  const cells = getClassCells(row);
  const stream = textAt(row, 'stream');
  const isClassBlank = !textAt(row, 'class') && !textAt(row, 'group') && columnOf(row, 'class', 'group') !== undefined;
  const cacheKey = JSON.stringify([cells, stream, isClassBlank, row.titled?.name]);
  const cachedClass = classCache.get(cacheKey);
  if (cachedClass) return cachedClass;

  const texts = cells.map(codeText);
  const value = texts.join(' ');
  if (cells.some(becameDate)) throw new ListFault('became-date', { value });
  validateClassTexts(texts);
  const rowClass = joinClass(texts, stream, null);
  const isIncomplete = rowClass ? rowClass.label.length === 0 : isLabelAlone(value);
  const sheetClass = isIncomplete ? classAround(row, named) : null;
  const result =
    rowClass && rowClass.grade_level === sheetClass?.grade_level ? sheetClass : joinClass(texts, stream, sheetClass);
  if (!result && value) throw new ListFault('bad-class', { value });
  if (!result || (isClassBlank && result.label.length === 0)) throw new ListFault('no-class');
  bounded(result.name, LONGEST.class);
  classCache.set(cacheKey, result);
  return result;
}

/** The place and the date of birth as written, from one column or several. */
export function birthOf(row: ListRow): { place: string; date: string } {
  const isSplit = row.header.columns.birthMonth && /^\d\d?$/.test(textAt(row, 'birthDate'));
  const fields = isSplit ? (['birthDate', 'birthMonth', 'birthYear'] as const) : (['birthDate'] as const);
  const own = codeText(fields.map((field) => textAt(row, field)).join(' '));
  const both = splitBirth(textAt(row, 'birth') || (/^\D{4,}, ?\d/.test(own) ? own : ''));
  // A heading merged over two columns leaves the date in the one with no heading.
  const beside = (row.header.columns.birth?.[0] ?? NaN) + 1;
  const spilled = row.header.unheaded.includes(beside) ? cellAt(row, 'birth', beside) : null;
  return {
    place: textAt(row, 'birthPlace') || both.place,
    date: codeText(both.date) || own || (isBlank(spilled) ? '' : codeText(spilled)),
  };
}

function genderOf(row: ListRow, { pIsMale }: SheetHabits): ImportedFacts['gender'] {
  const value = textAt(row, 'gender');
  if (!value) return textAt(row, 'male') ? 'L' : textAt(row, 'female') ? 'P' : null;
  const word = lettersOf(value) || codeText(value);
  if (/^(?:l|lk|laki|lakilaki|lelaki|pria|putra|pa|ikhwan|m|male|1)$/.test(word) || (pIsMale && word === 'p'))
    return 'L';
  if (/^(?:p|pr|perempuan|w|wanita|putri|pi|akhwat|f|female|2)$/.test(word)) return 'P';
  throw new ListFault('bad-gender', { value });
}

/** Throws the fault that costs the row. Those that cost only a cell go into `lesser`. */
export function readStudent(row: ListRow, habits: SheetHabits, lesser: ListFault[]): ListedStudent {
  function leniently<T>(column: number | undefined, read: () => T): T | null {
    try {
      return within(row, column, read);
    } catch (error) {
      if (!(error instanceof ListFault && error.costsOnlyTheCell)) throw error;
      lesser.push(error);
      return null;
    }
  }
  const parentsBy = (field: keyof typeof NAMES_FOR_PHONE) =>
    (row.header.columns[field] ?? []).flatMap((column): ListedParent[] => {
      const phone = leniently(column, () => readMobile(cellAt(row, field, column)));
      const names = NAMES_FOR_PHONE[field].map((each) => textAt(row, each));
      const name = names.find((each) => each && !/\b(?:almh?|almarhum\w*)\b/i.test(each));
      return phone ? [{ name: name?.slice(0, LONGEST.name) ?? null, phone, column }] : [];
    });

  const name = within(row, columnOf(row, 'name'), () => {
    const written = bounded(textAt(row, 'name'), LONGEST.name);
    if (!written || !/\p{L}/u.test(written)) throw new ListFault('no-name');
    return written;
  });
  if (row.grid.rows[row.index]?.slice(row.header.width).some((cell) => !isBlank(cell)))
    throw new ListFault('extra-cells').at(placeOf(row, row.header.width));
  const { nis, nisn, columns } = numbersOf(row);
  const room = within(row, columnOf(row, ...CLASS_FIELDS), () => readClass(row, habits));
  const { place, date } = birthOf(row);
  const facts: ImportedFacts = {
    name,
    nis,
    nisn,
    birth_date: within(row, columnOf(row, 'birthDate', 'birth'), () =>
      date ? readBirthDate(date, habits.dateOrder, habits.today) : null,
    ),
    birth_place: within(row, columnOf(row, 'birthPlace', 'birth'), () => bounded(place, LONGEST.place)),
    address: within(row, columnOf(row, 'address'), () => bounded(textAt(row, 'address'), LONGEST.address)),
    gender: leniently(columnOf(row, 'gender'), () => genderOf(row, habits)),
  };
  // EMIS and Dapodik have one phone column, which is the family's. It counts where no parent has a column of their own.
  const own = (['fatherPhone', 'motherPhone', 'parentPhone', 'guardianPhone'] as const).filter(
    (field) => row.header.columns[field],
  );
  const found = own.length > 0 ? own.flatMap(parentsBy) : parentsBy('phone').slice(-1);
  const parents = uniqBy(
    uniqBy(found, ({ phone }) => phone),
    (parent) => parent.name ?? parent.phone,
  );
  return { facts, room, parents, sheet: row.grid.name, row: row.index + 1, numberColumns: columns };
}
