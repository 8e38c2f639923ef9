import type { AnnouncementsRoutes } from '../../src/screens/announcements/routes';
import type { Tour } from './stop';

export const announcements: Tour<AnnouncementsRoutes> = {};
