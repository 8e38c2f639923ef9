import { clubMemberId, clubTermId, getClubOfficeInTerm, type Term } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { answerInput, assignmentInput } from '../../dev/school/assignments';
import { assessmentInput } from '../../dev/school/grades';
import { pdfText } from '../support/files';
import { testSchool } from '../support/school';
import { AISYAH, AWARD, club_id, foundClub, meetingOn } from './clubsSetup';

const SWITCH_DAY = '2026-11-16';
const FIRST: Term = { academic_year: '2026/2027', semester: 1 };
const SECOND: Term = { ...FIRST, semester: 2 };

/** A school with one club meeting in semester 1, which switched to semester 2 today. */
async function setUpSwitch() {
  const school = await testSchool({ clock: `${SWITCH_DAY}T01:00:00Z` });
  const [staff, teacher] = [school.as('staff'), school.as('teacher')];
  await foundClub(school);
  await teacher.run('saveClubMeeting', meetingOn('2026-11-09'));
  await staff.run('switchSemester', SECOND);
  return {
    school,
    teacher,
    undoSwitch: () => staff.run('switchSemester', FIRST),
    readClubReport: async () => pdfText(await teacher.run('printClubReport', { club_id, term: FIRST })),
  };
}

test('the undo moves an assessment and its grades to semester 1', async () => {
  const { school, teacher, undoSwitch } = await setUpSwitch();
  const { id } = await teacher.run('defineAssessment', assessmentInput(school, SECOND));
  await teacher.run('enterScores', { assessment_id: id, cells: [{ student_id: AISYAH, revision: 0, score: 80 }] });
  await undoSwitch();
  expect(await list(school.db.all('assessments'))).toMatchObject([FIRST]);
  expect(await list(school.db.all('grades'))).toMatchObject([{ ...FIRST, score: 80 }]);
});

test('the undo moves an assignment and its submissions to semester 1', async () => {
  const { school, teacher, undoSwitch } = await setUpSwitch();
  await teacher.run('saveAssignment', assignmentInput(school));
  await school.as('student').run('submitAnswer', answerInput());
  await undoSwitch();
  expect(await list(school.db.all('assignments'))).toMatchObject([FIRST]);
  expect(await list(school.db.all('submissions'))).toMatchObject([FIRST]);
});

test("the undo adds a club meeting to semester 1's report", async () => {
  const { teacher, undoSwitch, readClubReport } = await setUpSwitch();
  await teacher.run('saveClubMeeting', meetingOn(SWITCH_DAY, { [AISYAH]: 'sick' }));
  await undoSwitch();
  expect(await readClubReport()).toMatch(/2 kali.*1 dari 2/);
});

test("the undo merges a member's club attendance into semester 1", async () => {
  const { school, teacher, undoSwitch } = await setUpSwitch();
  await teacher.run('saveClubMeeting', meetingOn(SWITCH_DAY, { [AISYAH]: 'sick' }));
  await undoSwitch();
  expect(await list(school.db.all('club_registers'))).toMatchObject([{ id: clubTermId(club_id, FIRST) }]);
  expect(await list(school.db.all('club_attendance'))).toMatchObject([
    { ...FIRST, marks: [{ mark: 'present' }, { mark: 'sick' }] },
  ]);
});

test("the undo adds an achievement to semester 1's report", async () => {
  const { teacher, undoSwitch, readClubReport } = await setUpSwitch();
  await teacher.run('saveClubAchievement', { ...AWARD, date: SWITCH_DAY });
  await undoSwitch();
  expect(await readClubReport()).toContain(AWARD.event);
});

test("the undo moves a change of a member's office to semester 1", async () => {
  const { school, teacher, undoSwitch } = await setUpSwitch();
  await teacher.run('editClubMember', { club_id, student_id: AISYAH, office: 'Ketua', from: '2026-07-01', to: null });
  await undoSwitch();
  const member = await need(school.db.ref('club_members', clubMemberId(club_id, AISYAH)));
  expect(getClubOfficeInTerm(member, FIRST)).toBe('Ketua');
});
