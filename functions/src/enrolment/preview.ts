import { createHash } from 'node:crypto';
import { byName, type ImportChange } from '@rehal/domain';
import { compact, groupBy, partition } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/topic';
import { loadExistingRecords, numbersOf } from './existingRecords';
import { planImport, type ImportPlan, type PlannedStudent } from './plan';
import { readStudentList } from './reader';
import { describeFault } from './reader/faults';

export async function readAndPlan(context: ServerContext, fileName: string, file: Blob) {
  const list = await readStudentList(fileName, Buffer.from(await file.arrayBuffer()), context.today);
  return { list, plan: planImport(list.students, await loadExistingRecords(context, list.students)) };
}

export function fingerprintOf({ students, siblings }: ImportPlan): string {
  const hash = createHash('sha256').update(JSON.stringify(siblings));
  for (const student of students) hash.update(JSON.stringify({ ...student, stored: student.stored?.id }));
  return hash.digest('hex');
}

const newParentsOf = ({ parents }: PlannedStudent) =>
  parents.filter(({ linked }) => !linked).map(({ name, phone }) => compact([name, phone]).join(', '));

export const previewImport: Handler<'previewImport'> = async ({ file, file_name, language }, context) => {
  const { list, plan } = await readAndPlan(context, file_name, file);
  const [created, present] = partition(plan.students, ({ stored }) => stored === null);
  const changed = present
    .map((student) => ({
      name: student.listed.facts.name,
      class_name: student.class_name,
      changes: [
        ...student.changes,
        ...newParentsOf(student).map((to): ImportChange => ({ field: 'parent', from: null, to })),
      ],
    }))
    .filter(({ changes }) => changes.length > 0);
  const inNewClasses = plan.students.filter(({ class_id }) => class_id === null);
  return {
    fingerprint: fingerprintOf(plan),
    created: created.map((student) => ({
      name: student.listed.facts.name,
      number: numbersOf(student.listed.facts).join(' / '),
      class_name: student.class_name,
      parents: newParentsOf(student),
    })),
    changed,
    unchanged: present.length - changed.length,
    inactive: list.inactive,
    without_parent: plan.students.filter(({ parents, stored }) => !parents[0] && !stored?.parent_ids[0]).length,
    new_classes: Object.values(groupBy(inNewClasses, ({ listed }) => listed.room.key))
      .map((members) => ({ name: members[0]?.class_name ?? '', students: members.length }))
      .sort(byName),
    siblings: plan.siblings,
    problems: [...list.faults, ...plan.faults].map((fault) => describeFault(fault, language)),
    unread_sheets: list.unreadSheets,
    unread_columns: list.unreadColumns,
  };
};
