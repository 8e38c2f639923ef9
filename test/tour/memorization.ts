import type { MemorizationRoutes } from '../../src/screens/memorization/routes';
import type { Tour } from './stop';

export const memorization: Tour<MemorizationRoutes> = {};
