import { listOf } from '@rehal/domain';

export const teacherAgendaBetween = listOf('agenda_entries', {
  where: { teacher_id: '==', taught_at: 'between' },
  // The order of the app's list, so that one index serves both.
  orderBy: { taught_at: 'desc' },
});
