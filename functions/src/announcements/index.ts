import { audienceKeys, byName, EVERY_ROLE, type SchoolAnnouncement } from '@rehal/domain';
import type { announcementsCommands } from '@rehal/domain/announcements/commands';
import { isEqual, pick, uniq } from 'es-toolkit';
import { need, read } from '../core/database';
import { isNewEdit } from '../core/edits';
import { runRef } from '../core/runs';
import type { Handler, ServerTopic } from '../core/topic';
import { needUploads } from '../media/uploads';
import { settleInboxes } from './delivery';

const SEEN_IN_INBOXES = ['title', 'body', 'audience_keys'] as const;

const deliveryId = ({ id, inbox_revision }: SchoolAnnouncement) => `${id}_${inbox_revision}`;

const publishAnnouncement: Handler<'publishAnnouncement'> = async ({ id, revision, ...typed }, context) => {
  const { db, caller, now } = context;
  const audience_roles = EVERY_ROLE.filter((role) => typed.audience_roles.includes(role));
  const classes = await Promise.all(uniq(typed.class_ids).map((classId) => need(db.ref('classes', classId))));
  const class_ids = classes.sort(byName).map((room) => room.id);
  // Staff belong to no class.
  const audience_keys = audience_roles.flatMap((role) => audienceKeys([role], role === 'staff' ? [] : class_ids));
  const fields = { ...typed, audience_roles, class_ids, audience_keys };

  const announcement = await db.transaction(async (tx) => {
    const ref = db.ref('announcements', id);
    const stored = await read(ref, tx);
    if (!isNewEdit(stored, revision, fields) && stored) return stored;
    await needUploads(db, { collection: 'announcements', record: id }, [fields.attachment_url], tx);
    const leavesInboxes = stored && isEqual(pick(stored, SEEN_IN_INBOXES), pick(fields, SEEN_IN_INBOXES));
    const next: SchoolAnnouncement = {
      ...(stored ?? { id, author_id: caller.id, author_name: caller.name, published_at: now }),
      ...fields,
      class_names: classes.map(({ name }) => name),
      revision: revision + 1,
      inbox_revision: leavesInboxes ? stored.inbox_revision : revision + 1,
    };
    tx.set(ref, next);
    if (stored && !leavesInboxes) tx.delete(runRef(db, 'publishAnnouncement', deliveryId(stored)));
    return next;
  });
  return settleInboxes(context, id, announcement, { id: deliveryId(announcement), label: announcement.title });
};

const withdrawAnnouncement: Handler<'withdrawAnnouncement'> = async ({ id }, context) => {
  const { db } = context;
  await db.transaction(async (tx) => {
    const ref = db.ref('announcements', id);
    const stored = await read(ref, tx);
    if (!stored) return;
    tx.delete(ref);
    tx.delete(runRef(db, 'publishAnnouncement', deliveryId(stored)));
    // A form left open can publish the same id again after a first withdrawal.
    tx.delete(runRef(db, 'withdrawAnnouncement', id));
  });
  return settleInboxes(context, id, null, { id, label: 'Hapus pengumuman' });
};

export const announcements: ServerTopic<typeof announcementsCommands> = {
  handlers: { publishAnnouncement, withdrawAnnouncement },
  media: {
    announcements: {
      mayUpload: ({ isStaff }) => isStaff,
      mayRead: ({ caller }, { audience_keys }) => audience_keys.some((key) => caller.audience_keys.includes(key)),
      pathsOf: ({ attachment_url }) => [attachment_url],
    },
  },
};
