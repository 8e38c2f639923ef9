import type { RouteTable } from '../../navigation/types';

export type GradesRoutes = Record<never, never>;

export const routes: RouteTable<GradesRoutes> = {};
