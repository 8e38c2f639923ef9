import type { FinanceRoutes } from '../../src/screens/finance/routes';
import type { Tour } from './stop';

export const finance: Tour<FinanceRoutes> = {};
