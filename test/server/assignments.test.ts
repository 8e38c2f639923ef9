import { courseworkEntryId, type CommandInput } from '@rehal/domain';
import { submitAnswer as submitAnswerHandler } from '@rehal/functions/assignments/submissions';
import { openCallerContext } from '@rehal/functions/core/context';
import { list, need, type Database } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { answerInput, assignmentInput } from '../../dev/school/assignments';
import { CAST, classId, parentId, studentId, studentUserId } from '../../dev/school/cast';
import { everythingStored, expectRefusal, testSchool } from '../support/school';

const LAST_MINUTE = '2027-01-11T23:59:30+07:00';
const MIDNIGHT = '2027-01-12T00:00:00+07:00';

/** An assignment for X-1, due on Monday at 23:59. */
async function setUpAssignment(classSizes = [2, 2, 2]) {
  const school = await testSchool({ classSizes });
  const { db } = school;
  const saveAssignment = (changes?: Partial<CommandInput<'saveAssignment'>>) =>
    school.as('teacher').run('saveAssignment', assignmentInput(school, changes));
  await saveAssignment();
  return {
    school,
    saveAssignment,
    submitAnswer: (changes?: Partial<CommandInput<'submitAnswer'>>, at?: string, seat = 1) =>
      school
        .as(studentUserId(1, seat), at)
        .run('submitAnswer', answerInput({ student_id: studentId(1, seat), ...changes })),
    gradeAnswer: (revision: number, score: string, who = 'teacher') =>
      school.as(who).run('gradeAnswer', {
        assignment_id: 'zakat',
        student_id: studentId(1, 1),
        revision,
        score,
        comment: 'Teliti.',
      }),
    correctAnswer: (changes?: Partial<CommandInput<'correctAnswer'>>) =>
      school
        .as('staff', MIDNIGHT)
        .run('correctAnswer', { ...answerInput(), submitted_day: '2027-01-11', submitted_time: '20:00', ...changes }),
    deleteAnswer: (revision: number) =>
      school.as('staff').run('deleteAnswer', { assignment_id: 'zakat', student_id: studentId(1, 1), revision }),
    deleteAssignment: (confirmed_submission_count: number) =>
      school.as('teacher').run('deleteAssignment', { id: 'zakat', confirmed_submission_count }),
    readAssignment: () => need(db.ref('assignments', 'zakat')),
    readSubmission: () => need(db.ref('submissions', courseworkEntryId('zakat', studentId(1, 1)))),
    listNotifications: async (heading: string) =>
      (await list(db.all('notifications'))).filter(({ title }) => title.startsWith(heading)),
  };
}

test('work due at 23:59 is on time at 23:59:30 and late at 00:00:00, whatever the phone claims', async () => {
  const { submitAnswer } = await setUpAssignment();
  const claims = { text: 'Jawaban', late: false, score: 100, submitted_at: '2027-01-11T01:00:00.000Z' };
  expect(await submitAnswer({}, LAST_MINUTE)).toMatchObject({ late: false });
  expect(await submitAnswer(claims, MIDNIGHT, 2)).toMatchObject({
    late: true,
    score: null,
    submitted_at: '2027-01-11T17:00:00.000Z',
  });
});

test('on-time work resubmitted after the deadline is warned first, then late, until the deadline moves', async () => {
  const { saveAssignment, submitAnswer, readSubmission, listNotifications } = await setUpAssignment();
  const onTime = await submitAnswer({}, LAST_MINUTE);
  expect(await submitAnswer({}, MIDNIGHT), 'a retry after a lost reply').toEqual(onTime);
  await expectRefusal(submitAnswer({ revision: 1, text: 'Ralat' }, MIDNIGHT), 'work-would-be-late');
  expect(await readSubmission()).toEqual(onTime);

  expect(await submitAnswer({ revision: 1, text: 'Ralat', accepts_late: true }, MIDNIGHT)).toMatchObject({
    late: true,
  });
  await expectRefusal(submitAnswer({}, MIDNIGHT), 'stale');

  await saveAssignment({ revision: 1, due_day: '2027-01-13' });
  expect(await readSubmission()).toMatchObject({ text: 'Ralat', late: false, due_at: '2027-01-13T16:59:59.999Z' });
  expect(await listNotifications('Tugas diubah')).toHaveLength(4);
});

