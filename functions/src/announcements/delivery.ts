import type { InboxItem, RunProgress, SchoolAnnouncement } from '@rehal/domain';
import { uniq } from 'es-toolkit';
import type { CommandContext } from '../core/context';
import { list, listAmong, read, type Database } from '../core/database';
import { advanceRun } from '../core/runs';
import { inboxItemRef, notify } from '../notifications/notify';
import { createExcerpt } from './excerpt';

const INBOXES_PER_CHUNK = 300;

interface Inbox {
  user_id: string;
  isAddressed: boolean;
  held: Pick<InboxItem, 'title' | 'body'> | undefined;
}

/** Everyone in the audience but the author, and everyone who already holds an item. */
async function inboxesFor(db: Database, id: string, announcement: SchoolAnnouncement | null): Promise<Inbox[]> {
  const [audience, items] = await Promise.all([
    listAmong(announcement?.audience_keys ?? [], (keys) =>
      db.all('users').where('audience_keys', 'array-contains-any', keys).where('active', '==', true),
    ),
    list(db.all('notifications').where('target_type', '==', 'announcement').where('target_id', '==', id)),
  ]);
  const addressed = new Set(audience.map((account) => account.id).filter((each) => each !== announcement?.author_id));
  const held = new Map(items.map((item) => [item.user_id, item]));
  return uniq([...addressed, ...held.keys()]).map((user_id) => ({
    user_id,
    isAddressed: addressed.has(user_id),
    held: held.get(user_id),
  }));
}

/**
 * Makes the inboxes agree with an announcement, or with its absence. Newcomers to the audience get an unread item,
 * those outside it lose theirs, and the rest have its words corrected without a second alert.
 */
export function settleInboxes(
  context: CommandContext,
  id: string,
  announcement: SchoolAnnouncement | null,
  run: { id: string; label: string },
): Promise<RunProgress> {
  const { db } = context;
  const key = `announcement_${id}`;
  const words = announcement && { title: announcement.title, body: createExcerpt(announcement.body) };
  return advanceRun(context, {
    ...run,
    items: () => inboxesFor(db, id, announcement),
    keyOf: (inbox) => inbox.user_id,
    chunkSize: INBOXES_PER_CHUNK,
    work: (inboxes) =>
      db.transaction(async (tx) => {
        const current = await read(db.ref('announcements', id), tx);
        // A newer edit or a deletion has a run of its own.
        if (current?.inbox_revision !== announcement?.inbox_revision) return;
        for (const { user_id, isAddressed, held } of inboxes) {
          const ref = inboxItemRef(context, user_id, key);
          if (!words || !isAddressed) tx.delete(ref);
          else if (!held) {
            const notice = { key, target: { type: 'announcement', id }, words: { id: words, en: words } };
            notify(context, tx, [{ user_id, role: null, student_id: null }], notice);
          } else if (held.title !== words.title || held.body !== words.body) tx.update(ref, { ...words, en: words });
        }
      }),
  });
}
