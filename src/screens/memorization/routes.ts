import type { InboxTargets, RouteTable } from '../../navigation/types';

export type MemorizationRoutes = Record<never, never>;

export const routes: RouteTable<MemorizationRoutes> = {};

export const inboxTargets: InboxTargets = {};
