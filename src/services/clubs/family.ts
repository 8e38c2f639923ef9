import {
  byName,
  clubTurnout,
  getClubOfficeInTerm,
  isInClubOn,
  termSpan,
  wasInClubDuring,
  type Term,
} from '@rehal/domain';
import { useSchool } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { useList, usePagedList } from '../reads';
import { useCurrentMemberships } from './members';
import {
  clubAttendanceInTerm,
  clubResultsInTerm,
  clubsById,
  meetingsOfClubsInTerm,
  membershipsOfStudents,
} from './queries';

/** One child's semester: each club with attendance and result, and the meetings of the days when they belonged. */
export function useChildClubs(studentId: string, term: Term) {
  const semester = termSpan(useSchool(), term);
  const memberships = derive(useList(membershipsOfStudents, { student_id: [studentId] }), (all) =>
    all.filter((member) => wasInClubDuring(member, semester)),
  );
  const attendance = useList(clubAttendanceInTerm, { student_id: studentId, ...term });
  const results = useList(clubResultsInTerm, { student_id: [studentId], ...term });
  // Home has cached the current memberships. They are usually the semester's, which saves a round trip.
  const currentMemberships = useCurrentMemberships(studentId);
  const ids = (memberships.data ?? currentMemberships.data)?.map(({ club_id }) => club_id).sort();
  const clubs = useList(clubsById, ids ? { id: ids } : null);
  const meetings = usePagedList(meetingsOfClubsInTerm, ids ? { club_id: ids, ...term } : null);

  const joined = derive(together({ memberships, attendance, results, clubs }), (found) =>
    [...found.clubs].sort(byName).flatMap((club) => {
      const isOfClub = ({ club_id }: { club_id: string }) => club_id === club.id;
      const member = found.memberships.find(isOfClub);
      if (!member) return [];
      const marks = found.attendance.find(isOfClub)?.marks ?? [];
      const office = getClubOfficeInTerm(member, term);
      return [
        { club, member, office, marks, turnout: clubTurnout(marks, member), result: found.results.find(isOfClub) },
      ];
    }),
  );
  const timeline = derive(together({ joined, meetings }), (found) =>
    found.meetings.flatMap((meeting) => {
      const own = found.joined.find(({ club }) => club.id === meeting.club_id);
      if (!own || !isInClubOn(own.member, meeting.date)) return [];
      const mark = own.marks.find(({ meeting_id }) => meeting_id === meeting.id)?.mark;
      return [{ id: meeting.id, meeting, clubName: own.club.name, mark }];
    }),
  );
  return { joined, timeline: { ...timeline, loadMore: meetings.loadMore } };
}

export type JoinedClub = NonNullable<ReturnType<typeof useChildClubs>['joined']['data']>[number];
