import { IMPORTED_FIELDS, loginKey, type ImportChange, type SiblingProposal, type Student } from '@rehal/domain';
import { compact, countBy, groupBy, uniq } from 'es-toolkit';
import { numbersOf, type ExistingRecords } from './existingRecords';
import { nameKey, createDuplicateFinder } from './matching';
import { ListFault } from './reader/faults';
import type { ListedParent, ListedStudent } from './reader/student';

export interface PlannedParent extends ListedParent {
  /** The account that has this phone already. */
  user_id: string | null;
  linked: boolean;
}

export interface PlannedStudent {
  listed: ListedStudent;
  stored: Student | null;
  /** Null for a class that is still to be made. */
  class_id: string | null;
  class_name: string;
  /** To a stored student's facts and class. */
  changes: ImportChange[];
  parents: PlannedParent[];
}

export interface ImportPlan {
  students: PlannedStudent[];
  siblings: SiblingProposal[];
  faults: ListFault[];
}

const MOST_SIBLINGS = 10;

function obstacleTo(row: ListedStudent, existing: ExistingRecords, namesake: Student | undefined): ListFault | null {
  const stored = existing.matches.get(row);
  const column = row.numberColumns.nisn ?? row.numberColumns.nis;
  if (stored && !stored.active) return new ListFault('has-left', { name: stored.name }).at({ column });
  for (const field of ['nisn', 'nis'] as const) {
    const value = row.facts[field];
    const holder = value && existing.holders.get(loginKey(value));
    if (!holder || holder === stored?.user_id) continue;
    const name = existing.accounts.get(holder)?.name ?? '';
    return new ListFault('number-taken', { value, name }).at({ column: row.numberColumns[field] });
  }
  if (stored || !namesake) return null;
  const value = namesake.nisn ? `NISN ${namesake.nisn}` : `NIS ${namesake.nis}`;
  return new ListFault('enrolled-under-other-number', { name: namesake.name, value }).at({ column });
}

/** Gives a test for phones that the list itself shows to be no parent's. */
function phoneChecker(rows: ListedStudent[]): (phone: string) => ListFault | null {
  const names = new Map(rows.flatMap(({ facts }) => numbersOf(facts).map((number) => [loginKey(number), facts.name])));
  const uses = countBy(
    rows.flatMap(({ parents }) => parents),
    ({ phone }) => phone,
  );
  return (value) => {
    const [name, count = 0] = [names.get(value), uses[value]];
    if (name) return new ListFault('phone-taken', { value, name });
    return count > MOST_SIBLINGS ? new ListFault('phone-of-many', { value, count }) : null;
  };
}

function planParent(
  parent: ListedParent,
  stored: Student | null,
  existing: ExistingRecords,
): PlannedParent | ListFault {
  const user_id = existing.holders.get(parent.phone) ?? null;
  const linked = user_id !== null && stored !== null && stored.parent_ids.includes(user_id);
  const holder = existing.accounts.get(user_id ?? '');
  if (holder && !linked && !(holder.active && holder.roles.includes('parent')))
    return new ListFault('phone-taken', { value: parent.phone, name: holder.name });

  const present = compact((stored?.parent_ids ?? []).map((id) => existing.accounts.get(id)));
  const same = user_id ? undefined : present.find(({ name }) => !parent.name || nameKey(name) === nameKey(parent.name));
  if (same) return new ListFault('parent-has-other-phone', { name: same.name, value: same.login_id });
  return { ...parent, user_id, linked };
}

function changesTo(stored: Student, { facts }: ListedStudent, classId: string | null, className: string) {
  const changes = IMPORTED_FIELDS.flatMap((field): ImportChange[] => {
    const to = facts[field];
    return to === null || to === stored[field] ? [] : [{ field, from: stored[field], to }];
  });
  if (classId !== stored.class_id) changes.push({ field: 'class', from: stored.class_name, to: className });
  return changes;
}

/** A phone needs confirming when two rows share it, or when it would add a child to an account that exists. */
function proposeSiblings(students: PlannedStudent[], existing: ExistingRecords): SiblingProposal[] {
  const uses = students.flatMap((student) => student.parents.map((parent) => ({ student, ...parent })));
  const storedById = new Map(
    [...existing.unmatched, ...existing.matches.values()].map((student) => [student.id, student]),
  );
  return Object.entries(groupBy(uses, ({ phone }) => phone)).flatMap(([phone, sharing]) => {
    const joining = sharing.filter(({ linked }) => !linked);
    const account = existing.accounts.get(existing.holders.get(phone) ?? '');
    if (joining.length < (account ? 1 : 2)) return [];

    const present = compact((account?.student_ids ?? []).map((id) => storedById.get(id)));
    const names = uniq([...joining, ...compact([account])].map(({ name }) => nameKey(name ?? '')));
    const children = [
      ...present.map(({ name, class_name }) => ({ name, class_name, parent_name: null, linked: true })),
      ...joining.map(({ student, name }) => ({
        name: student.listed.facts.name,
        class_name: student.class_name,
        parent_name: name,
        linked: false,
      })),
    ];
    return { phone, children, account_name: account?.name ?? null, names_agree: names.length === 1 && names[0] !== '' };
  });
}

/** What a list would do to the school. The preview shows it, and confirming carries it out. */
export function planImport(rows: ListedStudent[], existing: ExistingRecords): ImportPlan {
  const findDuplicate = createDuplicateFinder(existing.unmatched);
  const doubtAbout = phoneChecker(rows);
  const faults: ListFault[] = [];
  const students: PlannedStudent[] = [];
  for (const listed of rows) {
    const place = { sheet: listed.sheet, row: listed.row };
    const obstacle = obstacleTo(listed, existing, findDuplicate(listed));
    if (obstacle) {
      faults.push(obstacle.at(place));
      continue;
    }
    const stored = existing.matches.get(listed) ?? null;
    const parents: PlannedParent[] = [];
    for (const parent of listed.parents) {
      const planned = doubtAbout(parent.phone) ?? planParent(parent, stored, existing);
      if (planned instanceof ListFault) faults.push(planned.at({ ...place, column: parent.column }));
      else parents.push(planned);
    }
    const { id: class_id = null, name: class_name = listed.room.name } = existing.classes.get(listed.room.key) ?? {};
    const changes = stored ? changesTo(stored, listed, class_id, class_name) : [];
    students.push({ listed, stored, class_id, class_name, changes, parents });
  }
  return { students, siblings: proposeSiblings(students, existing), faults };
}
