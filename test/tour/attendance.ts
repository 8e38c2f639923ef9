import type { AttendanceRoutes } from '../../src/screens/attendance/routes';
import type { Tour } from './stop';

export const attendance: Tour<AttendanceRoutes> = {};
