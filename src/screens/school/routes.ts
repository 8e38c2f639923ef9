import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import DoorOpen from 'lucide-react-native/icons/door-open';
import School from 'lucide-react-native/icons/school';
import Users from 'lucide-react-native/icons/users';
import { i18n } from '../../locales';
import { STAFF, type RouteTable } from '../../navigation/types';

export type SchoolRoutes = {
  Students: undefined;
  StudentFile: { id: string };
  NewStudent: { classId?: string } | undefined;
  EditStudent: { id: string };
  Classes: undefined;
  TimetableEditor: undefined;
  Subjects: undefined;
  SchoolSettings: undefined;
  NewTerm: undefined;
  NewYear: undefined;
};

export const routes: RouteTable<SchoolRoutes> = {
  Students: {
    path: 'data-siswa',
    roles: STAFF,
    tile: { icon: Users, label: () => i18n.t('school:students.title') },
  },
  StudentFile: { path: 'data-siswa/:id', roles: STAFF },
  NewStudent: { path: 'siswa-baru', roles: STAFF },
  EditStudent: { path: 'data-siswa/:id/ubah', roles: STAFF },
  Classes: {
    path: 'kelas',
    roles: STAFF,
    tile: { icon: DoorOpen, label: () => i18n.t('school:classes.title') },
  },
  TimetableEditor: {
    path: 'susun-jadwal',
    roles: STAFF,
    tile: { icon: CalendarClock, label: () => i18n.t('school:timetable.title') },
  },
  Subjects: {
    path: 'mata-pelajaran',
    roles: STAFF,
    tile: { icon: BookOpen, label: () => i18n.t('school:subjects.title') },
  },
  SchoolSettings: {
    path: 'madrasah',
    roles: STAFF,
    tile: { icon: School, label: () => i18n.t('school:settings.title') },
  },
  NewTerm: {
    path: 'semester-baru',
    roles: STAFF,
    tile: { icon: CalendarSync, label: () => i18n.t('school:term.title') },
  },
  NewYear: { path: 'tahun-ajaran-baru', roles: STAFF },
};
