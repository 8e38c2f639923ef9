import { holdingsOf, mushafPagesIn } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId, studentId } from '../../dev/school/cast';
import { expectRefusal, testSchool, type TestSchool } from '../support/school';
import { AISYAH, CIRCLE, formCircle, JUZ_30, mulk, recite } from './memorizationSetup';

const membersOf = async ({ db }: TestSchool, id: string) => (await need(db.ref('circles', id))).student_ids;

test('a student moves between circles with their history, and the right to log moves too', async () => {
  const school = await testSchool({ classSizes: [40, 3, 2] });
  await formCircle(school);
  await formCircle(school, { id: 'nafi', teacher_ids: [CAST.otherTeacher.id], class_id: classId(2) });
  expect(await membersOf(school, CIRCLE.id)).toHaveLength(40);
  await recite(school);

  await school.as('staff').run('moveToCircle', { circle_id: 'nafi', student_ids: [AISYAH] });
  expect(await membersOf(school, CIRCLE.id)).toHaveLength(39);
  expect(await membersOf(school, 'nafi')).toContain(AISYAH);
  const rest = { id: 'second', ranges: mulk(11, 30) };
  await expectRefusal(recite(school, rest), 'not-authorized');
  expect(mushafPagesIn(holdingsOf(await recite(school, rest, 'otherTeacher')).known)).toBe(2.2);

  await school.as('staff').run('closeCircle', { id: 'nafi' });
  const progress = await need(school.db.ref('memorization_progress', AISYAH));
  expect([progress.circle_id, mushafPagesIn(holdingsOf(progress).known)]).toEqual([null, 2.2]);
  await expectRefusal(
    school.as('staff').run('moveToCircle', { circle_id: 'nafi', student_ids: [AISYAH] }),
    'not-found',
  );
});

test('a circle needs real teachers and holds 60, not counting those who have left', async () => {
  const school = await testSchool({ classSizes: [60, 2, 2] });
  await expectRefusal(formCircle(school, { teacher_ids: [CAST.parent.id] }), 'circle-teacher-gone');
  await formCircle(school);
  const addOne = () => school.as('staff').run('moveToCircle', { circle_id: CIRCLE.id, student_ids: [studentId(2, 1)] });
  await expectRefusal(addOne(), 'circle-full');

  await school.db.ref('students', AISYAH).update({ active: false });
  await addOne();
  expect(await membersOf(school, CIRCLE.id)).not.toContain(AISYAH);
  expect((await need(school.db.ref('memorization_progress', AISYAH))).circle_id).toBeNull();
});

test('an opening balance counts as known but not as gain, and a change of plan leaves the rest alone', async () => {
  const school = await testSchool();
  await formCircle(school);
  const teacher = school.as('teacher');
  await teacher.run('changeHifzPlan', {
    student_id: AISYAH,
    opening_added: [...JUZ_30, ...mulk(1, 30)],
    target_pages: '12',
  });
  const progress = await teacher.run('changeHifzPlan', {
    student_id: AISYAH,
    opening_removed: mulk(1, 30),
    order: 'forward',
  });

  expect(progress).toMatchObject({ order: 'forward', own_targets: { '2026-2027-2': 12 } });
  expect(mushafPagesIn(holdingsOf(progress).known)).toBe(23);
  expect(holdingsOf(progress).gained).toEqual([]);
  expect(await list(school.db.all('notifications'))).toEqual([]);
  expect((await teacher.run('changeHifzPlan', { student_id: AISYAH, target_pages: '' })).own_targets).toEqual({});
});

test('semester targets with due_on before the semester start are refused', async () => {
  const school = await testSchool();
  const request = school.as('staff').run('saveHifzTargets', {
    academic_year: '2026/2027',
    semester: 2,
    grades: [{ level: 10, pages: 20 }],
    due_on: '2026-12-31',
  });
  await expectRefusal(request, 'due-before-semester');
});
