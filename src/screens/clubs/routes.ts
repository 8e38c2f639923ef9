import Medal from 'lucide-react-native/icons/medal';
import Tent from 'lucide-react-native/icons/tent';
import { i18n } from '../../locales';
import { ANYONE, EMPLOYEES, FAMILIES, type InboxTargets, type RouteTable } from '../../navigation/types';

export type ClubsRoutes = {
  Clubs: undefined;
  Club: { id: string };
  ClubForm: { id?: string } | undefined;
  ClubMembers: { id: string };
  ClubAddMembers: { id: string };
  ClubEndMembers: { id: string };
  ClubMeeting: { clubId: string; id: string };
  ClubMeetingForm: { clubId: string; id?: string };
  ClubAward: { id: string };
  ClubAwardForm: { clubId: string; id?: string };
  ClubResults: { id: string };
  ClassClubResults: undefined;
  ChildClubs: { term?: string } | undefined;
};

const tile = { icon: Tent, label: () => i18n.t('clubs:title') };

export const routes: RouteTable<ClubsRoutes> = {
  Clubs: { path: 'ekskul', roles: ANYONE, tile },
  Club: { path: 'ekskul/:id', roles: ANYONE },
  ClubForm: { path: 'atur-ekskul', roles: EMPLOYEES },
  ClubMembers: { path: 'ekskul/:id/anggota', roles: EMPLOYEES },
  ClubAddMembers: { path: 'ekskul/:id/tambah-anggota', roles: EMPLOYEES },
  ClubEndMembers: { path: 'ekskul/:id/akhiri-anggota', roles: EMPLOYEES },
  ClubMeeting: { path: 'ekskul/:clubId/pertemuan/:id', roles: EMPLOYEES },
  ClubMeetingForm: { path: 'ekskul/:clubId/catat-pertemuan', roles: EMPLOYEES },
  ClubAward: { path: 'prestasi/:id', roles: ANYONE },
  ClubAwardForm: { path: 'ekskul/:clubId/catat-prestasi', roles: EMPLOYEES },
  ClubResults: { path: 'ekskul/:id/nilai', roles: EMPLOYEES },
  ClassClubResults: {
    path: 'nilai-ekskul',
    roles: EMPLOYEES,
    tile: { icon: Medal, label: () => i18n.t('clubs:classes.title') },
  },
  ChildClubs: { path: 'ekskul-anak', roles: FAMILIES, tile },
};

export const inboxTargets: InboxTargets = {
  club: ({ target_id }) => ['Club', { id: target_id }],
  club_request: ({ target_id }) => ['ClubMembers', { id: target_id }],
  club_achievement: ({ target_id }) => ['ClubAward', { id: target_id }],
  club_result: ({ target_id }) => ['ChildClubs', { term: target_id }],
};
