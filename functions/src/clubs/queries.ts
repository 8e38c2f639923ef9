import { listOf } from '@rehal/domain';

/** Two, so that one is left when the latest is the one being changed. */
export const lastMeetingsHeld = listOf('club_meetings', {
  where: { club_id: '==', cancelled: '==' },
  orderBy: { date: 'desc' },
  limit: 2,
});

const IN_TERM = { academic_year: '==', semester: '==' } as const;

export const meetingsOfClubInTerm = listOf('club_meetings', { where: { club_id: '==', ...IN_TERM } });
export const achievementsOfClubInTerm = listOf('club_achievements', { where: { club_id: '==', ...IN_TERM } });
export const resultsOfClubInTerm = listOf('club_results', { where: { club_id: '==', ...IN_TERM } });
export const resultsOfStudentsInTerm = listOf('club_results', { where: { student_id: 'in', ...IN_TERM } });
