import type { RouteTable } from '../../navigation/types';

export type EnrolmentRoutes = Record<never, never>;

export const routes: RouteTable<EnrolmentRoutes> = {};
