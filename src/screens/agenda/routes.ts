import type { RouteTable } from '../../navigation/types';

export type AgendaRoutes = Record<never, never>;

export const routes: RouteTable<AgendaRoutes> = {};
