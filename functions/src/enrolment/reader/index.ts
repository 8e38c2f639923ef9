import { loginKey, STUDENT_LIST_LIMITS, type Day, type InactiveRow } from '@rehal/domain';
import { memoize, sumBy, uniq } from 'es-toolkit';
import { dateOrderOf } from './birthDates';
import { cellText, lettersOf, type Grid } from './cells';
import { classInTitle, type ListedClass } from './classNames';
import { ListFault } from './faults';
import { gridsOf } from './grids';
import { cellAt, findInactiveStatus, listRowsOf, type ListRow } from './listRows';
import { birthOf, readStudent, type ListedStudent } from './student';

export interface StudentList {
  students: ListedStudent[];
  faults: ListFault[];
  inactive: InactiveRow[];
  unreadSheets: string[];
  unreadColumns: string[];
}

const createRejectedList = (fault: ListFault): StudentList => ({
  students: [],
  faults: [fault],
  inactive: [],
  unreadSheets: [],
  unreadColumns: [],
});

function writesPForMale(rows: ListRow[]): boolean {
  const written = new Set(rows.map((row) => lettersOf(cellAt(row, 'gender'))));
  return written.has('w') && !written.has('l');
}

/** The first row keeps a number. False for a student whom another sheet, such as a list of all classes, has given. */
function claimNumbers(holders: Map<string, ListedStudent>, student: ListedStudent): boolean {
  const { facts, sheet, row, numberColumns } = student;
  for (const field of ['nisn', 'nis'] as const) {
    const value = facts[field];
    const holder = value && holders.get(loginKey(value));
    if (!holder) continue;
    if (holder.sheet !== sheet && holder.facts.name === facts.name && holder.room.key === student.room.key) {
      const known = Object.entries(holder.facts).filter(([, fact]) => fact !== null);
      holder.facts = { ...facts, ...Object.fromEntries(known), nis: holder.facts.nis, nisn: holder.facts.nisn };
      if (holder.parents.length === 0) holder.parents = student.parents;
      return false;
    }
    const earlier = { value, name: holder.facts.name, sheet: holder.sheet, row: holder.row };
    throw new ListFault('repeated-number', earlier).at({ sheet, row, column: numberColumns[field] });
  }
  for (const value of [facts.nisn, facts.nis]) if (value) holders.set(loginKey(value), student);
  return true;
}

function partitionByStatus(rows: ListRow[]) {
  const active: ListRow[] = [];
  const inactive: InactiveRow[] = [];
  for (const row of rows) {
    const status = findInactiveStatus(row);
    if (status)
      inactive.push({ name: cellText(cellAt(row, 'name')), sheet: row.grid.name, row: row.index + 1, status });
    else active.push(row);
  }
  return { active, inactive };
}

function parseGrids(grids: Grid[], today: Day): StudentList {
  const sheets = grids.map((grid) => {
    const found = listRowsOf(grid);
    const { active, inactive } = partitionByStatus(found.rows);
    return { ...found, name: grid.name, active, inactive, dates: active.map((row) => birthOf(row).date) };
  });
  const rowCount = sumBy(sheets, ({ rows }) => rows.length);
  if (rowCount > STUDENT_LIST_LIMITS.rows) throw new ListFault('too-many-rows');
  if (rowCount === 0) throw new ListFault(sheets.some(({ headers }) => headers.length > 0) ? 'no-students' : 'no-list');

  const defaultDateOrder = dateOrderOf(sheets.flatMap(({ dates }) => dates)) ?? 'day-first';
  const holders = new Map<string, ListedStudent>();
  const getFirstSpelling = memoize((room: ListedClass) => room, { getCacheKey: ({ key }) => key });
  const students: ListedStudent[] = [];
  const faults = sheets.flatMap((sheet) => sheet.faults);
  for (const { name, active, dates } of sheets) {
    const conventions = {
      today,
      dateOrder: dateOrderOf(dates) ?? defaultDateOrder,
      pIsMale: writesPForMale(active),
      named: classInTitle([name]),
      classCache: new Map<string, ListedClass>(),
    };
    for (const row of active) {
      try {
        const cellFaults: ListFault[] = [];
        const student = readStudent(row, conventions, cellFaults);
        student.room = getFirstSpelling(student.room);
        if (claimNumbers(holders, student)) students.push(student);
        faults.push(...cellFaults);
      } catch (error) {
        if (!(error instanceof ListFault)) throw error;
        faults.push(error);
      }
    }
  }
  return {
    students,
    faults,
    inactive: sheets.flatMap(({ inactive }) => inactive),
    unreadSheets: sheets.filter(({ headers }, index) => !headers[0] && grids[index]?.rows[0]).map(({ name }) => name),
    unreadColumns: uniq(sheets.flatMap(({ headers }) => headers.flatMap(({ unread }) => unread))).filter((heading) =>
      /\p{L}/u.test(heading),
    ),
  };
}

/** Reads an XLSX or CSV of students. A file that cannot be read gives no students and one fault. */
export async function readStudentList(name: string, bytes: Uint8Array, today: Day): Promise<StudentList> {
  try {
    return parseGrids(await gridsOf(name, bytes), today);
  } catch (error) {
    if (error instanceof ListFault) return createRejectedList(error);
    throw error;
  }
}
