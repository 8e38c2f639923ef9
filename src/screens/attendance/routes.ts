import { monthOf } from '@rehal/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Table from 'lucide-react-native/icons/table';
import UserCheck from 'lucide-react-native/icons/user-check';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, TEACHERS, type InboxTargets, type RouteTable } from '../../navigation/types';

export type AttendanceRoutes = {
  Lessons: undefined;
  LessonRoster: { session: string; date: string };
  ChildAttendance: { month?: string } | undefined;
  ClassAttendance: undefined;
  ClassSemesterAttendance: { classId?: string } | undefined;
  SchoolToday: undefined;
  TeacherAttendance: undefined;
};

export const routes: RouteTable<AttendanceRoutes> = {
  Lessons: {
    path: 'presensi',
    roles: TEACHERS,
    tile: { icon: ClipboardCheck, label: () => i18n.t('attendance:lessons.title') },
  },
  LessonRoster: { path: 'presensi/:session/:date', roles: EMPLOYEES },
  ChildAttendance: {
    path: 'kehadiran',
    roles: FAMILIES,
    tile: { icon: CalendarCheck, label: () => i18n.t('attendance:child.title') },
  },
  ClassAttendance: {
    path: 'rekap-presensi',
    roles: EMPLOYEES,
    tile: { icon: Table, label: () => i18n.t('attendance:register.title') },
  },
  ClassSemesterAttendance: { path: 'rekap-presensi/semester', roles: EMPLOYEES },
  SchoolToday: {
    path: 'pantauan',
    roles: STAFF,
    tile: { icon: ClipboardCheck, label: () => i18n.t('attendance:today.title') },
  },
  TeacherAttendance: {
    path: 'kehadiran-guru',
    roles: STAFF,
    tile: { icon: UserCheck, label: () => i18n.t('attendance:checkIn.title') },
  },
};

export const inboxTargets: InboxTargets = {
  attendance_day: (item) => ['ChildAttendance', { month: monthOf(item.target_id) }],
};
