import type { CommandInput } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { expect, test, vi } from 'vitest';
import { CAST, classId, lessonId, studentId } from '../../dev/school/cast';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';
import { accountOf, addressOf, newStudent } from './accountsSupport';

const umar: CommandInput<'openAccount'> = {
  id: 'umar',
  name: ' Umar   Said ',
  roles: ['teacher'],
  login_id: '2099',
  other_login_id: '+62 800 0000 7777',
  contact_email: '',
};
const authIds = async ({ auth }: TestSchool) => (await auth.listUsers()).users.map(({ uid }) => uid).sort();

test('claims, identifiers and the audit follow each change to an account', async () => {
  const school = await testSchool();
  const { run } = school.as('staff');
  const claims = async () => (await school.auth.getUser('umar')).customClaims;
  expect(await run('openAccount', umar)).toMatchObject({ name: 'Umar Said', must_change_password: true });
  const address = await addressOf(school, '080000007777');
  expect(await claims()).toEqual({ roles: ['teacher'], active: true });

  await run('editAccount', { id: 'umar', roles: ['teacher', 'staff'], other_login_id: '' });
  expect(await claims()).toEqual({ roles: ['staff', 'teacher'], active: true });
  expect((await accountOf(school, 'umar')).audience_keys).toEqual(['staff:all', 'teacher:all']);
  await expectRefusal(addressOf(school, '080000007777'), 'account-not-found');

  await run('editAccount', { id: 'umar', name: 'Umar' });
  await run('editAccount', { id: 'umar', active: false });
  expect(await claims()).toEqual({ roles: ['staff', 'teacher'], active: false });
  expect(await addressOf(school, '2099')).toBe(address);
  const audited = await list(school.db.all('audit_entries'));
  expect(audited).toHaveLength(3);
  expect(audited.map(({ details }) => details)).toContainEqual({
    name: 'Umar Said',
    before: { roles: ['teacher'], active: true },
    after: { roles: ['staff', 'teacher'], active: true },
  });
});

test('identifiers share one namespace, also when two are claimed at once', async () => {
  const school = await testSchool();
  const { run } = school.as('staff');
  const before = await authIds(school);
  await expect(run('openAccount', { ...umar, other_login_id: CAST.student.login })).rejects.toMatchObject({
    reason: 'identifier-taken',
    field: 'other_login_id',
    facts: { name: CAST.student.name },
  });
  const withParent = (login_id: string) =>
    run('registerStudent', { ...newStudent, parent: { kind: 'new', name: 'Haris', login_id } });
  await expectRefusal(withParent('+62 800 0000 1001'), 'parent-has-account');
  await expectRefusal(withParent('00123'), 'identifier-taken');

  const outcomes = await Promise.allSettled(['one', 'two'].map((id) => run('openAccount', { ...umar, id })));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { reason: 'identifier-taken' } },
  ]);
  expect(await authIds(school)).toHaveLength(before.length + 1);
});

test('a failed step leaves no half-made account, and the retry makes a whole one', async () => {
  const school = await testSchool();
  const before = [await everythingStored(school), await authIds(school)];
  const setClaims = school.auth.setCustomUserClaims.bind(school.auth);
  vi.spyOn(school.auth, 'setCustomUserClaims')
    .mockImplementationOnce(setClaims)
    .mockRejectedValueOnce(new Error('down'));

  await expectRefusal(school.as('staff').run('registerStudent', newStudent), 'server-fault');
  expect([await everythingStored(school), await authIds(school)]).toEqual(before);

  const { parent_ids } = await school.as('staff').run('registerStudent', newStudent);
  expect(await school.auth.getUserByEmail(await addressOf(school, '080000009999'))).toMatchObject({
    uid: parent_ids[0],
    customClaims: { roles: ['parent'], active: true },
  });
});

test("a stranger who registered someone's address does not get their account", async () => {
  const school = await testSchool();
  await school.auth.createUser({ uid: 'stranger', email: 'umar@example.com', password: 'stranger' });
  await school.as('staff').run('openAccount', { ...umar, login_id: 'umar@example.com', other_login_id: '' });
  expect(await school.auth.getUserByEmail('umar@example.com')).toMatchObject({ uid: 'umar', passwordHash: undefined });
});

test('the last active staff account stays, even when two step down at once', async () => {
  const school = await testSchool();
  const stepDown = (id: string) => school.as(id).run('editAccount', { id, active: false });
  await Promise.allSettled([CAST.staff.id, CAST.otherStaff.id].map(stepDown));
  const left = await list(school.db.all('users').where('roles', 'array-contains', 'staff').where('active', '==', true));
  expect(left).toHaveLength(1);

  const id = String(left[0]?.id);
  await expectRefusal(stepDown(id), 'last-staff');
  await expectRefusal(school.as(id).run('editAccount', { id, roles: ['teacher'] }), 'last-staff');
  expect((await school.auth.getUser(id)).customClaims).toEqual({ roles: ['staff'], active: true });
});

test('a link gives a parent the child, and removing it takes the child away', async () => {
  const school = await testSchool();
  const { run } = school.as('staff');
  const { id } = CAST.otherTeacher;
  const link = { student_id: studentId(1, 1), parent_id: id };
  await run('setParentLink', { ...link, linked: true });
  expect(await accountOf(school, id)).toMatchObject({ roles: ['teacher', 'parent'], student_ids: [studentId(1, 1)] });
  await expectRefusal(run('editAccount', { id, roles: ['teacher'] }), 'still-parent');
  await expectRefusal(run('editAccount', { id, roles: ['parent'] }), 'still-teaching');

  await run('setParentLink', { ...link, linked: false });
  const unlinked = await accountOf(school, id);
  expect(unlinked.student_ids).toEqual([]);
  expect(unlinked.audience_keys).not.toContain(`parent:${classId(1)}`);

  await run('openAccount', { ...umar, roles: ['parent'], child_id: studentId(1, 1) });
  expect((await need(school.db.ref('students', studentId(1, 1)))).parent_ids).toEqual([CAST.parent.id, 'umar']);
  expect((await accountOf(school, 'umar')).student_ids).toEqual([studentId(1, 1)]);

  await expectRefusal(
    run('setParentLink', { ...link, parent_id: CAST.otherStudent.id, linked: true }),
    'student-account',
  );
  await expectRefusal(run('editAccount', { id: CAST.student.id, roles: ['staff'] }), 'student-account');
  await expectRefusal(run('openAccount', { ...umar, id: CAST.student.id }), 'student-account');
});

test('a new name reaches its copies', async () => {
  const school = await testSchool();
  const { run } = school.as('staff');
  const { id } = CAST.teacher;
  await run('saveClassroom', { id: classId(1), name: 'X-A', grade_level: 10, homeroom_teacher_id: id });
  await run('editAccount', { id, name: 'Ahmad Fauzi, Lc.' });
  await run('saveSubject', { name: 'Fiqih', replaces: 'Fikih' });

  expect(await need(school.db.ref('sessions', lessonId(1, 1, 1)))).toMatchObject({
    class_name: 'X-A',
    teacher_name: 'Ahmad Fauzi, Lc.',
    subject: 'Fiqih',
  });
  expect((await need(school.db.ref('classes', classId(1)))).homeroom_teacher_name).toBe('Ahmad Fauzi, Lc.');
  expect((await need(school.db.ref('students', studentId(1, 1)))).class_name).toBe('X-A');
});
