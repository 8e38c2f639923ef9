import type { RouteTable } from '../../navigation/types';

export type SchoolRoutes = Record<never, never>;

export const routes: RouteTable<SchoolRoutes> = {};
