import type { History } from './history';

export const memorizationHistory: History = () => Promise.resolve();
