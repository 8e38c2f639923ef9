import { courseKey, subjectResults, termOf, usualYearChoices, type Term } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { assignmentInput } from '../../dev/school/assignments';
import { CAST, classId, studentId } from '../../dev/school/cast';
import { assessmentInput } from '../../dev/school/grades';
import { writeRecords } from '../../dev/school/people';
import { fetchList } from '../../src/services/firestoreReads';
import { gradesOfStudent } from '../../src/services/grades/queries';
import { clientOf } from '../rules/client';
import { expectRefusal, testSchool, type TestSchool } from '../support/school';

const cell = (score: string | number, revision = 0, seat = 1) => ({ student_id: studentId(1, seat), revision, score });

async function gradebook(classSizes?: number[]) {
  const school = await testSchool({ classSizes });
  const define = (changes?: Parameters<typeof assessmentInput>[1], who = 'teacher') =>
    school.as(who).run('defineAssessment', assessmentInput(school, changes));
  const enter = (cells: ReturnType<typeof cell>[], assessment_id = 'quiz', who = 'teacher') =>
    school.as(who).run('enterScores', { assessment_id, cells });
  await define();
  return { school, define, enter };
}

async function seenByParent(school: TestSchool, term: Term = school.plan.settings) {
  const client = clientOf(school, await school.as('parent').token());
  return subjectResults(await fetchList(client, gradesOfStudent, { student_id: studentId(1, 1), ...termOf(term) }));
}

test("the family's average follows the scores, the weights and a deletion", async () => {
  const { school, define, enter } = await gradebook();
  const average = async () => (await seenByParent(school))[0]?.average;
  await Promise.all([define({ id: 'midterm', weight: 3 }), define({ id: 'final', weight: '5' })]);
  await Promise.all([enter([cell(80)]), enter([cell('90')], 'final')]);
  expect(await average()).toBe(87.1);
  await enter([cell('0')], 'midterm');
  expect(await average()).toBe(61.0);
  await define({ id: 'midterm', revision: 1, weight: 0 });
  expect(await average()).toBe(87.1);
  await school.as('teacher').run('discardAssessment', { id: 'final' });
  expect(await average()).toBe(80);
});

test('one score outside 0–100 saves nothing, and a class of 40 saves at once', async () => {
  const { school, enter } = await gradebook([40, 2, 2]);
  for (const typed of ['105', '100,5', '1e2', 105, -1])
    await expect(enter([cell('80'), cell(typed, 0, 2)])).rejects.toMatchObject({
      reason: 'bad-score',
      field: 'cells.1.score',
    });
  await expectRefusal(enter([cell(80), { ...cell(80), student_id: studentId(2, 2) }]), 'not-in-this-class');
  expect(await list(school.db.all('grades'))).toEqual([]);

  await enter(Array.from({ length: 40 }, (_, index) => cell('87,5', 0, index + 1)));
  expect((await list(school.db.all('grades'))).map(({ score }) => score)).toEqual(Array<number>(40).fill(87.5));
  expect((await need(school.db.ref('assessments', 'quiz'))).scored_count).toBe(40);
});

test('a cleared score stays cleared after a late retry, and only the same cell conflicts', async () => {
  const { school, enter } = await gradebook();
  await enter([cell(89.5)]);
  await enter([cell('', 1)]);
  await expectRefusal(enter([cell(89.5)]), 'stale');
  expect(await seenByParent(school)).toEqual([]);

  await enter([cell(70, 0, 2)], 'quiz', 'staff');
  await enter([cell(75, 0, 3)]);
  await expectRefusal(enter([cell(71, 0, 2)]), 'stale');
  expect((await need(school.db.ref('assessments', 'quiz'))).scored_count).toBe(2);
});

test('the right to write follows the lesson, by class and by subject', async () => {
  const { school, define, enter } = await gradebook();
  await expectRefusal(define({ id: 'other', subject: 'Matematika' }), 'not-authorized');
  await expectRefusal(define({ revision: 1, subject: 'Matematika', weight: 9 }, 'teacherParent'), 'not-authorized');
  await expectRefusal(enter([cell(80)], 'quiz', 'teacherParent'), 'not-authorized');

  const handedOver = school.plan.lessons
    .filter((lesson) => lesson.class_id === classId(1) && lesson.subject === 'Fikih')
    .flatMap((lesson) => [
      { ...lesson, to: '2027-01-10' },
      { ...lesson, id: `${lesson.id}-next`, from: '2027-01-11', teacher_id: CAST.teacherParent.id },
    ]);
  await writeRecords(school, 'sessions', handedOver);
  await expectRefusal(enter([cell(80)]), 'not-authorized');
  expect(await enter([cell(80)], 'quiz', 'teacherParent')).toMatchObject([{ score: 80 }]);
});

test("a semester's grades read as they did after a change of class and a new year", async () => {
  const { school, define, enter } = await gradebook();
  const staff = school.as('staff');
  await enter([cell(80)]);
  school.setClock('2027-03-01T01:00:00Z');
  await staff.run('moveStudent', { id: studentId(1, 1), class_id: classId(2), from: school.today() });
  await define({ id: 'final', class_id: classId(2), weight: 5 });
  await enter([cell(90)], 'final');
  const before = await seenByParent(school);
  expect(before).toMatchObject([{ name: 'Fikih', average: 87.1, scores: [{ score: 80 }, { score: 90 }] }]);

  school.setClock('2027-07-12T01:00:00Z');
  const academic_year = '2027/2028';
  await staff.run('beginYear', { academic_year, ...usualYearChoices(school.plan.classes), keeps_timetable: true });
  await staff.run('saveSubject', { name: 'Fiqih', replaces: 'Fikih' });
  expect(await seenByParent(school)).toEqual(before);
  expect(await seenByParent(school, { academic_year, semester: 1 })).toEqual([]);
});

test('a renamed subject keeps its teacher, its assignments and one average', async () => {
  const { school, define, enter } = await gradebook();
  await enter([cell(80)]);
  await school.as('teacher').run('saveAssignment', assignmentInput(school));
  await school.as('staff').run('saveSubject', { name: 'Fiqih', replaces: 'Fikih' });

  const final = await define({ id: 'final', subject: 'Fiqih', weight: 5 });
  await Promise.all([enter([cell(90)], 'final'), enter([cell(70, 0, 2)])]);
  expect(await seenByParent(school)).toMatchObject([{ name: 'Fiqih', average: 87.1 }]);
  expect(await list(school.db.all('assignments'))).toMatchObject([{ subject: 'Fiqih', course_key: courseKey(final) }]);
});
