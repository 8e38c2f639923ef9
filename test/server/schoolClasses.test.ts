import { need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId, lessonId } from '../../dev/school/cast';
import { writeRecords } from '../../dev/school/people';
import { expectRefusal, testSchool } from '../support/school';
import { accountOf } from './accountsSupport';

const id = classId(1);

test('concurrent edits of different fields of a class are both stored', async () => {
  const school = await testSchool();
  await Promise.all([
    school.as('staff').run('editClassroom', { id, homeroom_teacher_id: CAST.otherTeacher.id }),
    school.as('otherStaff').run('editClassroom', { id, name: 'X-A' }),
  ]);
  expect(await need(school.db.ref('classes', id))).toMatchObject({
    name: 'X-A',
    grade_level: 10,
    homeroom_teacher_id: CAST.otherTeacher.id,
    homeroom_teacher_name: CAST.otherTeacher.name,
  });
});

test('a class with a deactivated homeroom teacher can be renamed', async () => {
  const { run } = (await testSchool()).as('staff');
  await run('editAccount', { id: CAST.teacher.id, active: false });
  expect(await run('editClassroom', { id, name: 'X-A' })).toMatchObject({
    name: 'X-A',
    homeroom_teacher_name: CAST.teacher.name,
  });
});

test('a class cannot be renamed to the name of another class', async () => {
  const { run } = (await testSchool()).as('staff');
  await expectRefusal(run('editClassroom', { id, name: 'XI-1' }), 'class-exists');
});

test("a teacher's class_ids cover the current and the previous academic year only", async () => {
  const school = await testSchool();
  const lesson = await need(school.db.ref('sessions', lessonId(1, 1, 1)));
  await writeRecords(school, 'sessions', [
    { ...lesson, id: 'lesson-2025', class_id: 'class-2025', academic_year: '2025/2026' },
    { ...lesson, id: 'lesson-2024', class_id: 'class-2024', academic_year: '2024/2025' },
  ]);
  await school.as('staff').run('editAccount', { id: lesson.teacher_id, contact_email: 'guru@example.com' });

  const { class_ids } = await accountOf(school, lesson.teacher_id);
  expect(class_ids).toEqual(expect.arrayContaining([id, 'class-2025']));
  expect(class_ids).not.toContain('class-2024');
});
