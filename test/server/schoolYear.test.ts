import { lessonsOn, rosterOn, SCHOOL_ID, usualYearChoices, type CommandInput } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { countBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { attendanceHistory } from '../../dev/school/attendance';
import { CAST, classId, studentId, studentUserId } from '../../dev/school/cast';
import { financeHistory } from '../../dev/school/finance';
import { gradesHistory } from '../../dev/school/grades';
import { memorizationHistory } from '../../dev/school/memorization';
import { workbookOf } from '../support/files';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';
import { accountOf } from './accountsSupport';
import { csvOf, toFileInput } from './enrolmentLists';

const JULY_MORNING = '2027-07-12T00:00:00Z';

const choicesFor = ({ plan }: TestSchool): CommandInput<'beginYear'> => ({
  academic_year: '2027/2028',
  classes: usualYearChoices(plan.classes).classes,
  exceptions: [
    { student_id: studentId(1, 2), fate: 'repeats' },
    { student_id: studentId(2, 2), fate: 'leaves' },
  ],
  keeps_timetable: true,
});

async function begin(school: TestSchool, changes?: Partial<CommandInput<'beginYear'>>) {
  while (!(await school.as('staff').run('beginYear', { ...choicesFor(school), ...changes })).finished);
}

const headcount = async ({ db }: TestSchool) =>
  countBy(await list(db.all('students')), ({ active, class_name }) => (active ? class_name : 'left'));

test('the census of a new year leaves out students who have left', async () => {
  const school = await testSchool({ classSizes: [4, 3, 2] });
  const [activeId, leaverId] = [studentId(1, 1), studentId(1, 2)];
  await school.db.ref('students', leaverId).update({ active: false });

  const census = await school
    .as('staff')
    .run('getYearCensus', { class_ids: [classId(1), classId(2)], student_ids: [activeId, leaverId] });

  expect(census).toEqual({
    student_counts: { [classId(1)]: 3, [classId(2)]: 3 },
    students: [{ id: activeId, name: CAST.student.name, class_id: classId(1), class_name: 'X-1' }],
  });
});

test('a new year places every student, keeps last year, and is not begun twice', async () => {
  const school = await testSchool();
  const { db } = school;
  school.setClock(JULY_MORNING);
  await begin(school);

  expect(await headcount(school)).toEqual({ 'X-1': 1, 'XI-1': 3, 'XII-1': 2, left: 3 });
  const settings = await need(db.ref('school', SCHOOL_ID));
  expect(settings).toMatchObject({ academic_year: '2027/2028', semester: 1 });
  expect(settings.terms).toEqual([
    ...school.plan.settings.terms,
    { academic_year: '2027/2028', semester: 1, from: '2027-07-12' },
  ]);
  const [students, lessons] = await Promise.all([list(db.all('students')), list(db.all('sessions'))]);
  expect([1, 2, 3].map((room) => rosterOn(students, classId(room), '2027-07-11').length)).toEqual([4, 3, 2]);
  expect([1, 2, 3].flatMap((room) => rosterOn(students, classId(room), '2027-07-12'))).toEqual([]);
  const yearsOn = (day: string) => countBy(lessonsOn(lessons, [], day), (lesson) => lesson.academic_year);
  expect(['2027-07-05', '2027-07-12'].map(yearsOn)).toEqual([{ '2026/2027': 12 }, { '2027/2028': 12 }]);

  const [younger, older] = await Promise.all([1, 2].map((room) => need(db.ref('students', studentId(room, 1)))));
  expect(await accountOf(school, CAST.parent.id)).toMatchObject({
    active: true,
    student_ids: [studentId(1, 1), studentId(2, 1), studentId(3, 1)],
    audience_keys: ['all', younger?.class_id, older?.class_id].map((scope) => `parent:${scope}`).sort(),
  });
  expect((await accountOf(school, CAST.teacher.id)).class_ids).toEqual(
    expect.arrayContaining([classId(1), younger?.class_id]),
  );
  expect((await accountOf(school, studentUserId(3, 1))).active).toBe(false);

  const afterOne = await everythingStored(school);
  school.setClock('2027-07-13T01:00:00Z');
  await begin(school);
  await begin(school, { exceptions: [] });
  expect(await everythingStored(school)).toEqual(afterOne);
});

test('a cut run is finished the next day as if it had not been cut', async () => {
  const school = await testSchool();
  school.setClock(JULY_MORNING);
  vi.spyOn(school.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('down'));
  await expectRefusal(begin(school, { keeps_timetable: false }), 'server-fault');

  school.setClock('2027-07-13T01:00:00Z');
  const newClasses = await list(school.db.all('classes').where('academic_year', '==', '2027/2028'));
  await expectRefusal(
    begin(school, { academic_year: '2028/2029', ...usualYearChoices(newClasses) }),
    'year-unfinished',
  );
  await begin(school, { keeps_timetable: false });
  expect(await headcount(school)).toEqual({ 'X-1': 1, 'XI-1': 3, 'XII-1': 2, left: 3 });
  expect((await school.auth.listUsers()).users.filter((user) => !user.customClaims?.active)).toHaveLength(3);
  expect(await list(school.db.all('classes'))).toHaveLength(6);
  expect(await list(school.db.all('sessions').where('to', '==', null))).toEqual([]);
});

test('a year is refused when a class is unaccounted for, or when it is not the next', async () => {
  const school = await testSchool();
  const before = await everythingStored(school);
  await expectRefusal(begin(school, { classes: choicesFor(school).classes.slice(1) }), 'classes-changed');
  await expectRefusal(begin(school, { academic_year: '2028/2029' }), 'term-changed');
  await expectRefusal(begin(school, { academic_year: '2026/2027' }), 'term-changed');
  expect(await everythingStored(school)).toEqual(before);
});

test('a second rollover in the same calendar year is refused', async () => {
  const school = await testSchool();
  school.setClock(JULY_MORNING);
  await begin(school);
  school.setClock('2027-07-13T01:00:00Z');
  const classes = await list(school.db.all('classes').where('academic_year', '==', '2027/2028'));
  await expectRefusal(begin(school, { academic_year: '2028/2029', ...usualYearChoices(classes) }), 'year-too-early');
});

test('a new year is refused while an import is unfinished', async () => {
  const school = await testSchool();
  const listFile = toFileInput(csvOf('Nama;NIS;Kelas', 'Hana;101;X-1'));
  const { fingerprint } = await school.as('staff').run('previewImport', { ...listFile, language: 'en' });
  await school.as('staff').run('confirmImport', { id: 'pending', ...listFile, fingerprint, sibling_phones: [] });
  await expectRefusal(begin(school), 'import-unfinished');
});

test("a new year does not modify last year's attendance, grades, receipts or memorization", async () => {
  const school = await testSchool({ classSizes: [6, 6, 3] });
  for (const addHistory of [attendanceHistory, gradesHistory, financeHistory, memorizationHistory])
    await addHistory(school, school.plan, { weeks: 1, large: false });
  const collections = [
    'student_attendance',
    'attendance_months',
    'grades',
    'documents',
    'memorization_logs',
    'memorization_progress',
  ] as const;
  const readHistory = () => Promise.all(collections.map((name) => list(school.db.all(name))));
  const expected = await readHistory();
  expect(expected).not.toContainEqual([]);

  school.setClock(JULY_MORNING);
  await begin(school);
  expect(await readHistory()).toEqual(expected);
});

test("last year's attendance report is the same after a new year", async () => {
  const school = await testSchool();
  await attendanceHistory(school, school.plan, { weeks: 1, large: false });
  school.setClock(JULY_MORNING);
  const exportReport = () =>
    school
      .as('staff')
      .run('exportClassMonth', { class_id: classId(3), month: '2027-01', format: 'xlsx' })
      .then(workbookOf);
  const expected = await exportReport();
  await begin(school);
  expect(await exportReport()).toEqual(expected);
});

test('the second semester starts on the day of the switch, which can be undone only that day', async () => {
  const school = await testSchool({ clock: '2026-12-28T01:00:00Z' });
  const switchTo = (semester: 1 | 2) =>
    school.as('staff').run('switchSemester', { academic_year: '2026/2027', semester });
  expect((await switchTo(2)).terms.at(-1)).toEqual({ academic_year: '2026/2027', semester: 2, from: '2026-12-28' });
  await expectRefusal(begin(school), 'term-began-today');
  expect(await switchTo(1)).toEqual(school.plan.settings);

  const switched = await switchTo(2);
  school.setClock('2026-12-29T01:00:00Z');
  expect(await switchTo(2)).toEqual(switched);
  await expectRefusal(switchTo(1), 'term-changed');
});

test('debts carry on into a new year, and leavers owe nothing for later months', async () => {
  const school = await testSchool();
  async function billEveryone(first_month: string, academicYear: string, months = 1) {
    const classes = await list(school.db.all('classes').where('academic_year', '==', academicYear));
    const fee = { id: first_month, fee: 'SPP', amount: 150_000, first_month, months, due: `${first_month}-20` };
    await school.as('staff').run('issueBills', { ...fee, class_ids: classes.map(({ id }) => id), student_ids: [] });
  }
  const billsOf = (period: string) => list(school.db.all('bills').where('period', '==', period));
  await billEveryone('2027-01', '2026/2027', 8);
  const debts = await billsOf('2027-01');
  school.setClock(JULY_MORNING);
  await begin(school);
  await billEveryone('2027-09', '2027/2028');

  expect(debts).toHaveLength(9);
  expect(await billsOf('2027-01')).toEqual(debts);
  expect((await billsOf('2027-08')).filter(({ open }) => open)).toHaveLength(6);
  expect(await billsOf('2027-09')).toHaveLength(6);
});