test('a score never lands on work that the teacher did not see, and it ends resubmission', async () => {
  const { readAssignment, gradeAnswer, submitAnswer, readSubmission, listNotifications } = await setUpAssignment();
  const seen = await submitAnswer();
  await submitAnswer({ revision: 1, text: 'Ralat' });
  await expectRefusal(gradeAnswer(seen.revision, '90'), 'work-resubmitted');
  await expectRefusal(gradeAnswer(2, '105'), 'bad-score');
  await expectRefusal(gradeAnswer(2, '90', 'teacherParent'), 'not-authorized');
  expect(await readSubmission()).toMatchObject({ score: null });

  await gradeAnswer(2, '87,5');
  await expectRefusal(submitAnswer({ revision: 3, text: 'Lagi' }), 'work-graded');
  expect(await readAssignment()).toMatchObject({ submitted_count: 1, graded_count: 1 });
  expect(await listNotifications('Tugas dinilai')).toMatchObject([
    { user_id: CAST.parent.id, body: 'Aisyah Putri Hakim · Fikih · Nilai 87,5 · Teliti.' },
    { user_id: CAST.student.id, en: { title: 'Assignment graded: Menghitung zakat mal' } },
  ]);

  await gradeAnswer(3, '');
  await expectRefusal(gradeAnswer(2, '87,5'), 'stale');
  expect(await submitAnswer({ revision: 3, text: 'Lagi' })).toMatchObject({ text: 'Lagi', score: null });
  expect(await readAssignment()).toMatchObject({ submitted_count: 1, graded_count: 0 });
});

test('a class of 40 hands in at once, each student only their own work', async () => {
  const { school, readAssignment, submitAnswer } = await setUpAssignment([40, 2, 2]);
  await expectRefusal(submitAnswer({ student_id: studentId(1, 2) }), 'not-authorized');
  await expectRefusal(
    school.as('otherStudent').run('submitAnswer', answerInput({ student_id: studentId(2, 2) })),
    'not-authorized',
  );
  await expectRefusal(submitAnswer({ text: ' ' }), 'work-empty');

  await Promise.all(range(1, 41).map((seat) => submitAnswer({}, undefined, seat)));
  expect(await readAssignment()).toMatchObject({ submitted_count: 40 });
});

test("new work reaches the class's families, and leaves their inboxes when it is deleted", async () => {
  const { saveAssignment, deleteAssignment, listNotifications } = await setUpAssignment();
  await expectRefusal(saveAssignment({ id: 'other', subject: 'Matematika' }), 'not-authorized');
  await expectRefusal(saveAssignment({ class_id: classId(2) }), 'assignment-already-set');
  expect((await listNotifications('Tugas baru')).map((item) => item.user_id).sort()).toEqual([
    parentId(1, 1),
    parentId(1, 2),
    studentUserId(1, 1),
    studentUserId(1, 2),
  ]);
  await deleteAssignment(0);
  expect(await listNotifications('')).toEqual([]);
});

