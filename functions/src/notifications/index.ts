import type { notificationsCommands } from '@rehal/domain/notifications/commands';
import { need } from '../core/database';
import type { Handler, ServerTopic } from '../core/topic';
import { notifyOnce } from './notify';

const readInbox: Handler<'readInbox'> = ({ through }, { db, caller }) =>
  db.transaction(async (tx) => {
    const unread = await tx.get(db.all('notifications').where('user_id', '==', caller.id).where('read', '==', false));
    for (const item of unread.docs) if (item.data().created_at <= through) tx.update(item.ref, { read: true });
  });

const sendNotice: Handler<'sendNotice'> = async ({ id, user_id, ...words }, context) => {
  await need(context.db.ref('users', user_id));
  const notice = { key: `notice_${id}`, target: { type: 'notice', id }, words: { id: words, en: words } };
  await notifyOnce(context, [{ to: { user_id, role: null, student_id: null }, notice }]);
};

export const notifications: ServerTopic<typeof notificationsCommands> = { handlers: { readInbox, sendNotice } };
