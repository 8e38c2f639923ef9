import type { RouteTable } from '../../navigation/types';

export type AccountsRoutes = Record<never, never>;

export const routes: RouteTable<AccountsRoutes> = {};
