import { Problem, type CommandInput } from '@rehal/domain';
import { difference } from 'es-toolkit';
import { audit } from '../core/audit';
import { read } from '../core/database';
import { runRef } from '../core/runs';
import type { Handler } from '../core/topic';
import { openClassesOf } from '../school/lookups';
import { entriesOf, partsOf } from './entries';
import { fingerprintOf, readAndPlan } from './preview';
import { classKey } from './reader/classNames';

export const confirmImport: Handler<'confirmImport'> = async (
  { id, file, file_name, fingerprint, sibling_phones },
  context,
) => {
  const { db, school } = context;
  const firstPartRef = db.ref('import_parts', `${id}_0`);
  if (await read(firstPartRef)) return;

  const { plan } = await readAndPlan(context, file_name, file);
  if (fingerprintOf(plan) !== fingerprint) throw new Problem('preview-outdated');
  const proposed = plan.siblings.map(({ phone }) => phone);
  const { classes, entries } = entriesOf(context, id, plan.students, new Set(difference(proposed, sibling_phones)));
  const [firstPart, ...otherParts] = partsOf(entries).map((partEntries, index) => ({
    id: `${id}_${index}`,
    import_id: id,
    entries: partEntries,
  }));
  if (!firstPart) throw new Problem('nothing-to-import');

  // The first part is written last: an import exists once it is there.
  await Promise.all(otherParts.map((part) => db.ref('import_parts', part.id).set(part)));
  await db.transaction(async (tx) => {
    const [confirmed, openClasses] = await Promise.all([
      read(firstPartRef, tx),
      openClassesOf(db, school.academic_year, tx),
    ]);
    if (confirmed) return;
    if (openClasses.some((classroom) => classes.has(classKey(classroom)))) throw new Problem('preview-outdated');
    for (const classroom of classes.values()) tx.set(db.ref('classes', classroom.id), classroom);
    tx.set(firstPartRef, firstPart);
    // Home can then resume the import even if the first `runImport` request never arrives.
    const importRunRef = runRef(db, 'runImport', id);
    tx.set(importRunRef, {
      id: importRunRef.id,
      command: 'runImport',
      input: JSON.stringify({ id, file_name } satisfies CommandInput<'runImport'>),
      label: file_name,
      by: context.caller.id,
      started_at: context.now,
      cursor: '',
      done: 0,
      total: otherParts.length + 1,
      finished: false,
    });
    audit(
      context,
      tx,
      { type: 'import_parts', id },
      { name: file_name, students: entries.length, classes: classes.size },
    );
  });
};
