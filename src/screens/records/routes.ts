import type { InboxTargets, RouteTable } from '../../navigation/types';

export type RecordsRoutes = Record<never, never>;

export const routes: RouteTable<RecordsRoutes> = {};

export const inboxTargets: InboxTargets = {};
