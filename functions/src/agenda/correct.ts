import type { AgendaEntry } from '@rehal/domain';
import { audit } from '../core/audit';
import { need } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { needUploads } from '../media/uploads';

export const correctAgendaEntry: Handler<'correctAgendaEntry'> = ({ id, revision, ...content }, context) => {
  const { db, caller, now } = context;
  return db.transaction(async (tx) => {
    const ref = db.ref('agenda_entries', id);
    const stored = await need(ref, tx);
    if (!isNewEdit(stored, revision, content)) return stored;
    const added = content.photo_urls.filter((path) => !stored.photo_urls.includes(path));
    await needUploads(db, { collection: 'agenda_entries', record: id }, added, tx);

    const corrected: AgendaEntry = {
      ...stored,
      ...content,
      updated_at: now,
      revision: revision + 1,
      base_revision: revision,
      // With no draft named, a late retry from the teacher's phone cannot undo this.
      draft_id: null,
      corrected_by_name: caller.name,
    };
    tx.set(ref, corrected);
    const { topic, material, notes, photo_urls } = stored;
    audit(context, tx, { type: 'agenda_entries', id }, { before: { topic, material, notes, photo_urls } });
    return corrected;
  });
};
