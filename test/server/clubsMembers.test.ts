import { clubMemberId, type Problem } from '@rehal/domain';
import { refreshClubRosters, refreshTodaysRosters } from '@rehal/functions/clubs/rosterUpkeep';
import { openContext } from '@rehal/functions/core/context';
import { list, need, read } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId } from '../../dev/school/cast';
import { expectRefusal, testSchool, type TestSchool } from '../support/school';
import {
  addMembers,
  AISYAH,
  AWARD,
  BAGAS,
  CLASSMATE,
  CLUB,
  club_id,
  foundClub,
  goodResults,
  inboxTitles,
  meetingOn,
} from './clubsSetup';

const storedClub = ({ db }: TestSchool) => read(db.ref('clubs', club_id));
const membershipOf = ({ db }: TestSchool, id: string) => read(db.ref('club_members', clubMemberId(club_id, id)));
const parentKeys = async ({ db }: TestSchool) => (await need(db.ref('users', CAST.parent.id))).audience_keys;

test('two requests accepted at once for the last place give one member; the other is refused as full', async () => {
  const school = await testSchool();
  await foundClub(school, [], { capacity: 1 });
  await school.as('student').run('askToJoinClub', { club_id, student_id: AISYAH, attempt: 'a' });
  await school.as('otherStudent').run('askToJoinClub', { club_id, student_id: BAGAS, attempt: 'b' });
  const accept = (by: string, student_id: string) =>
    school
      .as(by)
      .run('answerClubRequest', { club_id, student_id, accept: true, reason: '' })
      .then(
        () => 'accepted',
        (problem: Problem) => problem.reason,
      );

  expect((await Promise.all([accept('teacher', AISYAH), accept('staff', BAGAS)])).sort()).toEqual([
    'accepted',
    'club-full',
  ]);
  expect(await list(school.db.all('club_members'))).toHaveLength(1);
  expect(await storedClub(school)).toMatchObject({ member_count: 1 });
  const told = await Promise.all([CAST.student, CAST.otherStudent].map(({ id }) => inboxTitles(school, id)));
  expect(told.flat()).toEqual(['Diterima di Pramuka']);
});

test('a declined student is told, a late retry does not ask again, and a closed club takes no request', async () => {
  const school = await testSchool();
  await foundClub(school, []);
  const ask = (attempt: string) => school.as('student').run('askToJoinClub', { club_id, student_id: AISYAH, attempt });
  await ask('first');
  expect(await inboxTitles(school, CAST.teacher.id)).toEqual(['Permintaan bergabung: Pramuka']);
  await school
    .as('teacher')
    .run('answerClubRequest', { club_id, student_id: AISYAH, accept: false, reason: 'Bentrok' });
  await ask('first');
  expect(await list(school.db.all('club_requests'))).toMatchObject([{ status: 'declined', reason: 'Bentrok' }]);
  expect(await inboxTitles(school, CAST.student.id)).toEqual(['Belum diterima di Pramuka']);

  await school.as('teacher').run('saveClub', { ...CLUB, revision: 1, open: false });
  await expectRefusal(ask('second'), 'club-closed');
});

test('a class of 40 joins whole or not at all', async () => {
  const school = await testSchool({ classSizes: [40, 2, 2] });
  await foundClub(school, [BAGAS], { capacity: 40 });
  const addClass = () =>
    school
      .as('teacher')
      .run('addClubMembers', { club_id, student_ids: [AISYAH], class_ids: [classId(1)], from: '2027-01-04' });
  await expect(addClass()).rejects.toMatchObject({ reason: 'club-short-of-places', facts: { left: 39, wanted: 40 } });
  expect(await membershipOf(school, AISYAH)).toBeNull();

  await school.as('staff').run('saveClub', { ...CLUB, revision: 1, capacity: '41' });
  await addClass();
  expect(await storedClub(school)).toMatchObject({ member_count: 41 });
  expect(await parentKeys(school)).toContain('club:pramuka');
  await expectRefusal(school.as('staff').run('saveClub', { ...CLUB, revision: 2, capacity: 40 }), 'club-capacity-low');
});

