import type { History } from './history';

export const gradesHistory: History = () => Promise.resolve();
