import { loginKey, STUDENT_LIST_LIMITS, type Day } from '@rehal/domain';
import { memoize, sumBy, uniq } from 'es-toolkit';
import { dateOrderOf } from './birthDates';
import { lettersOf, type Grid } from './cells';
import { classInTitle, type ListedClass } from './classNames';
import { ListFault } from './faults';
import { gridsOf } from './grids';
import { cellAt, hasLeft, listRowsOf, type ListRow } from './listRows';
import { birthOf, readStudent, type ListedStudent } from './student';

export interface StudentList {
  students: ListedStudent[];
  faults: ListFault[];
  inactive: number;
  unreadSheets: string[];
  unreadColumns: string[];
}

const refusal = (fault: ListFault): StudentList => ({
  students: [],
  faults: [fault],
  inactive: 0,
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

function listIn(grids: Grid[], today: Day): StudentList {
  const sheets = grids.map((grid) => {
    const found = listRowsOf(grid);
    const active = found.rows.filter((row) => !hasLeft(row));
    return { ...found, name: grid.name, active, dates: active.map((row) => birthOf(row).date) };
  });
  const total = sumBy(sheets, ({ rows }) => rows.length);
  if (total > STUDENT_LIST_LIMITS.rows) throw new ListFault('too-many-rows');
  if (total === 0) throw new ListFault(sheets.some(({ headers }) => headers.length > 0) ? 'no-students' : 'no-list');

  const usualOrder = dateOrderOf(sheets.flatMap(({ dates }) => dates)) ?? 'day-first';
  const holders = new Map<string, ListedStudent>();
  const firstSpelling = memoize((room: ListedClass) => room, { getCacheKey: ({ key }) => key });
  const students: ListedStudent[] = [];
  const faults = sheets.flatMap((sheet) => sheet.faults);
  for (const { name, active, dates } of sheets) {
    const habits = {
      today,
      dateOrder: dateOrderOf(dates) ?? usualOrder,
      pIsMale: writesPForMale(active),
      named: classInTitle([name]),
    };
    for (const row of active) {
      try {
        const lesser: ListFault[] = [];
        const student = readStudent(row, habits, lesser);
        student.room = firstSpelling(student.room);
        if (claimNumbers(holders, student)) students.push(student);
        faults.push(...lesser);
      } catch (error) {
        if (!(error instanceof ListFault)) throw error;
        faults.push(error);
      }
    }
  }
  return {
    students,
    faults,
    inactive: total - sumBy(sheets, ({ active }) => active.length),
    unreadSheets: sheets.filter(({ headers }, index) => !headers[0] && grids[index]?.rows[0]).map(({ name }) => name),
    unreadColumns: uniq(sheets.flatMap(({ headers }) => headers.flatMap(({ unread }) => unread))).filter((heading) =>
      /\p{L}/u.test(heading),
    ),
  };
}

/** Reads an XLSX or CSV of students. A file that cannot be read gives no students and one fault. */
export async function readStudentList(name: string, bytes: Uint8Array, today: Day): Promise<StudentList> {
  try {
    return listIn(await gridsOf(name, bytes), today);
  } catch (error) {
    if (error instanceof ListFault) return refusal(error);
    throw error;
  }
}
