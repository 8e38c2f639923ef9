import type { InboxItem } from '@rehal/domain';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { asUser } from '../calls';
import { useCommand } from '../commands';
import { useCache, useCount, usePagedList } from '../reads';
import { inboxOf, unreadOf } from './queries';

export const useInbox = () => usePagedList(inboxOf, { user_id: useSession().account.id });
export const useUnreadTotal = () => useCount(unreadOf, { user_id: useSession().account.id, read: false }).data ?? 0;
export const useReadInbox = () => useCommand('readInbox', ['notifications']);

/** Offline, the item simply stays unread. */
export function useMarkRead() {
  const { firebase } = useServices();
  const cache = useCache();
  return (item: InboxItem) =>
    void asUser(firebase, () => updateDoc(doc(firebase.firestore, 'notifications', item.id), { read: true })).then(
      () => cache.refresh('notifications'),
      () => undefined,
    );
}
