import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';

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
  Circles: { path: 'halaqah', roles: EMPLOYEES, tile },
  CircleDay: { path: 'halaqah/:id', roles: EMPLOYEES },
  CircleMembers: { path: 'halaqah/:id/anggota', roles: STAFF },
  CircleAddMembers: { path: 'halaqah/:id/tambah', roles: STAFF },
  HifzFollowUp: { path: 'tahfidz/pantauan', roles: EMPLOYEES },
  HifzMaterials: { path: 'tahfidz/materi', roles: STAFF },
  HifzStudentSearch: { path: 'tahfidz/siswa', roles: EMPLOYEES },
  HifzTargets: { path: 'tahfidz/target', roles: STAFF },
  StudentMemorization: { path: 'tahfidz/siswa/:id', roles: EMPLOYEES },
  ChildMemorization: { path: 'tahfidz', roles: FAMILIES, tile },
};

export const inboxTargets: InboxTargets = { memorization: () => ['ChildMemorization', undefined] };
