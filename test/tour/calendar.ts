import type { CalendarRoutes } from '../../src/screens/calendar/routes';
import type { Tour } from './stop';

export const calendar: Tour<CalendarRoutes> = { Calendar: { as: ['staff', 'parent'] } };
