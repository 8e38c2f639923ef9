import type { AssignmentsRoutes } from '../../src/screens/assignments/routes';
import type { Tour } from './stop';

export const assignments: Tour<AssignmentsRoutes> = {};
