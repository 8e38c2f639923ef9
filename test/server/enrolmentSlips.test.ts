import { need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId, studentUserId } from '../../dev/school/cast';
import { pdfText } from '../support/files';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';

/** Each slip's password by its identifier. */
async function printed(school: TestSchool, id: string, room: number, is_reprint = false) {
  const text = await pdfText(await school.as('staff').run('printSlips', { id, class_id: classId(room), is_reprint }));
  const slips = [...text.matchAll(/ID masuk ?(\d+) Kata sandi ?(\w{10})/g)];
  return { text, passwords: Object.fromEntries(slips.map(([, login = '', password = '']) => [login, password])) };
}

// The emulator's hash holds the password as text.
const hashOf = async (school: TestSchool, uid: string) => (await school.auth.getUser(uid)).passwordHash;

test('slips go to those who have never signed in, are stored nowhere, and a reprint replaces them', async () => {
  const school = await testSchool({ classSizes: [2, 2, 2] });
  const signedInBefore = await hashOf(school, CAST.student.id);
  const { passwords } = await printed(school, 'first', 1);
  expect(Object.keys(passwords)).toEqual(['260102', '080000001002']);
  expect(await hashOf(school, studentUserId(1, 2))).toContain(passwords['260102']);
  expect(await hashOf(school, CAST.student.id)).toBe(signedInBefore);
  expect((await need(school.db.ref('users', studentUserId(1, 2)))).must_change_password).toBe(true);
  expect(JSON.stringify(await everythingStored(school))).not.toMatch(new RegExp(Object.values(passwords).join('|')));

  await expectRefusal(printed(school, 'second', 1), 'slips-already-printed');
  await school.as('parent-1-2').run('choosePassword', { password: 'rahasia saya' });
  const again = (await printed(school, 'second', 1, true)).passwords;
  expect(Object.keys(again)).toEqual(['260102']);
  expect(again['260102']).not.toBe(passwords['260102']);
  expect(await hashOf(school, studentUserId(1, 2))).toContain(again['260102']);

  await school.as(studentUserId(1, 2)).run('choosePassword', { password: 'rahasia saya' });
  await expectRefusal(printed(school, 'third', 1, true), 'no-slips-needed');
});

test('a parent with children in two classes gets one slip, and a teacher gets none', async () => {
  const school = await testSchool({ classSizes: [2, 2, 2] });
  for (const { id } of [CAST.parent, CAST.teacherParent])
    await school.db.ref('users', id).update({ has_signed_in: false });
  const first = await printed(school, 'first', 2);
  const second = await printed(school, 'second', 3);
  expect(Object.keys(second.passwords)).toEqual(['260301', '260302']);
  expect(second.text).toContain('Abdul Hakim: bersama Maryam Nur Hakim, kelas XI-1');
  expect(await hashOf(school, CAST.parent.id)).toContain(first.passwords[CAST.parent.login]);
});
