import { MISSES_PER_HOUR, RESET_MAILS_PER_HOUR } from '@rehal/functions/accounts/signInHelp';
import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST } from '../../dev/school/cast';
import { everythingStored, expectRefusal, MONDAY_MORNING, testSchool, type TestSchool } from '../support/school';
import { accountOf, addressOf, passwordOf } from './accountsSupport';

const reset = ({ server }: TestSchool, identifier: string) =>
  server.signInHelp('office', { ask: 'reset', identifier, language: 'id' });
const giveContact = (school: TestSchool) =>
  school.as('staff').run('editAccount', { id: CAST.parent.id, contact_email: 'abdul@example.com' });

test('a number, however it is spelled, leads to an alias and never to a real address', async () => {
  const school = await testSchool();
  await giveContact(school);
  const { email } = await school.auth.getUser(CAST.parent.id);
  expect(email).toMatch(/^[\da-f-]{36}@rehal\.invalid$/);
  for (const typed of ['080000001001', '6280000001001', '+62 800-0000-1001'])
    expect(await addressOf(school, typed)).toBe(email);

  expect(await addressOf(school, ' Bendahara@Example.com')).toBe('bendahara@example.com');
  await school.as('staff').run('editAccount', { id: CAST.otherStaff.id, other_login_id: '1002' });
  const aliased = await school.auth.getUser(CAST.otherStaff.id);
  expect(aliased.email).toMatch(/\.invalid$/);
  for (const typed of ['1002', 'bendahara@example.com']) expect(await addressOf(school, typed)).toBe(aliased.email);
});

test('misses are limited by caller and by hour, and hits are free', async () => {
  const school = await testSchool();
  await addressOf(school, CAST.staff.login);
  for (const typed of ['999', '../users/staff-1', '__x__', '???'])
    await expectRefusal(addressOf(school, typed), 'account-not-found');
  const [counter] = await list(school.db.all('counters'));
  expect(counter?.value).toBe(4);

  await school.db.ref('counters', String(counter?.id)).update({ value: MISSES_PER_HOUR });
  await expectRefusal(addressOf(school, CAST.staff.login), 'too-many-attempts');
  await expectRefusal(school.server.signInHelp('home', { ask: 'address', identifier: '999' }), 'account-not-found');
  school.setClock('2027-01-11T02:00:00Z');
  await expectRefusal(addressOf(school, '999'), 'account-not-found');
});

test('a reset goes by Firebase, by mail or through the office', async () => {
  const school = await testSchool();
  expect(await reset(school, CAST.otherStaff.login)).toEqual({ by: 'firebase', email: 'bendahara@example.com' });
  expect(await reset(school, CAST.parent.login)).toEqual({ by: 'office' });
  expect(school.outbox).toEqual([]);

  await giveContact(school);
  for (let sent = 0; sent < RESET_MAILS_PER_HOUR; sent += 1)
    expect(await reset(school, CAST.parent.login)).toEqual({ by: 'mail' });
  await expectRefusal(reset(school, CAST.parent.login), 'too-many-attempts');
  expect(school.outbox).toHaveLength(3);
  expect(school.outbox[0]).toMatchObject({ to: 'abdul@example.com', text: expect.stringContaining('oobCode=') });

  await school.as('staff').run('editAccount', { id: CAST.otherStaff.id, other_login_id: '1002' });
  expect(await reset(school, '1002')).toEqual({ by: 'mail' });
  expect(school.outbox.at(-1)?.to).toBe('bendahara@example.com');
  await school.as('staff').run('editAccount', { id: CAST.otherStaff.id, active: false });
  expect(await reset(school, '1002')).toEqual({ by: 'office' });
});

test('with the mail server down, a reset says so and uses up nothing', async () => {
  const school = await testSchool({ parts: { mail: { send: () => Promise.reject(new Error('refused')) } } });
  await giveContact(school);
  const before = await everythingStored(school);
  await expectRefusal(reset(school, CAST.parent.login), 'mail-down');
  expect(await everythingStored(school)).toEqual(before);
});

test('a temporary password ends old sessions, is not stored, and opens nothing until it is replaced', async () => {
  const school = await testSchool();
  const user_id = CAST.teacher.id;
  const readInbox = { name: 'readInbox', input: { through: MONDAY_MORNING } };
  const choose = { name: 'choosePassword', input: { password: 'rahasia baru' } };
  const oldToken = await school.as('teacher').token();
  school.setClock('2027-01-11T01:01:00Z');
  const { password } = await school.as('staff').run('issuePassword', { user_id });

  expect(password).toMatch(/^[a-z2-9]{10}$/);
  expect(await passwordOf(school, user_id)).toBe(password);
  expect(JSON.stringify(await everythingStored(school))).not.toContain(password);
  await expectRefusal(school.server.command(oldToken, choose), 'signed-out');
  const newToken = await school.as('teacher').token();
  await expectRefusal(school.server.command(newToken, readInbox), 'must-change-password');
  await expectRefusal(school.as('teacher').run('choosePassword', { password: 'pendek' }), 'too-short');

  await school.server.command(newToken, choose);
  expect(await passwordOf(school, user_id)).toBe('rahasia baru');
  expect(await accountOf(school, user_id)).toMatchObject({ must_change_password: false, has_signed_in: true });
  school.setClock('2027-01-11T01:07:00Z');
  await school.server.command(newToken, readInbox);
  await expectRefusal(school.server.command(newToken, choose), 'signed-out');
  await expectRefusal(school.as('staff').run('issuePassword', { user_id: CAST.staff.id }), 'own-password');
});
