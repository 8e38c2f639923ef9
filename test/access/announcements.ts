import type { AccessTable } from './table';

export const announcements: AccessTable = {};
