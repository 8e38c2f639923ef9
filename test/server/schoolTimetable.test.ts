import { lessonsOn, type CommandInput } from '@rehal/domain';
import { list, read } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId, lessonId } from '../../dev/school/cast';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';
import { accountOf } from './accountsSupport';

const afternoon: CommandInput<'placeLesson'> = {
  id: 'extra',
  replaces: null,
  class_id: classId(1),
  subject: 'Kimia',
  teacher_id: CAST.otherTeacher.id,
  weekday: 1,
  start: '15:00',
  end: '16:00',
};
const firstPeriod = { ...afternoon, start: '07:00', end: '08:30' };
const newFirstPeriod = { ...firstPeriod, replaces: lessonId(1, 1, 1), teacher_id: CAST.teacher.id };

/** What X-1 has at 07:00 last Monday, today and next Monday. */
async function firstSubjects({ db }: TestSchool) {
  const lessons = await list(db.all('sessions').where('class_id', '==', classId(1)).where('start', '==', '07:00'));
  return ['2027-01-04', '2027-01-11', '2027-01-18'].map((day) =>
    String(lessonsOn(lessons, [], day).map(({ subject }) => subject)),
  );
}

test('a clash of class or teacher is refused and names the other lesson', async () => {
  const { run } = (await testSchool()).as('staff');
  await expect(run('placeLesson', { ...afternoon, start: '06:30', end: '07:01' })).rejects.toMatchObject({
    reason: 'class-clash',
    facts: { class: 'X-1', subject: 'Fikih', teacher: CAST.teacher.name, start: '07:00', end: '08:30' },
  });
  await run('placeLesson', afternoon);
  const elsewhere = { ...afternoon, id: 'second', class_id: classId(2) };
  await expect(run('placeLesson', elsewhere)).rejects.toMatchObject({
    reason: 'teacher-clash',
    facts: { class: 'X-1', subject: 'Kimia' },
  });
  await expectRefusal(run('placeLesson', { ...elsewhere, start: '16:00' }), 'end-before-start');
  expect(await run('placeLesson', { ...elsewhere, start: '16:00', end: '17:00' })).toMatchObject({
    from: '2027-01-11',
    to: null,
  });
});

test.each([
  ['class-clash', { teacher_id: CAST.teacher.id }],
  ['teacher-clash', { class_id: classId(2) }],
])('of two lessons sent at once, one gets a %s', async (reason, difference) => {
  const { run } = (await testSchool()).as('staff');
  const outcomes = await Promise.allSettled([
    run('placeLesson', afternoon),
    run('placeLesson', { ...afternoon, id: 'second', ...difference }),
  ]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { reason } }]);
});

test('a change applies from today, leaves the past, and is not made twice', async () => {
  const school = await testSchool();
  await school.as('staff').run('placeLesson', newFirstPeriod);
  expect(await firstSubjects(school)).toEqual(['Fikih', 'Kimia', 'Kimia']);

  const afterOne = await everythingStored(school);
  await school.as('staff', '2027-01-12T01:00:00Z').run('placeLesson', newFirstPeriod);
  await expectRefusal(school.as('staff').run('placeLesson', { ...newFirstPeriod, id: 'late' }), 'lesson-changed');
  expect(await everythingStored(school)).toEqual(afterOne);
});

test.each(['attendance_sheets', 'agenda_entries'])('a lesson already in %s today keeps today', async (collection) => {
  const school = await testSchool();
  await school.firestore.collection(collection).add({ session_id: lessonId(1, 1, 1), date: '2027-01-11' });
  await school.as('staff').run('placeLesson', newFirstPeriod);
  expect(await firstSubjects(school)).toEqual(['Fikih', 'Fikih', 'Kimia']);
});

test('a lesson removed after it has met frees its slot from tomorrow', async () => {
  const school = await testSchool({ clock: '2027-01-11T08:00:00Z' });
  await school.as('staff').run('endLesson', { id: lessonId(1, 1, 1) });
  expect(await firstSubjects(school)).toEqual(['Fikih', 'Fikih', '']);
  await school.as('staff').run('placeLesson', { ...newFirstPeriod, replaces: null });
  expect(await firstSubjects(school)).toEqual(['Fikih', 'Fikih', 'Kimia']);
});

test('a teacher entered by mistake keeps nothing of the class', async () => {
  const school = await testSchool({ clock: '2027-01-11T10:00:00Z' });
  const { run } = school.as('staff');
  const readsClass = async () => (await accountOf(school, CAST.otherTeacher.id)).class_ids.includes(classId(1));
  await run('placeLesson', afternoon);
  expect(await readsClass()).toBe(true);
  const corrected = await run('placeLesson', {
    ...afternoon,
    id: 'right',
    replaces: 'extra',
    teacher_id: CAST.teacher.id,
  });
  expect(corrected.from).toBe('2027-01-11');
  expect(await read(school.db.ref('sessions', 'extra'))).toBeNull();
  expect(await readsClass()).toBe(false);

  const room = { id: classId(1), name: 'X-1', grade_level: 10 };
  await run('saveClassroom', { ...room, homeroom_teacher_id: CAST.otherTeacher.id });
  expect(await readsClass()).toBe(true);
  await run('saveClassroom', { ...room, homeroom_teacher_id: null });
  expect(await readsClass()).toBe(false);
});

test('what the timetable stands on cannot be doubled or taken away', async () => {
  const { run } = (await testSchool()).as('staff');
  await expectRefusal(run('dropSubject', { name: 'Fikih' }), 'subject-in-use');
  await expectRefusal(run('saveSubject', { name: 'al quran hadis', replaces: null }), 'subject-exists');
  await expectRefusal(run('editSchool', { school_days: [1, 2, 3, 4, 6, 7] }), 'day-has-lessons');
  await expectRefusal(run('archiveClassroom', { id: classId(1) }), 'class-has-students');
  await expectRefusal(run('placeLesson', { ...afternoon, teacher_id: CAST.parent.id }), 'not-a-teacher');

  const room = { id: 'new', name: '10.1', grade_level: 10, homeroom_teacher_id: null };
  await expectRefusal(run('saveClassroom', room), 'class-exists');
  await run('saveClassroom', { ...room, name: 'X-2' });
  await run('placeLesson', { ...afternoon, class_id: 'new' });
  await run('archiveClassroom', { id: 'new' });
  await expectRefusal(run('placeLesson', { ...afternoon, id: 'again', class_id: 'new' }), 'class-closed');
  expect((await run('placeLesson', { ...afternoon, id: 'freed' })).from).toBe('2027-01-11');
});

test('two edits of the settings keep each other', async () => {
  const { run } = (await testSchool()).as('staff');
  await run('editSchool', { bank_accounts: [{ bank: 'BRI', number: '0012-01-000 345', holder: 'MA' }] });
  expect(await run('editSchool', { zone: 'WIT' })).toMatchObject({
    name: 'MA Nurul Ilmi',
    zone: 'WIT',
    bank_accounts: [{ number: '001201000345' }],
  });
});