test('the daily job reminds of work due tomorrow and not yet in, once even if it runs twice', async () => {
  const { school, saveAssignment, submitAnswer, listNotifications } = await setUpAssignment();
  await saveAssignment({ id: 'first', due_day: '2027-01-12', due_time: '00:00' });
  await saveAssignment({ id: 'last', due_day: '2027-01-12' });
  await saveAssignment({ id: 'later', due_day: '2027-01-13', due_time: '00:00' });
  await submitAnswer({ assignment_id: 'first' });

  await school.server.daily();
  const reminded = (await listNotifications('Tenggat besok')).filter(({ role }) => role === 'student');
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

test('a deadline extension that commits during a submission applies to it', async () => {
  const { school, readSubmission, saveAssignment } = await setUpAssignment();
  school.setClock(MIDNIGHT);
  const input = answerInput();
  const context = await openCallerContext(school.server.parts, await school.as('student').token());
  const db: Database = {
    ...context.db,
    // The handler has already read the old `due_at` when it opens its transaction.
    async transaction(callback) {
      await saveAssignment({ revision: 1, due_day: '2027-01-13' });
      return context.db.transaction(callback);
    },
  };
  await submitAnswerHandler(input, { ...context, db, command: { name: 'submitAnswer', input } });
  expect(await readSubmission()).toMatchObject({ late: false, due_at: '2027-01-13T16:59:59.999Z' });
});

test('a deadline extension and 12 concurrent submissions all succeed, and none is late', async () => {
  const { school, saveAssignment, submitAnswer } = await setUpAssignment([12, 2, 2]);
  school.setClock(MIDNIGHT);
  await Promise.all([
    ...range(1, 13).map((seat) => submitAnswer({}, undefined, seat)),
    saveAssignment({ revision: 1, due_day: '2027-01-13' }),
  ]);
  expect((await list(school.db.all('submissions'))).map(({ late }) => late)).toEqual(Array(12).fill(false));
});

test('an earlier deadline makes every concurrent resubmission late', async () => {
  const { school, saveAssignment, submitAnswer } = await setUpAssignment([6, 2, 2]);
  const seats = range(1, 7);
  for (const seat of seats) await submitAnswer({}, undefined, seat);
  await Promise.all([
    ...seats.map((seat) => submitAnswer({ revision: 1, text: 'Ralat', accepts_late: true }, LAST_MINUTE, seat)),
    saveAssignment({ revision: 1, due_time: '12:00' }),
  ]);
  expect(await list(school.db.all('submissions'))).toMatchObject(seats.map(() => ({ text: 'Ralat', late: true })));
});

test('a student who joined the class after the deadline is not notified of an edit', async () => {
  const { school, saveAssignment, listNotifications } = await setUpAssignment();
  school.setClock('2027-01-20T01:00:00Z');
  await school.as('staff').run('moveStudent', { id: studentId(2, 2), class_id: classId(1), from: '2027-01-20' });
  await saveAssignment({ revision: 1, title: 'Zakat emas', due_day: '2027-01-11' });
  const notifiedIds = new Set((await listNotifications('Tugas diubah')).map(({ student_id }) => student_id));
  expect(notifiedIds).toEqual(new Set([studentId(1, 1), studentId(1, 2)]));
});

describe('deleteAssignment', () => {
  test('deletes the submissions', async () => {
    const { school, deleteAssignment, submitAnswer } = await setUpAssignment();
    await submitAnswer();
    await deleteAssignment(1);
    expect(await list(school.db.all('assignments'))).toEqual([]);
    expect(await list(school.db.all('submissions'))).toEqual([]);
  });

  test('is refused if a submission arrived after the confirmation', async () => {
    const { deleteAssignment, readSubmission, submitAnswer } = await setUpAssignment();
    const submission = await submitAnswer();
    await expectRefusal(deleteAssignment(0), 'assignment-has-new-submissions');
    expect(await readSubmission()).toEqual(submission);
  });
});

describe('correctAnswer', () => {
  test("creates a submission under the staff member's name", async () => {
    const { correctAnswer, readAssignment } = await setUpAssignment();
    expect(await correctAnswer()).toMatchObject({ corrected_by_name: CAST.staff.name, score: null });
    expect(await readAssignment()).toMatchObject({ submitted_count: 1 });
  });

  test('recomputes late from the corrected time and keeps the score', async () => {
    const { correctAnswer, gradeAnswer, submitAnswer } = await setUpAssignment();
    await submitAnswer({}, MIDNIGHT);
    await gradeAnswer(1, '90');
    expect(await correctAnswer({ revision: 2 })).toMatchObject({ late: false, score: 90 });
  });

  test("keeps the student's version in the audit log", async () => {
    const { school, correctAnswer, submitAnswer } = await setUpAssignment();
    const before = await submitAnswer();
    await correctAnswer({ revision: 1, text: 'Ralat' });
    expect(await list(school.db.all('audit_entries'))).toMatchObject([{ by: CAST.staff.id, details: { before } }]);
  });

  test('refuses a submission time in the future', async () => {
    const { correctAnswer } = await setUpAssignment();
    await expectRefusal(correctAnswer({ submitted_day: '2027-01-12', submitted_time: '00:01' }), 'submitted-in-future');
    await expectRefusal(correctAnswer({ submitted_day: '2027-01-13' }), 'future-date');
  });

  test('refuses a student of another class', async () => {
    const { correctAnswer } = await setUpAssignment();
    await expectRefusal(correctAnswer({ student_id: studentId(2, 2) }), 'not-assigned');
  });

  test('does not overwrite a newer submission', async () => {
    const { correctAnswer, submitAnswer } = await setUpAssignment();
    await submitAnswer();
    await expectRefusal(correctAnswer({ revision: 0, text: 'Di kertas' }), 'stale');
  });

  test('blocks a score that was entered for the previous text', async () => {
    const { correctAnswer, gradeAnswer, submitAnswer } = await setUpAssignment();
    const { revision } = await submitAnswer();
    await correctAnswer({ revision, text: 'Ralat' });
    await expectRefusal(gradeAnswer(revision, '90'), 'work-resubmitted');
  });
});

describe('deleteAnswer', () => {
  test("decrements the assignment's counts", async () => {
    const { deleteAnswer, gradeAnswer, readAssignment, submitAnswer } = await setUpAssignment();
    await submitAnswer();
    await gradeAnswer(1, '90');
    await deleteAnswer(2);
    expect(await readAssignment()).toMatchObject({ submitted_count: 0, graded_count: 0 });
  });

  test("replaces the family's notifications of the score", async () => {
    const { deleteAnswer, gradeAnswer, listNotifications, submitAnswer } = await setUpAssignment();
    await submitAnswer();
    await gradeAnswer(1, '90');
    await deleteAnswer(2);
    expect(await listNotifications('Tugas dinilai')).toEqual([]);
    expect(await listNotifications('Jawaban dihapus')).toMatchObject([
      { user_id: CAST.parent.id },
      { user_id: CAST.student.id },
    ]);
  });

  test('is refused after a resubmission', async () => {
    const { deleteAnswer, submitAnswer } = await setUpAssignment();
    const { revision } = await submitAnswer();
    await submitAnswer({ revision, text: 'Ralat' });
    await expectRefusal(deleteAnswer(revision), 'stale');
  });

  test('blocks a score for the deleted submission from applying to its replacement', async () => {
    const { deleteAnswer, gradeAnswer, submitAnswer } = await setUpAssignment();
    const { revision } = await submitAnswer();
    await deleteAnswer(revision);
    await submitAnswer({ text: 'Jawaban baru' });
    await expectRefusal(gradeAnswer(revision, '90'), 'work-resubmitted');
  });
});
