import type { AccessTable } from './table';

export const school: AccessTable = {};
