import type { History } from './history';

export const attendanceHistory: History = () => Promise.resolve();
