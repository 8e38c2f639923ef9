import type { History } from './history';

export const documentsHistory: History = () => Promise.resolve();
