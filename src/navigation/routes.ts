import * as accounts from '../screens/accounts/routes';
import * as agenda from '../screens/agenda/routes';
import * as announcements from '../screens/announcements/routes';
import * as assignments from '../screens/assignments/routes';
import * as attendance from '../screens/attendance/routes';
import * as calendar from '../screens/calendar/routes';
import * as clubs from '../screens/clubs/routes';
import * as documents from '../screens/documents/routes';
import * as enrolment from '../screens/enrolment/routes';
import * as finance from '../screens/finance/routes';
import * as grades from '../screens/grades/routes';
import * as memorization from '../screens/memorization/routes';
import * as records from '../screens/records/routes';
import * as school from '../screens/school/routes';
import type { InboxTargets, RouteTable } from './types';

export type TopicRoutes = accounts.AccountsRoutes &
  agenda.AgendaRoutes &
  announcements.AnnouncementsRoutes &
  assignments.AssignmentsRoutes &
  attendance.AttendanceRoutes &
  calendar.CalendarRoutes &
  clubs.ClubsRoutes &
  documents.DocumentsRoutes &
  enrolment.EnrolmentRoutes &
  finance.FinanceRoutes &
  grades.GradesRoutes &
  memorization.MemorizationRoutes &
  records.RecordsRoutes &
  school.SchoolRoutes;

export type RouteName = keyof TopicRoutes;

export const ROUTE_TABLE: RouteTable<TopicRoutes> = {
  ...accounts.routes,
  ...agenda.routes,
  ...announcements.routes,
  ...assignments.routes,
  ...attendance.routes,
  ...calendar.routes,
  ...clubs.routes,
  ...documents.routes,
  ...enrolment.routes,
  ...finance.routes,
  ...grades.routes,
  ...memorization.routes,
  ...records.routes,
  ...school.routes,
};

export const INBOX_TARGETS: InboxTargets = {
  ...announcements.inboxTargets,
  ...assignments.inboxTargets,
  ...attendance.inboxTargets,
  ...calendar.inboxTargets,
  ...clubs.inboxTargets,
  ...documents.inboxTargets,
  ...finance.inboxTargets,
  ...memorization.inboxTargets,
  ...records.inboxTargets,
};
