import type { RecordsRoutes } from '../../src/screens/records/routes';
import type { Tour } from './stop';

export const records: Tour<RecordsRoutes> = {};
