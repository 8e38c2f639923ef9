import { clubMemberId, clubMemberTermId, clubTermId, type CollectionName } from '@rehal/domain';
import { expect, test } from 'vitest';
import { meetingsOfClubsInTerm } from '../../src/services/clubs/queries';
import { fetchList, fetchRecord } from '../../src/services/firestoreReads';
import { AISYAH, CLASSMATE, CLUB, club_id, foundClub, goodResults, meetingOn, termNow } from '../server/clubsSetup';
import { expectRefusal, testSchool } from '../support/school';
import { clientOf, isPermitted } from './client';

test("a parent gets neither another member's marks nor an unpublished result; another club's advisor cannot write", async () => {
  const school = await testSchool();
  const term = termNow(school);
  const meeting = meetingOn('2027-01-04', { [AISYAH]: 'present', [CLASSMATE]: 'absent' });
  await foundClub(school, [AISYAH, CLASSMATE]);
  await school.as('teacher').run('saveClubMeeting', meeting);
  await school.as('teacher').run('saveClubResults', goodResults(school, false));
  const parent = clientOf(school, await school.as('parent').token());
  const mayRead = (name: CollectionName, id: string) => isPermitted(fetchRecord(parent, name, id));

  expect(await mayRead('club_attendance', clubMemberTermId(club_id, term, AISYAH))).toBe(true);
  expect(await mayRead('club_attendance', clubMemberTermId(club_id, term, CLASSMATE))).toBe(false);
  expect(await mayRead('club_result_drafts', clubTermId(club_id, term))).toBe(false);
  expect(await fetchRecord(parent, 'club_results', clubMemberTermId(club_id, term, AISYAH))).toBeNull();
  expect(await fetchRecord(parent, 'club_members', clubMemberId('futsal', AISYAH))).toBeNull();
  expect(await fetchList(parent, meetingsOfClubsInTerm, { club_id: [club_id], ...term })).toHaveLength(1);
  expect(await isPermitted(fetchList(parent, meetingsOfClubsInTerm, { club_id: [club_id, 'futsal'], ...term }))).toBe(
    false,
  );

  const rival = school.as('otherTeacher');
  await school.as('staff').run('saveClub', { ...CLUB, id: 'futsal', advisor_ids: [rival.uid] });
  await expectRefusal(rival.run('saveClubMeeting', meetingOn('2027-01-11')), 'not-authorized');
  await expectRefusal(rival.run('saveClubMeeting', { ...meeting, club_id: 'futsal', revision: 1 }), 'not-authorized');
});
