import { listOf } from '@rehal/domain';

export const assignmentsDueBetween = listOf('assignments', { where: { due_at: 'between' } });
