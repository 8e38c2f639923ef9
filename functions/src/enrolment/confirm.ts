import { Problem } from '@rehal/domain';
import { difference } from 'es-toolkit';
import { audit } from '../core/audit';
import { read } from '../core/database';
import type { Handler } from '../core/topic';
import { openClassesOf } from '../school/lookups';
import { entriesOf, partsOf } from './entries';
import { fingerprintOf, readAndPlan } from './preview';
import { classKey } from './reader/classNames';

export const confirmImport: Handler<'confirmImport'> = async ({ id, file, fingerprint, sibling_phones }, context) => {
  const { db, school } = context;
  const firstRef = db.ref('import_parts', `${id}_0`);
  if (await read(firstRef)) return;

  const { plan } = await readAndPlan(context, file);
  if (fingerprintOf(plan) !== fingerprint) throw new Problem('preview-outdated');
  const proposed = plan.siblings.map(({ phone }) => phone);
  const { classes, entries } = entriesOf(context, id, plan.students, new Set(difference(proposed, sibling_phones)));
  const [first, ...rest] = partsOf(entries).map((some, index) => ({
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
