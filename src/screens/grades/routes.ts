import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, type RouteTable } from '../../navigation/types';
import { ChildGradesPage } from './ChildGradesPage';
import { GradebookPage } from './GradebookPage';
import { ScoreGridPage } from './ScoreGridPage';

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
    screen: () => GradebookPage,
    tile: { icon: GraduationCap, label: () => i18n.t('grades:book') },
  },
  ScoreGrid: { path: 'penilaian/:classId/:id', roles: EMPLOYEES, screen: () => ScoreGridPage },
  ChildGrades: {
    path: 'nilai/:studentId?',
    roles: [...FAMILIES, ...STAFF],
    screen: () => ChildGradesPage,
    tile: { icon: GraduationCap, label: () => i18n.t('grades:title') },
  },
};
