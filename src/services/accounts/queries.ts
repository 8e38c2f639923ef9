import { listOf } from '@rehal/domain';

export const activeWithRole = listOf('users', { where: { roles: 'array-contains', active: '==' } });
