import type { History } from './history';

export const announcementsHistory: History = () => Promise.resolve();
