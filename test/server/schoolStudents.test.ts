import { rosterOn } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId, studentId } from '../../dev/school/cast';
import { expectRefusal, testSchool, type TestSchool } from '../support/school';
import { accountOf, addressOf, newStudent } from './accountsSupport';

const aisyah = studentId(1, 1);
const rosterOf = async ({ db }: TestSchool, room: number, day: string) =>
  rosterOn(await list(db.all('students').where('class_ids', 'array-contains', classId(room))), classId(room), day).map(
    ({ id }) => id,
  );

test("a new student is on today's roster, with an account that follows their record", async () => {
  const school = await testSchool();
  const { run } = school.as('staff');
  const { user_id } = await run('registerStudent', {
    ...newStudent,
    nisn: "'0012345678",
    parent: { kind: 'existing', id: CAST.otherParent.id },
  });
  expect(await rosterOf(school, 1, '2027-01-11')).toContain('zaid');
  expect(await rosterOf(school, 1, '2027-01-10')).not.toContain('zaid');
  expect((await accountOf(school, CAST.otherParent.id)).student_ids).toEqual([studentId(2, 2), 'zaid']);
  const address = await addressOf(school, '00123');
  await expectRefusal(addressOf(school, '123'), 'account-not-found');

  expect(await run('editStudent', { id: 'zaid', name: 'Zaid Ali', nis: '' })).toMatchObject({
    gender: 'L',
    nisn: '0012345678',
  });
  expect(await accountOf(school, user_id)).toMatchObject({
    name: 'Zaid Ali',
    login_id: '0012345678',
    roles: ['student'],
    student_ids: ['zaid'],
    audience_keys: ['student:all', `student:${classId(1)}`],
  });
  expect(await addressOf(school, '0012345678')).toBe(address);
  await expectRefusal(addressOf(school, '00123'), 'account-not-found');
  await expectRefusal(run('editStudent', { id: 'zaid', nisn: '' }), 'student-number-needed');
  await expectRefusal(run('editStudent', { id: 'zaid', nisn: '12345678' }), 'bad-nisn');
  await expectRefusal(run('editStudent', { id: 'zaid', nis: CAST.teacher.login }), 'identifier-taken');
});

test('a dated move changes rosters from that day, and what the family is told', async () => {
  const school = await testSchool();
  const move = (room: number, from: string) =>
    school.as('staff').run('moveStudent', { id: aisyah, class_id: classId(room), from });
  await move(2, '2027-01-08');
  expect(await rosterOf(school, 1, '2027-01-07')).toContain(aisyah);
  expect(await rosterOf(school, 1, '2027-01-08')).not.toContain(aisyah);
  expect(await rosterOf(school, 2, '2027-01-08')).toContain(aisyah);
  expect((await accountOf(school, CAST.student.id)).audience_keys).toEqual(['student:all', `student:${classId(2)}`]);
  expect((await accountOf(school, CAST.parent.id)).audience_keys).not.toContain(`parent:${classId(1)}`);
  await expectRefusal(move(3, '2027-01-07'), 'before-current-class');
  await expectRefusal(move(3, '2027-01-12'), 'future-date');
});

test('a leaver drops off the roster and cannot sign in, until taken back', async () => {
  const school = await testSchool();
  const { run } = school.as('staff');
  expect(await run('releaseStudent', { id: aisyah, last_day: '2027-01-08' })).toMatchObject({ active: false });
  expect(await rosterOf(school, 1, '2027-01-08')).toContain(aisyah);
  expect(await rosterOf(school, 1, '2027-01-11')).not.toContain(aisyah);
  await expectRefusal(school.as('student').run('choosePassword', { password: 'rahasia baru' }), 'deactivated');
  expect((await accountOf(school, CAST.parent.id)).student_ids).toEqual([studentId(2, 1), studentId(3, 1), aisyah]);

  await run('moveStudent', { id: aisyah, class_id: classId(1), from: '2027-01-11' });
  expect(await rosterOf(school, 1, '2027-01-09')).not.toContain(aisyah);
  expect(await rosterOf(school, 1, '2027-01-11')).toContain(aisyah);
  expect((await school.auth.getUser(CAST.student.id)).customClaims).toEqual({ roles: ['student'], active: true });
});
