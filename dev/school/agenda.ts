import type { History } from './history';

export const agendaHistory: History = () => Promise.resolve();
