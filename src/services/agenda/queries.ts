import { listOf } from '@rehal/domain';

export const agendaOfDay = listOf('agenda_entries', { where: { date: '==' } });
export const teacherAgendaOfDay = listOf('agenda_entries', { where: { teacher_id: '==', date: '==' } });
export const agendaBefore = listOf('agenda_entries', {
  where: { taught_at: '<' },
  orderBy: { taught_at: 'desc' },
  limit: 12,
});
export const teacherAgendaBefore = listOf('agenda_entries', {
  where: { teacher_id: '==', taught_at: '<' },
  orderBy: { taught_at: 'desc' },
  limit: 12,
});
export const previousAgenda = listOf('agenda_entries', {
  where: { class_id: '==', subject: '==', taught_at: '<' },
  orderBy: { taught_at: 'desc' },
  limit: 1,
});
