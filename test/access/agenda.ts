import type { AccessTable } from './table';

export const agenda: AccessTable = {};
