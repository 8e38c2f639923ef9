import { clubMemberId, clubMemberTermId, clubTermId } from '@rehal/domain';
import { CAST, classId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import * as query from '../../src/services/clubs/queries';
import { AISYAH, AWARD, CLASSMATE, CLUB, club_id, foundClub, goodResults, meetingOn } from '../server/clubsSetup';
import type { TestSchool } from '../support/school';
import { EMPLOYEES, EVERYONE, FAMILY, queryRow, STAFF, type AccessTable } from './table';

const ADVISORS = ['staff', 'teacher'] as const;
const SCHOOL_AND_FAMILY = [...EMPLOYEES, ...FAMILY];
const term = { academic_year: '2026/2027', semester: 2 } as const;
const date = '2027-01-11';
const member = { club_id, student_id: AISYAH };
const meeting = meetingOn(date);
const cancellation = { id: meeting.id, club_id, revision: 0, date, reason: 'Hujan' };
const picture = () => boardPicture(0, 40, 30);

type Step = (school: TestSchool) => Promise<unknown>;
const emptyClub: Step = (school) => foundClub(school, []);
const withMember: Step = (school) => foundClub(school);
const asked: Step = (school) => school.as('student').run('askToJoinClub', { ...member, attempt: 'first' });
const met: Step = (school) => school.as('teacher').run('saveClubMeeting', meeting);
const cancelled: Step = (school) => school.as('teacher').run('cancelClubMeeting', cancellation);
const won: Step = (school) => school.as('teacher').run('saveClubAchievement', AWARD);
const published: Step = (school) => school.as('teacher').run('saveClubResults', goodResults(school, true));

const after =
  <T>(steps: Step[], outcome: T) =>
  async (school: TestSchool) => {
    for (const step of steps) await step(school);
    return outcome;
  };

export const clubs: AccessTable = {
  collections: {
    clubs: { arrange: after([emptyClub], club_id), allowed: EVERYONE },
    club_members: { arrange: after([withMember], clubMemberId(club_id, AISYAH)), allowed: SCHOOL_AND_FAMILY },
    club_rosters: { arrange: after([withMember], club_id), allowed: EMPLOYEES },
    club_requests: { arrange: after([emptyClub, asked], clubMemberId(club_id, AISYAH)), allowed: SCHOOL_AND_FAMILY },
    club_meetings: { arrange: after([withMember, met], meeting.id), allowed: SCHOOL_AND_FAMILY },
    club_registers: { arrange: after([withMember, met], clubTermId(club_id, term)), allowed: EMPLOYEES },
    club_attendance: {
      arrange: after([withMember, met], clubMemberTermId(club_id, term, AISYAH)),
      allowed: SCHOOL_AND_FAMILY,
    },
    club_achievements: { arrange: after([withMember, won], AWARD.id), allowed: EVERYONE },
    club_result_drafts: { arrange: after([withMember, published], clubTermId(club_id, term)), allowed: EMPLOYEES },
    club_results: {
      arrange: after([withMember, published], clubMemberTermId(club_id, term, AISYAH)),
      allowed: SCHOOL_AND_FAMILY,
    },
  },
  queries: [
    queryRow(query.everyClub, {}, EVERYONE),
    queryRow(query.clubsById, { id: [club_id] }, EVERYONE),
    queryRow(query.clubsByIdOnWeekday, { id: [club_id], weekday: 1 }, EVERYONE),
    queryRow(query.advisedClubsOnWeekday, { advisor_ids: CAST.teacher.id, weekday: 1 }, EVERYONE),
    queryRow(query.currentMemberships, { student_id: AISYAH, current: true }, SCHOOL_AND_FAMILY),
    queryRow(query.membershipsOfStudents, { student_id: [AISYAH] }, SCHOOL_AND_FAMILY),
    queryRow(query.membershipsOfStudents, { student_id: [AISYAH, CLASSMATE] }, EMPLOYEES),
    queryRow(query.requestsToClub, { club_id, status: 'pending' }, EMPLOYEES),
    queryRow(query.meetingsOfClub, { club_id }, EMPLOYEES),
    queryRow(query.meetingsOfClubsInTerm, { club_id: [club_id], ...term }, EMPLOYEES),
    queryRow(query.clubAttendanceInTerm, { student_id: AISYAH, ...term }, SCHOOL_AND_FAMILY),
    queryRow(query.achievementsOfClub, { club_id }, EVERYONE),
    queryRow(query.achievementsOfStudent, { student_ids: AISYAH }, EVERYONE),
    queryRow(query.clubResultsInTerm, { student_id: [AISYAH], ...term }, SCHOOL_AND_FAMILY),
    queryRow(query.clubResultsInTerm, { student_id: [AISYAH, CLASSMATE], ...term }, EMPLOYEES),
  ],
  commands: {
    saveClub: { arrange: after([emptyClub], { ...CLUB, revision: 1, place: 'Aula' }), allowed: ADVISORS },
    removeClub: { arrange: after([withMember], { id: club_id }), allowed: STAFF },
    addClubMembers: {
      arrange: after([emptyClub], { club_id, student_ids: [AISYAH], class_ids: [classId(2)], from: date }),
      allowed: ADVISORS,
    },
    editClubMember: {
      arrange: after([withMember], { ...member, office: 'Ketua', from: date, to: null }),
      allowed: ADVISORS,
    },
    endClubMemberships: {
      arrange: after([withMember], { club_id, student_ids: [AISYAH], to: date }),
      allowed: ADVISORS,
    },
    askToJoinClub: { arrange: after([emptyClub], { ...member, attempt: 'first' }), allowed: ['student'] },
    withdrawClubRequest: { arrange: after([emptyClub, asked], member), allowed: ['student'] },
    answerClubRequest: {
      arrange: after([emptyClub, asked], { ...member, accept: true, reason: '' }),
      allowed: ADVISORS,
    },
    saveClubMeeting: { arrange: after([withMember], meeting), allowed: ADVISORS },
    cancelClubMeeting: { arrange: after([withMember], cancellation), allowed: ADVISORS },
    restoreClubMeeting: {
      arrange: after([withMember, cancelled], { id: meeting.id, club_id, revision: 1 }),
      allowed: ADVISORS,
    },
    saveClubAchievement: { arrange: after([withMember], AWARD), allowed: ADVISORS },
    removeClubAchievement: { arrange: after([withMember, won], { id: AWARD.id, club_id }), allowed: ADVISORS },
    saveClubResults: { arrange: (school) => after([withMember], goodResults(school, true))(school), allowed: ADVISORS },
    printClubReport: { arrange: after([emptyClub], { club_id, term }), allowed: ADVISORS },
    exportClubResults: { arrange: () => ({ class_ids: [classId(1)], term }), allowed: ['staff', 'teacher'] },
  },
  media: {
    clubs: {
      async arrange(school) {
        const picture_url = await school.as('staff').upload('clubs', club_id, picture());
        await foundClub(school, [], { picture_url });
        return picture_url;
      },
      uploaders: ADVISORS,
      readers: EVERYONE,
    },
    club_meetings: {
      async arrange(school) {
        await foundClub(school);
        const path = await school.as('teacher').upload('club_meetings', meeting.id, picture());
        await school.as('teacher').run('saveClubMeeting', { ...meeting, photo_urls: [path] });
        return path;
      },
      uploaders: ADVISORS,
      readers: SCHOOL_AND_FAMILY,
    },
    club_achievements: {
      async arrange(school) {
        await foundClub(school);
        const certificate_url = await school.as('teacher').upload('club_achievements', AWARD.id, picture());
        await school.as('teacher').run('saveClubAchievement', { ...AWARD, certificate_url });
        return certificate_url;
      },
      uploaders: ADVISORS,
      readers: EVERYONE,
    },
  },
};
