import type { AccessTable } from './table';

export const enrolment: AccessTable = {};
