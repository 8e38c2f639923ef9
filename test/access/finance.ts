import type { AccessTable } from './table';

export const finance: AccessTable = {};
