import { clubMemberId, clubMemberTermId, clubTurnout, plusDays, type Term } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CAST } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';
import {
  addMembers,
  AISYAH,
  BAGAS,
  CLASSMATE,
  club_id,
  foundClub,
  inboxTitles,
  meetingOn,
  termNow,
} from './clubsSetup';

const IN_MARCH = '2027-03-15T01:00:00.000Z';
const mondayOfWeek = (week: number) => plusDays('2027-01-04', 7 * (week - 1));

async function turnoutOf(school: TestSchool, studentId: string, term: Term = termNow(school)) {
  const { marks } = await need(school.db.ref('club_attendance', clubMemberTermId(club_id, term, studentId)));
  return clubTurnout(marks, await need(school.db.ref('club_members', clubMemberId(club_id, studentId))));
}

test('joins after meeting 4 of 10, one later meeting is cancelled, attends 4: 4 of 5, 80.0%', async () => {
  const school = await testSchool({ clock: IN_MARCH });
  const advisor = school.as('teacher');
  await foundClub(school, [CLASSMATE]);
  await addMembers(school, [AISYAH], plusDays(mondayOfWeek(4), 1));
  for (const week of range(1, 11))
    await advisor.run(
      'saveClubMeeting',
      meetingOn(mondayOfWeek(week), { [AISYAH]: week === 9 ? 'sick' : 'present', [CLASSMATE]: 'present' }),
    );
  await advisor.run('cancelClubMeeting', { ...meetingOn(mondayOfWeek(7)), revision: 1, reason: 'Hujan' });

  expect(await turnoutOf(school, AISYAH)).toEqual({ present: 4, total: 5, rate: 80.0 });
  expect(await turnoutOf(school, CLASSMATE)).toEqual({ present: 9, total: 9, rate: 100 });
  expect(Object.keys(await everythingStored(school)).filter((path) => /^(student_)?attendance/.test(path))).toEqual([]);
});

test('someone who leaves and rejoins is not absent in between, and keeps their history', async () => {
  const school = await testSchool({ clock: IN_MARCH });
  const advisor = school.as('teacher');
  await foundClub(school);
  await advisor.run('saveClubMeeting', meetingOn('2027-01-04'));
  // The advisor hears of the leaving only after marking one absence.
  await advisor.run('saveClubMeeting', meetingOn('2027-01-11', { [AISYAH]: 'absent' }));
  await advisor.run('endClubMemberships', { club_id, student_ids: [AISYAH], to: '2027-01-05' });
  await advisor.run('saveClubMeeting', meetingOn('2027-01-18', { [AISYAH]: 'absent' }));
  await expectRefusal(
    advisor.run('editClubMember', { club_id, student_id: AISYAH, office: 'Ketua', from: '2027-01-01', to: null }),
    'stale',
  );
  await addMembers(school, [AISYAH], '2027-01-25');
  await advisor.run('saveClubMeeting', meetingOn('2027-01-25'));

  expect(await turnoutOf(school, AISYAH)).toEqual({ present: 2, total: 2, rate: 100 });
  expect(await list(school.db.all('club_members'))).toMatchObject([
    {
      spans: [
        { from: '2027-01-01', to: '2027-01-05' },
        { from: '2027-01-25', to: null },
      ],
    },
  ]);
});

