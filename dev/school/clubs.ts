import type { History } from './history';

export const clubsHistory: History = () => Promise.resolve();
