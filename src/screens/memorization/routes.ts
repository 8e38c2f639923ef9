import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';
import { CircleDayPage } from './circle/CircleDayPage';
import { CirclesPage } from './circle/CirclesPage';
import { FollowUpPage } from './circle/FollowUpPage';
import { ChildHifzPage } from './progress/ChildHifzPage';
import { StudentHifzPage } from './progress/StudentHifzPage';
import { StudentSearchPage } from './progress/StudentSearchPage';
import { AddMembersPage } from './setup/AddMembersPage';
import { MembersPage } from './setup/MembersPage';
import { OtherMaterialsPage } from './setup/OtherMaterialsPage';
import { TargetsPage } from './setup/TargetsPage';

export type MemorizationRoutes = {
  Circles: undefined;
  CircleDay: { id: string };
  CircleMembers: { id: string };
  CircleAddMembers: { id: string };
  /** Across all of one's circles unless `circle` names one. */
  HifzFollowUp: { circle?: string; concern?: string } | undefined;
  HifzMaterials: undefined;
  HifzStudentSearch: undefined;
  HifzTargets: undefined;
  StudentMemorization: { id: string };
  ChildMemorization: undefined;
};

const tile = { icon: BookOpenText, label: () => i18n.t('memorization:title') };

export const routes: RouteTable<MemorizationRoutes> = {
  Circles: { path: 'halaqah', roles: EMPLOYEES, screen: () => CirclesPage, tile },
  CircleDay: { path: 'halaqah/:id', roles: EMPLOYEES, screen: () => CircleDayPage },
  CircleMembers: { path: 'halaqah/:id/anggota', roles: STAFF, screen: () => MembersPage },
  CircleAddMembers: { path: 'halaqah/:id/tambah', roles: STAFF, screen: () => AddMembersPage },
  HifzFollowUp: { path: 'tahfidz/pantauan', roles: EMPLOYEES, screen: () => FollowUpPage },
  HifzMaterials: { path: 'tahfidz/materi', roles: STAFF, screen: () => OtherMaterialsPage },
  HifzStudentSearch: { path: 'tahfidz/siswa', roles: EMPLOYEES, screen: () => StudentSearchPage },
  HifzTargets: { path: 'tahfidz/target', roles: STAFF, screen: () => TargetsPage },
  StudentMemorization: { path: 'tahfidz/siswa/:id', roles: EMPLOYEES, screen: () => StudentHifzPage },
  ChildMemorization: { path: 'tahfidz', roles: FAMILIES, screen: () => ChildHifzPage, tile },
};

export const inboxTargets: InboxTargets = { memorization: () => ['ChildMemorization', undefined] };
