import {
  clubMemberId,
  clubTimesClash,
  spanHolds,
  type Club,
  type ClubRosterLine,
  type CollectionName,
} from '@rehal/domain';
import { useToday } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList, useOptionalRecord } from '../reads';
import { useClassLessons, useFamilyStudents } from '../school/directory';
import { useClubs } from './profiles';
import { currentMemberships, requestsToClub } from './queries';

const MEMBERSHIP: CollectionName[] = ['clubs', 'club_rosters', 'club_members', 'club_requests'];
const NOBODY: ClubRosterLine[] = [];

export const useClubRoster = (clubId: string | null) =>
  derive(useOptionalRecord('club_rosters', clubId), (roster) => roster?.members ?? NOBODY);

export const useClubMembership = (clubId: string, studentId: string | null) =>
  useOptionalRecord('club_members', studentId && clubMemberId(clubId, studentId));

export const useCurrentMemberships = (studentId: string | null) =>
  useList(currentMemberships, studentId ? { student_id: studentId, current: true } : null);

export const useOwnClubRequest = (clubId: string, studentId: string | null) =>
  useOptionalRecord('club_requests', studentId && clubMemberId(clubId, studentId));

/** First come, first. */
export const usePendingClubRequests = (clubId: string) =>
  derive(useList(requestsToClub, { club_id: clubId, status: 'pending' }), (all) =>
    [...all].sort((a, b) => (a.asked_at < b.asked_at ? -1 : 1)),
  );

/** The names of the student's clubs and lessons that overlap this club's weekly time. */
export function useClubClashes(club: Club, studentId: string) {
  const today = useToday();
  const family = useFamilyStudents();
  const lessons = useClassLessons(family.data?.find(({ id }) => id === studentId)?.class_id);
  return derive(together({ family, lessons, clubs: useClubs(), joined: useCurrentMemberships(studentId) }), (week) =>
    [
      ...week.clubs.filter(({ id }) => week.joined.some(({ club_id }) => club_id === id)),
      ...week.lessons
        .filter((lesson) => spanHolds(lesson, today))
        .map((lesson) => ({ ...lesson, name: lesson.subject })),
    ]
      .filter((other) => clubTimesClash(club, other))
      .map(({ name }) => name),
  );
}

export const useAddClubMembers = () => useCommand('addClubMembers', MEMBERSHIP);
export const useEditClubMember = () => useCommand('editClubMember', MEMBERSHIP);
export const useEndClubMemberships = () => useCommand('endClubMemberships', MEMBERSHIP);
export const useAskToJoinClub = () => useCommand('askToJoinClub', MEMBERSHIP);
export const useWithdrawClubRequest = () => useCommand('withdrawClubRequest', MEMBERSHIP);
export const useAnswerClubRequest = () => useCommand('answerClubRequest', MEMBERSHIP);
