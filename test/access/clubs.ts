import type { AccessTable } from './table';

export const clubs: AccessTable = {};
