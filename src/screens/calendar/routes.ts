import type { InboxTargets, RouteTable } from '../../navigation/types';

export type CalendarRoutes = Record<never, never>;

export const routes: RouteTable<CalendarRoutes> = {};

export const inboxTargets: InboxTargets = {};
