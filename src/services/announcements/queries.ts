import { listOf } from '@rehal/domain';

const ADDRESSED = { where: { audience_keys: 'array-contains-any' } } as const;
const PINNED_FIRST = { orderBy: { pinned: 'desc', published_at: 'desc' }, limit: 15 } as const;
const LATEST_THREE = { orderBy: { published_at: 'desc' }, limit: 3 } as const;

export const everyAnnouncement = listOf('announcements', PINNED_FIRST);
export const announcementsFor = listOf('announcements', { ...ADDRESSED, ...PINNED_FIRST });
export const newestAnnouncements = listOf('announcements', LATEST_THREE);
export const newestAnnouncementsFor = listOf('announcements', { ...ADDRESSED, ...LATEST_THREE });
