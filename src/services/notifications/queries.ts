import { listOf } from '@rehal/domain';

export const inboxOf = listOf('notifications', {
  where: { user_id: '==' },
  orderBy: { created_at: 'desc' },
  limit: 20,
});
export const unreadOf = listOf('notifications', { where: { user_id: '==', read: '==' } });
export const newInInbox = listOf('notifications', {
  where: { user_id: '==', created_at: '>' },
  orderBy: { created_at: 'desc' },
  limit: 3,
});
