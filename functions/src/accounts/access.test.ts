import { EVERY_ROLE, type Student } from '@rehal/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accessOf } from './access';

const student = (id: string, parent: string, active = true) =>
  ({ id, user_id: `user-${id}`, class_id: `class-${id}`, parent_ids: [parent], active }) as Student;
const sources = {
  students: [student('a', 'me', false), student('b', 'me'), student('stranger', 'other')],
  taughtClassIds: ['taught', 'taught'],
  memberships: [
    { id: '1', club_id: 'hadrah', student_id: 'b' },
    { id: '2', club_id: 'stranger', student_id: 'stranger' },
  ],
};

test("a leaver's parent keeps the history, but not the class's news, and opens on the sibling", () => {
  expect(accessOf({ id: 'me', roles: ['teacher', 'parent'] }, sources)).toEqual({
    student_ids: ['b', 'a'],
    class_ids: ['taught'],
    audience_keys: ['club:hadrah', 'parent:all', 'parent:class-b', 'teacher:all', 'teacher:taught'],
  });
});

test("a link counts only with its role, and another family's never does", () => {
  fc.assert(
    fc.property(fc.subarray([...EVERY_ROLE]), (roles) => {
      const access = accessOf({ id: 'me', roles }, sources);
      expect(access.student_ids.length > 0).toBe(roles.includes('parent'));
      expect(access.class_ids.length > 0).toBe(roles.includes('teacher'));
      expect(JSON.stringify(access)).not.toContain('stranger');
    }),
  );
});
