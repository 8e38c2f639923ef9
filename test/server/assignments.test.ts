import { courseworkEntryId, type CommandInput } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { answerInput, assignmentInput } from '../../dev/school/assignments';
import { CAST, classId, parentId, studentId, studentUserId } from '../../dev/school/cast';
import { everythingStored, expectRefusal, testSchool } from '../support/school';

const LAST_MINUTE = '2027-01-11T23:59:30+07:00';
const MIDNIGHT = '2027-01-12T00:00:00+07:00';

/** Work for X-1, due on Monday at 23:59. */
async function withWork(classSizes = [2, 2, 2]) {
  const school = await testSchool({ classSizes });
  const { db } = school;
  const assign = (changes?: Partial<CommandInput<'assignWork'>>) =>
    school.as('teacher').run('assignWork', assignmentInput(school, changes));
  await assign();
  return {
    school,
    assign,
    handIn: (changes?: Partial<CommandInput<'handInWork'>>, at?: string, seat = 1) =>
      school
        .as(studentUserId(1, seat), at)
        .run('handInWork', answerInput({ student_id: studentId(1, seat), ...changes })),
    grade: (revision: number, score: string, who = 'teacher') =>
      school
        .as(who)
        .run('gradeWork', { assignment_id: 'zakat', student_id: studentId(1, 1), revision, score, comment: 'Teliti.' }),
    assignment: () => need(db.ref('assignments', 'zakat')),
    submission: () => need(db.ref('submissions', courseworkEntryId('zakat', studentId(1, 1)))),
    told: async (heading: string) =>
      (await list(db.all('notifications'))).filter(({ title }) => title.startsWith(heading)),
  };
}

test('work due at 23:59 is on time at 23:59:30 and late at 00:00:00, whatever the phone claims', async () => {
  const { handIn } = await withWork();
  const claims = { text: 'Jawaban', late: false, score: 100, submitted_at: '2027-01-11T01:00:00.000Z' };
  expect(await handIn({}, LAST_MINUTE)).toMatchObject({ late: false });
  expect(await handIn(claims, MIDNIGHT, 2)).toMatchObject({
    late: true,
    score: null,
    submitted_at: '2027-01-11T17:00:00.000Z',
  });
});

test('on-time work resubmitted after the deadline is warned first, then late, until the deadline moves', async () => {
  const { assign, handIn, submission, told } = await withWork();
  const onTime = await handIn({}, LAST_MINUTE);
  expect(await handIn({}, MIDNIGHT), 'a retry after a lost reply').toEqual(onTime);
  await expectRefusal(handIn({ revision: 1, text: 'Ralat' }, MIDNIGHT), 'work-would-be-late');
  expect(await submission()).toEqual(onTime);

  expect(await handIn({ revision: 1, text: 'Ralat', accepts_late: true }, MIDNIGHT)).toMatchObject({ late: true });
  await expectRefusal(handIn({}, MIDNIGHT), 'stale');

  await assign({ revision: 1, due_day: '2027-01-13' });
  expect(await submission()).toMatchObject({ text: 'Ralat', late: false, due_at: '2027-01-13T16:59:59.999Z' });
  expect(await told('Tugas diubah')).toHaveLength(4);
});

test('a score never lands on work that the teacher did not see, and it ends resubmission', async () => {
  const { assignment, grade, handIn, submission, told } = await withWork();
  const seen = await handIn();
  await handIn({ revision: 1, text: 'Ralat' });
  await expectRefusal(grade(seen.revision, '90'), 'work-resubmitted');
  await expectRefusal(grade(2, '105'), 'bad-score');
  await expectRefusal(grade(2, '90', 'teacherParent'), 'not-authorized');
  expect(await submission()).toMatchObject({ score: null });

  await grade(2, '87,5');
  await expectRefusal(handIn({ revision: 3, text: 'Lagi' }), 'work-graded');
  expect(await assignment()).toMatchObject({ submitted_count: 1, graded_count: 1 });
  expect(await told('Tugas dinilai')).toMatchObject([
    { user_id: CAST.parent.id, body: 'Aisyah Putri Hakim · Fikih · Nilai 87,5 · Teliti.' },
    { user_id: CAST.student.id, en: { title: 'Assignment graded: Menghitung zakat mal' } },
  ]);

  await grade(3, '');
  await expectRefusal(grade(2, '87,5'), 'stale');
  expect(await handIn({ revision: 3, text: 'Lagi' })).toMatchObject({ text: 'Lagi', score: null });
  expect(await assignment()).toMatchObject({ submitted_count: 1, graded_count: 0 });
});

test('a class of 40 hands in at once, each student only their own work', async () => {
  const { school, assignment, handIn } = await withWork([40, 2, 2]);
  await expectRefusal(handIn({ student_id: studentId(1, 2) }), 'not-authorized');
  await expectRefusal(
    school.as('otherStudent').run('handInWork', answerInput({ student_id: studentId(2, 2) })),
    'not-authorized',
  );
  await expectRefusal(handIn({ text: ' ' }), 'work-empty');

  await Promise.all(range(1, 41).map((seat) => handIn({}, undefined, seat)));
  expect(await assignment()).toMatchObject({ submitted_count: 40 });
  await expectRefusal(school.as('teacher').run('withdrawAssignment', { id: 'zakat' }), 'assignment-has-work');
});

test("new work reaches the class's families, and leaves their inboxes when it is deleted", async () => {
  const { school, assign, told } = await withWork();
  await expectRefusal(assign({ id: 'other', subject: 'Matematika' }), 'not-authorized');
  await expectRefusal(assign({ class_id: classId(2) }), 'assignment-already-set');
  expect((await told('Tugas baru')).map((item) => item.user_id).sort()).toEqual([
    parentId(1, 1),
    parentId(1, 2),
    studentUserId(1, 1),
    studentUserId(1, 2),
  ]);
  await school.as('teacher').run('withdrawAssignment', { id: 'zakat' });
  expect(await told('')).toEqual([]);
});

test('the daily job reminds of work due tomorrow and not yet in, once even if it runs twice', async () => {
  const { school, assign, handIn, told } = await withWork();
  await assign({ id: 'first', due_day: '2027-01-12', due_time: '00:00' });
  await assign({ id: 'last', due_day: '2027-01-12' });
  await assign({ id: 'later', due_day: '2027-01-13', due_time: '00:00' });
  await handIn({ assignment_id: 'first' });

  await school.server.daily();
  const reminded = (await told('Tenggat besok')).filter(({ role }) => role === 'student');
  expect(reminded.map((item) => [item.target_id, item.student_id])).toEqual([
    ['first', studentId(1, 2)],
    ['last', studentId(1, 1)],
    ['last', studentId(1, 2)],
  ]);

  await school.as('student').run('readInbox', { through: '2027-02-01T00:00:00.000Z' });
  const afterOne = await everythingStored(school);
  school.setClock(LAST_MINUTE);
  await school.server.daily();
  expect(await everythingStored(school)).toEqual(afterOne);
});
