import type { AccountsRoutes } from '../../src/screens/accounts/routes';
import type { Tour } from './stop';

export const accounts: Tour<AccountsRoutes> = {};
