import type { AccessTable } from './table';

export const assignments: AccessTable = {};
