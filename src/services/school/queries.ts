import { listOf } from '@rehal/domain';

export const classesOfYear = listOf('classes', { where: { academic_year: '==' } });
export const studentsEverInClass = listOf('students', { where: { class_ids: 'array-contains' } });
export const studentsById = listOf('students', { where: { id: 'in' } });
export const studentsMatching = listOf('students', {
  where: { search_keys: 'array-contains' },
  orderBy: { name: 'asc' },
  limit: 30,
});
export const lessonsOfClass = listOf('sessions', { where: { class_id: '==' } });
export const lessonsOfTeacher = listOf('sessions', { where: { teacher_id: '==', academic_year: '==' } });
export const childrenOfParent = listOf('students', { where: { parent_ids: 'array-contains' } });

export const oneOpenClass = listOf('classes', { where: { academic_year: '==', archived: '==' }, limit: 1 });
export const oneStudent = listOf('students', { where: { active: '==' }, limit: 1 });
export const oneLesson = listOf('sessions', { where: { academic_year: '==' }, limit: 1 });
