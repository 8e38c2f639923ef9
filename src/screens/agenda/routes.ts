import NotebookText from 'lucide-react-native/icons/notebook-text';
import { i18n } from '../../locales';
import { EMPLOYEES, STAFF, TEACHERS, type RouteTable } from '../../navigation/types';

export type AgendaRoutes = {
  Agenda: undefined;
  AllAgenda: undefined;
  AgendaForLesson: { session: string; date: string };
  AgendaCorrection: { id: string };
};

const tile = { icon: NotebookText, label: () => i18n.t('agenda:title') };

export const routes: RouteTable<AgendaRoutes> = {
  Agenda: { path: 'agenda', roles: TEACHERS, tile },
  AllAgenda: { path: 'agenda-guru', roles: STAFF, tile },
  AgendaForLesson: { path: 'agenda/:session/:date', roles: EMPLOYEES },
  AgendaCorrection: { path: 'agenda-guru/:id', roles: STAFF },
};
