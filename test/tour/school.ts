import type { SchoolRoutes } from '../../src/screens/school/routes';
import type { Tour } from './stop';

export const school: Tour<SchoolRoutes> = {};
