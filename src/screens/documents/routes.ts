import type { InboxTargets, RouteTable } from '../../navigation/types';

export type DocumentsRoutes = Record<never, never>;

export const routes: RouteTable<DocumentsRoutes> = {};

export const inboxTargets: InboxTargets = {};
