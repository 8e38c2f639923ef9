import type { InboxTargets, RouteTable } from '../../navigation/types';

export type AnnouncementsRoutes = Record<never, never>;

export const routes: RouteTable<AnnouncementsRoutes> = {};

export const inboxTargets: InboxTargets = {};
