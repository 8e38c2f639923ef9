import { listOf } from '@rehal/domain';

const newestFirst = { orderBy: { created_at: 'desc' }, limit: 20 } as const;

export const documentsOfStudent = listOf('documents', { where: { owner_student_id: '==' }, ...newestFirst });
export const documentsOfType = listOf('documents', { where: { type: 'in' }, ...newestFirst });
