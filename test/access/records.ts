import type { AccessTable } from './table';

export const records: AccessTable = {};
