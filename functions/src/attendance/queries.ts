import { listOf } from '@rehal/domain';

export const checkInsBetween = listOf('teacher_attendance', { where: { date: 'between' }, orderBy: { date: 'asc' } });
export const everInClass = listOf('students', { where: { class_ids: 'array-contains' } });
