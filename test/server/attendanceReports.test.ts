import { afterAll, beforeAll, expect, test } from 'vitest';
import { CAST, classId, studentId } from '../../dev/school/cast';
import { pdfText, workbookOf } from '../support/files';
import { openSchool, type TestSchool } from '../support/school';
import { MONDAY, rosterInput, type RosterChoice } from './attendanceInput';

let school: TestSchool;

beforeAll(async () => {
  school = await openSchool({ clock: '2027-02-03T01:00:00Z' });
  const rosters: RosterChoice[] = [
    { away: { 1: 'absent', 2: 'absent', 3: 'permitted' } },
    { period: 2, away: { 2: 'sick', 3: 'absent', 4: 'absent' } },
    { revision: 1, away: { 1: 'absent', 2: 'absent', 3: 'permitted', 4: 'absent' } },
    { date: '2027-01-31', away: { 1: 'sick' } },
    { date: '2026-12-31', away: { 1: 'absent' } },
  ];
  for (const choice of rosters) await school.as('staff').run('recordAttendance', rosterInput(school, choice));
  await school.db.ref('students', studentId(1, 4)).update({ name: '=1+1' });
  await school.db.ref('students', studentId(1, 1)).update({
    class_ids: [classId(1), classId(2)],
    class_history: [
      { class_id: classId(1), from: '2026-07-01', to: '2027-01-31' },
      { class_id: classId(2), from: '2027-02-01', to: null },
    ],
  });
  const february = rosterInput(school, { room: 2, date: '2027-02-01' });
  await school
    .as('staff')
    .run('recordAttendance', { ...february, marks: { ...february.marks, [studentId(1, 1)]: 'permitted' } });
});
afterAll(() => school.close());

test("a class's month has a letter per day, blanks where nothing is recorded, totals and signature lines", async () => {
  const download = (format: 'pdf' | 'xlsx') =>
    school.as('teacher').run('exportClassMonth', { class_id: classId(1), month: '2027-01', format });
  const [sheet] = await workbookOf(await download('xlsx'));
  const rowOf = (nis: string) => sheet?.data.find((row) => row[2] === nis) ?? [];
  const line = (eleventh: string, last: string, ...totals: number[]) => [
    ...Array(10).fill(null),
    eleventh,
    ...Array(19).fill(null),
    last,
    ...totals,
  ];

  expect(rowOf('260101').slice(3)).toEqual(line('H', 'S', 1, 1, 0, 0));
  expect(rowOf('260102').slice(3)).toEqual(line('S', 'H', 1, 1, 0, 0));
  expect(rowOf('260103').slice(3)).toEqual(line('I', 'H', 1, 0, 1, 0));
  expect(rowOf('260104').slice(1)).toEqual(['=1+1', '260104', ...line('A', 'H', 1, 0, 0, 1)]);
  expect(sheet?.data.flat()).toEqual(expect.arrayContaining(['Wali Kelas', CAST.teacher.name, 'Kepala Madrasah']));

  const printed = await pdfText(await download('pdf'));
  expect(printed).toContain('Kelas X-1 · Januari 2027');
  expect(printed).toContain('Aisyah Putri Hakim 260101 H S 1 1 0 0');
  expect(printed).toContain(`Wali Kelas ${CAST.teacher.name}`);
});

test('semester totals are in days, and follow a student from their earlier class', async () => {
  const input = { class_id: classId(2), academic_year: '2026/2027', semester: 2, format: 'xlsx' } as const;
  const [sheet] = await workbookOf(await school.as('otherTeacher').run('exportClassSemester', input));
  expect(sheet?.data.find((row) => row[2] === '260101')?.slice(3)).toEqual([1, 1, 1, 0]);
  expect(sheet?.data.filter((row) => typeof row[0] === 'number')).toHaveLength(4);
});

test("a month of check-ins is on the school's clock, and lists teachers who never came", async () => {
  await school.as('teacher', '2027-01-10T23:45:00Z').run('clockTeacher', { leaving: null });
  await school.as('teacher', '2027-01-11T07:30:00Z').run('clockTeacher', { leaving: MONDAY });
  await school.as('teacher', '2027-01-31T23:30:00Z').run('clockTeacher', { leaving: null });
  const [totals, days] = await workbookOf(
    await school.as('staff').run('exportCheckIns', { month: '2027-01', format: 'xlsx' }),
  );

  const totalsOf = (name: string) => totals?.data.find((row) => row[1] === name)?.slice(2);
  expect(totalsOf(CAST.teacher.name)).toEqual([1, 0]);
  expect(totalsOf(CAST.otherTeacher.name)).toEqual([0, 0]);
  expect(days?.data.slice(1)).toEqual([[CAST.teacher.name, 'Senin, 11 Januari 2027', '06.45', '14.30', null]]);
});
