import { listOf } from '@rehal/domain';

export const entriesOfStudent = listOf('discipline_entries', {
  where: { student_id: '==' },
  orderBy: { date: 'desc' },
  limit: 15,
});
