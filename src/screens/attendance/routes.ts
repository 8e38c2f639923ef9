import { monthOf } from '@rehal/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Table from 'lucide-react-native/icons/table';
import UserCheck from 'lucide-react-native/icons/user-check';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, TEACHERS, type InboxTargets, type RouteTable } from '../../navigation/types';
import { CheckInsPage } from './CheckInsPage';
import { ChildMonthPage } from './ChildMonthPage';
import { ClassMonthPage, ClassSemesterPage } from './ClassRegisterPages';
import { LessonRosterPage } from './LessonRosterPage';
import { LessonsPage } from './LessonsPage';
import { SchoolTodayPage } from './SchoolTodayPage';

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
    screen: () => LessonsPage,
    tile: { icon: ClipboardCheck, label: () => i18n.t('attendance:lessons.title') },
  },
  LessonRoster: { path: 'presensi/:session/:date', roles: EMPLOYEES, screen: () => LessonRosterPage },
  ChildAttendance: {
    path: 'kehadiran',
    roles: FAMILIES,
    screen: () => ChildMonthPage,
    tile: { icon: CalendarCheck, label: () => i18n.t('attendance:child.title') },
  },
  ClassAttendance: {
    path: 'rekap-presensi',
    roles: EMPLOYEES,
    screen: () => ClassMonthPage,
    tile: { icon: Table, label: () => i18n.t('attendance:register.title') },
  },
  ClassSemesterAttendance: { path: 'rekap-presensi/semester', roles: EMPLOYEES, screen: () => ClassSemesterPage },
  SchoolToday: {
    path: 'pantauan',
    roles: STAFF,
    screen: () => SchoolTodayPage,
    tile: { icon: ClipboardCheck, label: () => i18n.t('attendance:today.title') },
  },
  TeacherAttendance: {
    path: 'kehadiran-guru',
    roles: STAFF,
    screen: () => CheckInsPage,
    tile: { icon: UserCheck, label: () => i18n.t('attendance:checkIn.title') },
  },
};

export const inboxTargets: InboxTargets = {
  attendance_day: (item) => ['ChildAttendance', { month: monthOf(item.target_id) }],
};
