import type { ClubsRoutes } from '../../src/screens/clubs/routes';
import type { Tour } from './stop';

export const clubs: Tour<ClubsRoutes> = {};
