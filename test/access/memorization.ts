import type { AccessTable } from './table';

export const memorization: AccessTable = {};
