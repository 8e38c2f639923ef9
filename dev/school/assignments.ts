import type { History } from './history';

export const assignmentsHistory: History = () => Promise.resolve();
