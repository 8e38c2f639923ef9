import type { History } from './history';

export const recordsHistory: History = () => Promise.resolve();
