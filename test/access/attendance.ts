import type { AccessTable } from './table';

export const attendance: AccessTable = {};
