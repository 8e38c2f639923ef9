import { useSession } from '../../context/session';
import { useLongCommand } from '../commands';
import { useList, usePagedList } from '../reads';
import { announcementsFor, everyAnnouncement, newestAnnouncements, newestAnnouncementsFor } from './queries';

/** Staff see them all; anyone else, those addressed to any of their roles. */
export function useNoticeBoard() {
  const { account, role } = useSession();
  const { audience_keys } = account;
  return usePagedList(role === 'staff' ? everyAnnouncement : announcementsFor, { audience_keys });
}

export function useNewestAnnouncements() {
  const { account, role } = useSession();
  const { audience_keys } = account;
  return useList(role === 'staff' ? newestAnnouncements : newestAnnouncementsFor, { audience_keys });
}

export const usePublishAnnouncement = () => useLongCommand('publishAnnouncement', ['announcements', 'notifications']);
export const useWithdrawAnnouncement = () => useLongCommand('withdrawAnnouncement', ['announcements', 'notifications']);
