import { listOf } from '@rehal/domain';

export const eventsOfMonth = listOf('events', { where: { months: 'array-contains' } });
export const holidaysOfMonth = listOf('events', { where: { months: 'array-contains', type: '==' } });
export const classesOfEvents = listOf('classes', { where: { id: 'in' } });
