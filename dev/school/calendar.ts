import type { History } from './history';

export const calendarHistory: History = () => Promise.resolve();
