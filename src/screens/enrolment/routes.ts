import FileUp from 'lucide-react-native/icons/file-up';
import Ticket from 'lucide-react-native/icons/ticket';
import { i18n } from '../../locales';
import { STAFF, type RouteTable } from '../../navigation/types';

export type EnrolmentRoutes = { ImportStudents: undefined; SignInSlips: undefined };

export const routes: RouteTable<EnrolmentRoutes> = {
  ImportStudents: {
    path: 'impor-siswa',
    roles: STAFF,
    tile: { icon: FileUp, label: () => i18n.t('enrolment:title') },
  },
  SignInSlips: {
    path: 'slip-masuk',
    roles: STAFF,
    tile: { icon: Ticket, label: () => i18n.t('enrolment:slips.title') },
  },
};
