import { listOf } from '@rehal/domain';

const BY_NAME = { orderBy: { name: 'asc' }, limit: 30 } as const;

export const activeWithRole = listOf('users', { where: { roles: 'array-contains', active: '==' } });
export const everyAccount = listOf('users', BY_NAME);
export const accountsWithRole = listOf('users', { where: { roles: 'array-contains' }, ...BY_NAME });
export const accountsMatching = listOf('users', { where: { search_keys: 'array-contains' }, ...BY_NAME });
export const accountsOfFamily = listOf('users', { where: { student_ids: 'array-contains' } });
export const oneWithRole = listOf('users', { where: { roles: 'array-contains' }, limit: 1 });
