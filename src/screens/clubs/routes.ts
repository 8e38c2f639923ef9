import type { InboxTargets, RouteTable } from '../../navigation/types';

export type ClubsRoutes = Record<never, never>;

export const routes: RouteTable<ClubsRoutes> = {};

export const inboxTargets: InboxTargets = {};
