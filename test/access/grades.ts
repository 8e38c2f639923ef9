import type { AccessTable } from './table';

export const grades: AccessTable = {};
