import type { AnnouncementsRoutes } from '../../src/screens/announcements/routes';
import type { Tour } from './stop';

export const announcements: Tour<AnnouncementsRoutes> = {
  Announcements: { as: ['staff', 'parent'] },
  OneAnnouncement: { as: ['staff', 'parent'], params: () => ({ id: 'parents-meeting' }) },
  AnnouncementEditor: { as: ['staff'] },
};
