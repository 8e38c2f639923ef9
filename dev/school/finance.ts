import type { History } from './history';

export const financeHistory: History = () => Promise.resolve();
