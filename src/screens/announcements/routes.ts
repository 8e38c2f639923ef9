import Megaphone from 'lucide-react-native/icons/megaphone';
import { i18n } from '../../locales';
import { ANYONE, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';

export type AnnouncementsRoutes = {
  Announcements: undefined;
  OneAnnouncement: { id: string };
  AnnouncementEditor: { id?: string } | undefined;
};

export const routes: RouteTable<AnnouncementsRoutes> = {
  Announcements: {
    path: 'pengumuman',
    roles: ANYONE,
    tile: { icon: Megaphone, label: () => i18n.t('announcements:title') },
  },
  OneAnnouncement: { path: 'pengumuman/:id', roles: ANYONE },
  AnnouncementEditor: { path: 'tulis-pengumuman/:id?', roles: STAFF },
};

export const inboxTargets: InboxTargets = {
  announcement: ({ target_id }) => ['OneAnnouncement', { id: target_id }],
};
