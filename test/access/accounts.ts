import type { AccessTable } from './table';

export const accounts: AccessTable = {};