test('a day is logged once, a late retry undoes no correction, and a new date moves the marks', async () => {
  const school = await testSchool();
  const advisor = school.as('teacher');
  const first = meetingOn('2027-01-04', { [AISYAH]: 'absent', [BAGAS]: 'present' });
  await foundClub(school);
  await advisor.run('saveClubMeeting', first);
  await expectRefusal(school.as('staff').run('saveClubMeeting', { ...first, id: 'again' }), 'club-day-taken');
  await expectRefusal(advisor.run('saveClubMeeting', meetingOn('2027-01-12')), 'future-date');
  await expectRefusal(advisor.run('saveClubMeeting', meetingOn('2026-06-29')), 'club-term-closed');

  await advisor.run('saveClubMeeting', { ...first, revision: 1, date: '2026-12-28', marks: { [AISYAH]: 'present' } });
  await expectRefusal(advisor.run('saveClubMeeting', first), 'club-meeting-stored');
  await expectRefusal(advisor.run('saveClubMeeting', { ...first, revision: 1 }), 'stale');
  await advisor.run('editClubMember', { club_id, student_id: AISYAH, office: '', from: '2026-12-01', to: null });
  await advisor.run('saveClubMeeting', { ...first, revision: 2, date: '2026-12-28', marks: { [AISYAH]: 'present' } });

  expect(await turnoutOf(school, AISYAH)).toMatchObject({ total: 0 });
  expect(await turnoutOf(school, AISYAH, { academic_year: '2026/2027', semester: 1 })).toMatchObject({
    present: 1,
    total: 1,
  });
  expect(await list(school.db.all('club_attendance').where('student_id', '==', BAGAS))).toEqual([]);
  expect(await need(school.db.ref('clubs', club_id))).toMatchObject({ last_met_on: '2026-12-28' });
});

test('a correction keeps the marks that it did not tap, and a member who was not shown stays unmarked', async () => {
  const school = await testSchool();
  const meeting = { ...meetingOn('2027-01-04', { [AISYAH]: 'absent' }), shown_ids: [AISYAH, CLASSMATE] };
  await foundClub(school, [AISYAH, CLASSMATE, BAGAS]);
  await school.as('teacher').run('saveClubMeeting', meeting);
  await school.as('staff').run('saveClubMeeting', { ...meeting, revision: 1, topic: 'Sandi', marks: {} });
  expect((await list(school.db.all('club_registers'))).map(({ rows }) => rows)).toEqual([
    { [AISYAH]: 'A', [CLASSMATE]: 'H' },
  ]);
});

test('members and parents are told of a cancellation once, and again when it is taken back', async () => {
  const school = await testSchool();
  const off = { id: 'off', club_id, revision: 0, date: '2027-01-18', reason: 'Ujian' };
  await foundClub(school);
  await school.as('teacher').run('cancelClubMeeting', off);
  await school.as('staff').run('cancelClubMeeting', { ...off, id: 'off-too' });
  for (const { id } of [CAST.student, CAST.parent])
    expect(await inboxTitles(school, id)).toEqual(['Pertemuan Pramuka dibatalkan']);
  expect(await inboxTitles(school, CAST.otherParent.id)).toEqual([]);
  expect(await need(school.db.ref('clubs', club_id))).toMatchObject({
    cancelled_days: ['2027-01-18'],
    last_met_on: null,
  });

  await school.as('teacher').run('restoreClubMeeting', { ...off, revision: 1 });
  expect(await inboxTitles(school, CAST.parent.id)).toEqual(['Pertemuan Pramuka tidak jadi batal']);
  expect(await need(school.db.ref('clubs', club_id))).toMatchObject({ cancelled_days: [], last_met_on: null });
  expect(await list(school.db.all('club_meetings'))).toEqual([]);
});

test('a cancellation that is retried with a different date is refused', async () => {
  const school = await testSchool();
  const advisor = school.as('teacher');
  const cancellation = { id: 'cancellation', club_id, revision: 0, date: '2027-01-18', reason: 'Ujian' };
  await foundClub(school);
  await advisor.run('cancelClubMeeting', cancellation);
  await expectRefusal(advisor.run('cancelClubMeeting', { ...cancellation, date: '2027-01-25' }), 'club-meeting-stored');
});

test('a meeting with six photos is refused', async () => {
  const school = await testSchool();
  const advisor = school.as('teacher');
  const meeting = meetingOn('2027-01-04');
  await foundClub(school, []);
  const photo_urls = await Promise.all(
    range(6).map((variant) => advisor.upload('club_meetings', meeting.id, boardPicture(variant, 40, 30))),
  );
  await expect(advisor.run('saveClubMeeting', { ...meeting, photo_urls })).rejects.toMatchObject({
    reason: 'too-many',
    facts: { max: 5 },
  });
});
