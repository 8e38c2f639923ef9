import type { AgendaRoutes } from '../../src/screens/agenda/routes';
import type { Tour } from './stop';

export const agenda: Tour<AgendaRoutes> = {};
