import type { AccessTable } from './table';

export const calendar: AccessTable = {};
