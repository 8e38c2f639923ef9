import Medal from 'lucide-react-native/icons/medal';
import Tent from 'lucide-react-native/icons/tent';
import { i18n } from '../../locales';
import { ANYONE, EMPLOYEES, FAMILIES, type InboxTargets, type RouteTable } from '../../navigation/types';
import { AddMembersPage } from './AddMembersPage';
import { AwardFormPage } from './AwardFormPage';
import { AwardPage } from './AwardPage';
import { ChildClubsPage } from './ChildClubsPage';
import { ClassResultsPage } from './ClassResultsPage';
import { ClubFormPage } from './ClubFormPage';
import { ClubPage } from './ClubPage';
import { ClubsPage } from './ClubsPage';
import { EndMembersPage } from './EndMembersPage';
import { MeetingFormPage } from './MeetingFormPage';
import { MeetingPage } from './MeetingPage';
import { MembersPage } from './MembersPage';
import { ResultsPage } from './ResultsPage';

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
  Clubs: { path: 'ekskul', roles: ANYONE, screen: () => ClubsPage, tile },
  Club: { path: 'ekskul/:id', roles: ANYONE, screen: () => ClubPage },
  ClubForm: { path: 'atur-ekskul', roles: EMPLOYEES, screen: () => ClubFormPage },
  ClubMembers: { path: 'ekskul/:id/anggota', roles: EMPLOYEES, screen: () => MembersPage },
  ClubAddMembers: { path: 'ekskul/:id/tambah-anggota', roles: EMPLOYEES, screen: () => AddMembersPage },
  ClubEndMembers: { path: 'ekskul/:id/akhiri-anggota', roles: EMPLOYEES, screen: () => EndMembersPage },
  ClubMeeting: { path: 'ekskul/:clubId/pertemuan/:id', roles: EMPLOYEES, screen: () => MeetingPage },
  ClubMeetingForm: { path: 'ekskul/:clubId/catat-pertemuan', roles: EMPLOYEES, screen: () => MeetingFormPage },
  ClubAward: { path: 'prestasi/:id', roles: ANYONE, screen: () => AwardPage },
  ClubAwardForm: { path: 'ekskul/:clubId/catat-prestasi', roles: EMPLOYEES, screen: () => AwardFormPage },
  ClubResults: { path: 'ekskul/:id/nilai', roles: EMPLOYEES, screen: () => ResultsPage },
  ClassClubResults: {
    path: 'nilai-ekskul',
    roles: EMPLOYEES,
    screen: () => ClassResultsPage,
    tile: { icon: Medal, label: () => i18n.t('clubs:classes.title') },
  },
  ChildClubs: { path: 'ekskul-anak', roles: FAMILIES, screen: () => ChildClubsPage, tile },
};

export const inboxTargets: InboxTargets = {
  club: ({ target_id }) => ['Club', { id: target_id }],
  club_request: ({ target_id }) => ['ClubMembers', { id: target_id }],
  club_achievement: ({ target_id }) => ['ClubAward', { id: target_id }],
  club_result: ({ target_id }) => ['ChildClubs', { term: target_id }],
};
