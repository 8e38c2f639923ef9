import type { InboxTargets, RouteTable } from '../../navigation/types';

export type FinanceRoutes = Record<never, never>;

export const routes: RouteTable<FinanceRoutes> = {};

export const inboxTargets: InboxTargets = {};
