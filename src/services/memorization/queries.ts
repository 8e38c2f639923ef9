import { listOf } from '@rehal/domain';

export const everyCircle = listOf('circles', { where: { archived: '==' } });
export const circlesOfTeacher = listOf('circles', { where: { teacher_ids: 'array-contains', archived: '==' } });
export const progressOfCircle = listOf('memorization_progress', { where: { circle_id: '==' } });
export const everyOtherMaterial = listOf('memorization_materials');
export const classesAmong = listOf('classes', { where: { id: 'in' } });
export const recitalLogsOf = listOf('memorization_logs', {
  where: { student_id: '==' },
  orderBy: { date: 'desc', created_at: 'desc' },
  limit: 10,
});
