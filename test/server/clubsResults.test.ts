import { list, need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId, parentId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import { pdfText, workbookOf } from '../support/files';
import { expectRefusal, testSchool } from '../support/school';
import {
  AISYAH,
  AWARD,
  BAGAS,
  CLASSMATE,
  club_id,
  foundClub,
  goodResults,
  inboxTitles,
  meetingOn,
  termNow,
} from './clubsSetup';

test("a team award saved twice gives points once each, and a removed member's are withdrawn", async () => {
  const school = await testSchool();
  const advisor = school.as('teacher');
  const points = () =>
    Promise.all(
      [AISYAH, CLASSMATE].map(async (id) => (await need(school.db.ref('discipline_totals', id))).achievement),
    );
  const team = { ...AWARD, student_ids: [AISYAH, CLASSMATE] };
  await foundClub(school, team.student_ids);
  await expectRefusal(advisor.run('saveClubAchievement', { ...AWARD, student_ids: [BAGAS] }), 'club-not-member');
  await advisor.run('saveClubAchievement', team);
  await advisor.run('saveClubAchievement', team);
  expect(await points()).toEqual([20, 20]);

  await advisor.run('saveClubAchievement', { ...team, revision: 1, student_ids: [AISYAH] });
  expect(await points()).toEqual([20, 0]);
  const entries = await list(school.db.all('discipline_entries'));
  expect(entries).toMatchObject([
    { student_id: AISYAH, points: 20, description: 'Juara 1, Lomba Pionering, tingkat Kabupaten/Kota' },
  ]);
  expect(await inboxTitles(school, CAST.parent.id)).toEqual(['Aisyah Putri Hakim meraih prestasi']);
  expect(await inboxTitles(school, parentId(1, 2))).toEqual([]);

  for (const { id } of entries) await expectRefusal(advisor.run('removeDisciplineEntry', { id }), 'entry-from-award');
  await advisor.run('removeClubAchievement', AWARD);
  expect(await points()).toEqual([0, 0]);
});

test('families get a result only when it is published, and keep it while a correction is a draft', async () => {
  const school = await testSchool();
  const advisor = school.as('teacher');
  const results = () => list(school.db.all('club_results'));
  await foundClub(school);
  await advisor.run('saveClubMeeting', meetingOn('2027-01-04'));
  await expectRefusal(
    advisor.run('saveClubResults', { ...goodResults(school, true), grades: {} }),
    'club-nothing-graded',
  );
  await advisor.run('saveClubResults', goodResults(school, false));
  expect(await results()).toEqual([]);

  await advisor.run('saveClubResults', goodResults(school, true));
  const grades = { [AISYAH]: { predicate: 'excellent', sentence: 'Teladan regu.' } } as const;
  await expectRefusal(advisor.run('saveClubResults', { ...goodResults(school, false), grades }), 'stale');
  await advisor.run('saveClubResults', { ...goodResults(school, false), revision: 1, grades });
  const sentence = 'Menunjukkan keterampilan dan sikap yang baik dalam kegiatan Pramuka. Selalu hadir.';
  expect(await results()).toMatchObject([{ predicate: 'good', sentence, present: 1, total: 1 }]);

  await advisor.run('saveClubResults', { ...goodResults(school, true), revision: 2, grades: {} });
  expect(await results()).toMatchObject([grades[AISYAH]]);
  expect(await inboxTitles(school, CAST.parent.id)).toEqual(['Nilai Pramuka: Sangat Baik']);
  await advisor.run('saveClubResults', { ...goodResults(school, true), revision: 2, grades: { [AISYAH]: null } });
  expect(await results()).toEqual([]);
});

test("the class's spreadsheet names the ungraded and those with no club; the club's report holds its photos", async () => {
  const school = await testSchool({ classSizes: [3, 2, 2] });
  const advisor = school.as('teacher');
  const term = termNow(school);
  const meeting = meetingOn('2027-01-04', { [AISYAH]: 'present', [CLASSMATE]: 'absent' });
  await foundClub(school, [AISYAH, CLASSMATE]);
  const photos = [boardPicture(), boardPicture().subarray(0, 200)];
  const photo_urls = await Promise.all(photos.map((bytes) => advisor.upload('club_meetings', meeting.id, bytes)));
  await advisor.run('saveClubMeeting', { ...meeting, photo_urls });
  await advisor.run('saveClubAchievement', AWARD);
  await advisor.run('saveClubResults', {
    ...goodResults(school, true),
    grades: { [AISYAH]: { predicate: 'good', sentence: '=1+1' } },
  });

  const [sheet] = await workbookOf(await advisor.run('exportClubResults', { class_ids: [classId(1)], term }));
  expect(sheet?.data.slice(5).map((row) => [row[2], ...row.slice(4)])).toEqual([
    ['0099260101', 'Pramuka', 'Baik', '=1+1', 1, 1],
    ['0099260102', 'Pramuka', 'Belum dinilai', null, null, null],
    ['0099260103', 'Tanpa ekstrakurikuler', null, null, null, null],
  ]);

  const report = await advisor.run('printClubReport', { club_id, term });
  const printed = await pdfText(report);
  for (const words of [
    '4 Januari 2027 Tali-temali 1 0 0 1',
    'Juara 1, Lomba Pionering',
    'Aisyah Putri Hakim X-1 1 dari 1 Baik',
    '(1 foto tidak terbaca)',
  ])
    expect(printed).toContain(words);
  expect(
    Buffer.from(report.base64, 'base64')
      .toString('latin1')
      .match(/DCTDecode/g),
  ).toHaveLength(1);
});

test("correcting an award's rank corrects the parent's inbox item", async () => {
  const school = await testSchool();
  await foundClub(school);
  await school.as('teacher').run('saveClubAchievement', AWARD);
  await school.as('teacher').run('saveClubAchievement', { ...AWARD, revision: 1, rank: 'Juara 3' });

  const inbox = await list(school.db.all('notifications').where('user_id', '==', CAST.parent.id));
  expect(inbox.map(({ body }) => body)).toEqual(['Juara 3, Lomba Pionering, tingkat Kabupaten/Kota.']);
});

test('a draft that the publisher has not seen is not published', async () => {
  const school = await testSchool();
  await foundClub(school);
  await school.as('staff').run('saveClubResults', goodResults(school, false));

  const publication = { ...goodResults(school, true), grades: {} };
  await expectRefusal(school.as('teacher').run('saveClubResults', publication), 'club-results-changed');
});

test('publishing again after another meeting updates the published attendance', async () => {
  const school = await testSchool();
  const advisor = school.as('teacher');
  await foundClub(school);
  await advisor.run('saveClubMeeting', meetingOn('2027-01-04'));
  await advisor.run('saveClubResults', goodResults(school, true));
  await advisor.run('saveClubMeeting', meetingOn('2027-01-11', { [AISYAH]: 'absent' }));

  const draft = await advisor.run('saveClubResults', { ...goodResults(school, true), revision: 1, grades: {} });
  expect(draft.published_attendance).toEqual({ [AISYAH]: '1/2' });
  expect(await list(school.db.all('club_results'))).toMatchObject([{ present: 1, total: 2 }]);
});

test("each semester's report names the officer of that semester", async () => {
  const school = await testSchool();
  const from = '2026-07-13';
  const advisorInJuly = school.as('teacher', `${from}T01:00:00.000Z`);
  const advisor = school.as('teacher');
  const membership = { club_id, student_id: AISYAH, from, to: null };
  await foundClub(school, []);
  await advisorInJuly.run('addClubMembers', { club_id, student_ids: [AISYAH], class_ids: [], from });
  await advisorInJuly.run('editClubMember', { ...membership, office: 'Sekretaris' });
  await advisor.run('editClubMember', { ...membership, office: 'Ketua' });

  const printReport = (semester: 1 | 2) =>
    advisor.run('printClubReport', { club_id, term: { academic_year: '2026/2027', semester } }).then(pdfText);
  expect(await printReport(1)).toContain('Aisyah Putri Hakim X-1 Sekretaris');
  expect(await printReport(2)).toContain('Aisyah Putri Hakim X-1 Ketua');
});
