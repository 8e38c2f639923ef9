import { ANYONE, type InboxTargets, type RouteTable } from '../../navigation/types';

export type CalendarRoutes = {
  Calendar: { day?: string } | undefined;
};

export const routes: RouteTable<CalendarRoutes> = {
  Calendar: { path: 'kegiatan', roles: ANYONE },
};

export const inboxTargets: InboxTargets = {
  calendar_day: ({ target_id }) => ['Calendar', { day: target_id }],
};
