import { listOf } from '@rehal/domain';

const IN_TERM = { academic_year: '==', semester: '==' } as const;
const NEWEST_FIRST = { orderBy: { date: 'desc' }, limit: 10 } as const;

export const everyClub = listOf('clubs');
export const clubsById = listOf('clubs', { where: { id: 'in' } });
export const clubsByIdOnWeekday = listOf('clubs', { where: { id: 'in', weekday: '==' } });
export const advisedClubsOnWeekday = listOf('clubs', { where: { advisor_ids: 'array-contains', weekday: '==' } });

export const currentMemberships = listOf('club_members', { where: { student_id: '==', current: '==' } });
export const membershipsOfStudents = listOf('club_members', { where: { student_id: 'in' } });
export const requestsToClub = listOf('club_requests', { where: { club_id: '==', status: '==' } });

export const meetingsOfClub = listOf('club_meetings', { where: { club_id: '==' }, ...NEWEST_FIRST });
export const meetingsOfClubsInTerm = listOf('club_meetings', { where: { club_id: 'in', ...IN_TERM }, ...NEWEST_FIRST });
export const clubAttendanceInTerm = listOf('club_attendance', { where: { student_id: '==', ...IN_TERM } });

export const achievementsOfClub = listOf('club_achievements', { where: { club_id: '==' }, ...NEWEST_FIRST });
export const achievementsOfStudent = listOf('club_achievements', {
  where: { student_ids: 'array-contains' },
  ...NEWEST_FIRST,
});

export const clubResultsInTerm = listOf('club_results', { where: { student_id: 'in', ...IN_TERM } });
