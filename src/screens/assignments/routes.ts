import type { InboxTargets, RouteTable } from '../../navigation/types';

export type AssignmentsRoutes = Record<never, never>;

export const routes: RouteTable<AssignmentsRoutes> = {};

export const inboxTargets: InboxTargets = {};
