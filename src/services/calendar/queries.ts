import { listOf } from '@rehal/domain';

export const eventsOfMonth = listOf('events', { where: { months: 'array-contains' } });
