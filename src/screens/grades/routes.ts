import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, type RouteTable } from '../../navigation/types';

export type GradesRoutes = {
  Gradebook: undefined;
  ScoreGrid: { classId: string; id: string };
  /** The chosen child's, unless the link names a student. */
  ChildGrades: { studentId?: string } | undefined;
};

export const routes: RouteTable<GradesRoutes> = {
  Gradebook: {
    path: 'penilaian',
    roles: EMPLOYEES,
    tile: { icon: GraduationCap, label: () => i18n.t('grades:book') },
  },
  ScoreGrid: { path: 'penilaian/:classId/:id', roles: EMPLOYEES },
  ChildGrades: {
    path: 'nilai/:studentId?',
    roles: [...FAMILIES, ...STAFF],
    tile: { icon: GraduationCap, label: () => i18n.t('grades:title') },
  },
};
