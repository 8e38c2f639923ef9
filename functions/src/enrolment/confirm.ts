import { createHash } from 'node:crypto';
import { Problem, termSpan, type Classroom, type ImportEntry } from '@rehal/domain';
import { chunk, difference, memoize, sortBy } from 'es-toolkit';
import { newAlias } from '../accounts/newAccount';
import { audit } from '../core/audit';
import type { ServerContext } from '../core/context';
import { read } from '../core/database';
import type { Handler } from '../core/topic';
import { openClassesOf } from '../school/lookups';
import { numbersOf } from './known';
import type { PlannedStudent } from './plan';
import { fingerprintOf, readAndPlan } from './preview';
import { classKey, type ListedClass } from './reader/classNames';

const STUDENTS_PER_PART = 50;

/** Gives the plan's records their ids, which follow from the import's own. */
function entriesOf(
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

export const confirmImport: Handler<'confirmImport'> = async ({ id, file, fingerprint, sibling_phones }, context) => {
  const { db, school } = context;
  const firstRef = db.ref('import_parts', `${id}_0`);
  if (await read(firstRef)) return;

  const { plan } = await readAndPlan(context, file);
  if (fingerprintOf(plan) !== fingerprint) throw new Problem('preview-outdated');
  const proposed = plan.siblings.map(({ phone }) => phone);
  const { classes, entries } = entriesOf(context, id, plan.students, new Set(difference(proposed, sibling_phones)));
  // Siblings stay together, so that parts written at the same time seldom wait for one parent.
  const byFamily = sortBy(entries, [(entry) => entry.parents[0]?.phone ?? '']);
  const [first, ...rest] = chunk(byFamily, STUDENTS_PER_PART).map((some, index) => ({
    id: `${id}_${index}`,
    import_id: id,
    entries: some,
  }));
  if (!first) throw new Problem('nothing-to-import');

  // The first part is written last: an import exists once it is there.
  await Promise.all(rest.map((part) => db.ref('import_parts', part.id).set(part)));
  await db.transaction(async (tx) => {
    const [confirmed, open] = await Promise.all([read(firstRef, tx), openClassesOf(db, school.academic_year, tx)]);
    if (confirmed) return;
    if (open.some((room) => classes.has(classKey(room)))) throw new Problem('preview-outdated');
    for (const room of classes.values()) tx.set(db.ref('classes', room.id), room);
    tx.set(firstRef, first);
    audit(
      context,
      tx,
      { type: 'import_parts', id },
      { name: file.name, students: entries.length, classes: classes.size },
    );
  });
};
