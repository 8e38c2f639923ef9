import { createHash } from 'node:crypto';
import { termSpan, type Classroom, type ImportEntry } from '@rehal/domain';
import { compact, memoize, uniq } from 'es-toolkit';
import { newAlias } from '../accounts/newAccount';
import type { ServerContext } from '../core/context';
import { numbersOf } from './existingRecords';
import type { PlannedStudent } from './plan';
import type { ListedClass } from './reader/classNames';

const STUDENTS_PER_PART = 50;

/** Gives the plan's records their ids, which follow from the import's own. */
export function entriesOf(
  { school, today }: ServerContext,
  importId: string,
  students: PlannedStudent[],
  unconfirmed: Set<string>,
) {
  const idFor = (what: string) => createHash('sha256').update(`${importId} ${what}`).digest('hex').slice(0, 20);
  const aliasFor = memoize((_phone: string) => newAlias());
  const termStart = termSpan(school, school).from;
  const classes = new Map<string, Classroom>();
  function newClass({ key, name, grade_level }: ListedClass): Classroom {
    const room = classes.get(key) ?? {
      id: idFor(`class ${key}`),
      name,
      grade_level,
      homeroom_teacher_id: null,
      homeroom_teacher_name: null,
      academic_year: school.academic_year,
      archived: false,
    };
    classes.set(key, room);
    return room;
  }

  const entries = students.flatMap(({ listed, stored, class_id, class_name, changes, parents }): ImportEntry[] => {
    const joining = parents.filter(({ linked, phone }) => !linked && !unconfirmed.has(phone));
    if (stored && changes.length + joining.length === 0) return [];
    const { facts } = listed;
    const { id, name } = class_id ? { id: class_id, name: class_name } : newClass(listed.room);
    const student_id = stored?.id ?? idFor(`student ${numbersOf(facts).join()}`);
    // A class that arrives whole has been meeting all semester. Anyone else joins theirs today.
    const from = !stored && !class_id && termStart < today ? termStart : today;
    return [
      {
        student_id,
        login: { user_id: stored?.user_id ?? `s-${student_id}`, alias: stored ? null : newAlias() },
        facts,
        renamed: changes.some(({ field }) => field === 'name'),
        joins: id === stored?.class_id ? null : { id, name, from },
        parents: joining.map((parent) => ({
          user_id: parent.user_id ?? `p-${idFor(`parent ${parent.phone}`)}`,
          alias: parent.user_id ? null : aliasFor(parent.phone),
          name: parent.name ?? `Orang tua ${facts.name}`.slice(0, 100),
          phone: parent.phone,
        })),
      },
    ];
  });
  return { classes, entries };
}

/** Parts are written at the same time, so students who share a parent stay in one. */
export function partsOf(entries: ImportEntry[]): ImportEntry[][] {
  const usersOf = ({ login, parents }: ImportEntry) => [login, ...parents].map(({ user_id }) => user_id);
  const familyOfUser = new Map<string, ImportEntry[]>();
  for (const entry of entries) {
    const family = [...uniq(compact(usersOf(entry).map((id) => familyOfUser.get(id)))).flat(), entry];
    for (const id of family.flatMap(usersOf)) familyOfUser.set(id, family);
  }
  const parts: ImportEntry[][] = [];
  for (const family of new Set(familyOfUser.values())) {
    const last = parts.at(-1);
    if (last && last.length < STUDENTS_PER_PART) last.push(...family);
    else parts.push([...family]);
  }
  return parts;
}
