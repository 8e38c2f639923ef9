import type { GradesRoutes } from '../../src/screens/grades/routes';
import type { Tour } from './stop';

export const grades: Tour<GradesRoutes> = {};
