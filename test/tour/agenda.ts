import { list } from '@rehal/functions/core/database';
import { CAST } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import type { AgendaRoutes } from '../../src/screens/agenda/routes';
import { teacherAgendaBefore } from '../../src/services/agenda/queries';
import type { Tour } from './stop';

async function latestEntry({ db, today }: School) {
  const [entry] = await list(db.query(teacherAgendaBefore, { teacher_id: CAST.teacher.id, taught_at: today() }));
  if (!entry) throw new Error('The school has no agenda history.');
  return entry;
}

export const agenda: Tour<AgendaRoutes> = {
  Agenda: { as: ['teacher'] },
  AllAgenda: { as: ['staff'] },
  AgendaForLesson: {
    as: ['teacher', 'staff'],
    params: (school) => latestEntry(school).then(({ session_id, date }) => ({ session: session_id, date })),
  },
  AgendaCorrection: { as: ['staff'], params: (school) => latestEntry(school).then(({ id }) => ({ id })) },
};
