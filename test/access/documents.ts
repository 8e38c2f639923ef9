import type { AccessTable } from './table';

export const documents: AccessTable = {};