test('an advisor can neither found a club nor change its advisors', async () => {
  const school = await testSchool();
  await expectRefusal(school.as('teacher').run('saveClub', CLUB), 'not-authorized');
  await foundClub(school, []);
  const advisor_ids = [CAST.teacher.id, CAST.otherTeacher.id];
  await expectRefusal(school.as('teacher').run('saveClub', { ...CLUB, revision: 1, advisor_ids }), 'not-authorized');
});

test('a student added by mistake leaves no trace, and a club with no history is deleted', async () => {
  const school = await testSchool();
  await foundClub(school, []);
  await addMembers(school, [AISYAH], '2027-01-11');
  await school.as('teacher').run('endClubMemberships', { club_id, student_ids: [AISYAH], to: '2027-01-11' });
  expect(await membershipOf(school, AISYAH)).toBeNull();
  expect(await parentKeys(school)).not.toContain('club:pramuka');

  expect(await school.as('staff').run('removeClub', { id: club_id })).toEqual({ archived: false });
  expect(await storedClub(school)).toBeNull();
});

test("a club with history is archived when removed, and its members' records stay", async () => {
  const school = await testSchool();
  await foundClub(school);
  await school.as('teacher').run('saveClubMeeting', meetingOn('2027-01-04'));
  await school.as('teacher').run('saveClubAchievement', AWARD);
  await school.as('teacher').run('saveClubResults', goodResults(school, true));

  expect(await school.as('staff').run('removeClub', { id: club_id })).toEqual({ archived: true });
  expect(await storedClub(school)).toMatchObject({ archived: true, member_count: 0 });
  expect(await membershipOf(school, AISYAH)).toMatchObject({
    current: false,
    spans: [{ from: '2027-01-01', to: '2027-01-11' }],
  });
  for (const kept of [
    'club_meetings',
    'club_attendance',
    'club_achievements',
    'club_results',
    'discipline_entries',
  ] as const)
    expect(await list(school.db.all(kept)), kept).toHaveLength(1);
  expect(await parentKeys(school)).toContain('club:pramuka');
  await expectRefusal(addMembers(school, [BAGAS]), 'club-archived');
});

test("a member stays in the club in a new class, and a leaver's membership ends on their last day", async () => {
  const school = await testSchool();
  await foundClub(school, [AISYAH, CLASSMATE]);
  const class_history = [{ class_id: classId(1), from: '2026-07-01', to: '2027-01-08' }];
  await school.db.ref('students', AISYAH).update({ class_id: classId(2), class_name: 'XI-1' });
  await school.db.ref('students', CLASSMATE).update({ active: false, class_history });
  await refreshClubRosters(await openContext(school.server.parts), [AISYAH, CLASSMATE]);

  expect((await need(school.db.ref('club_rosters', club_id))).members).toMatchObject([
    { id: AISYAH, class_name: 'XI-1', spans: [{ to: null }] },
    { id: CLASSMATE, spans: [{ to: '2027-01-08' }] },
  ]);
  expect(await membershipOf(school, CLASSMATE)).toMatchObject({ current: false });
  expect(await storedClub(school)).toMatchObject({ member_count: 1 });
  await expectRefusal(addMembers(school, [CLASSMATE]), 'club-student-left');
});

test("the daily job restores a family's access after an interrupted admission", async () => {
  const school = await testSchool();
  const audience_keys = await parentKeys(school);
  await foundClub(school);
  await school.db.ref('users', CAST.parent.id).update({ audience_keys });

  await refreshTodaysRosters(await openContext(school.server.parts));
  expect(await parentKeys(school)).toContain('club:pramuka');
});

test("a withdrawn request is removed from the advisor's inbox", async () => {
  const school = await testSchool();
  await foundClub(school, []);
  await school.as('student').run('askToJoinClub', { club_id, student_id: AISYAH, attempt: 'first' });
  await school.as('student').run('withdrawClubRequest', { club_id, student_id: AISYAH });
  expect(await inboxTitles(school, CAST.teacher.id)).toEqual([]);
});
