import type { InboxTargets, RouteTable } from '../../navigation/types';

export type AttendanceRoutes = Record<never, never>;

export const routes: RouteTable<AttendanceRoutes> = {};

export const inboxTargets: InboxTargets = {};
