import { listOf } from '@rehal/domain';

/** Two, since one of them may be the log that is being changed. */
export const latestOfTrack = listOf('memorization_logs', {
  where: { student_id: '==', track: '==' },
  orderBy: { date: 'desc', created_at: 'desc' },
  limit: 2,
});

export const studentsLogsBetween = listOf('memorization_logs', {
  where: { student_id: 'in', date: 'between' },
  orderBy: { date: 'desc', created_at: 'desc' },
});

export const circleLogsBetween = listOf('memorization_logs', { where: { circle_id: '==', date: 'between' } });
