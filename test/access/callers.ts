import { EVERY_ROLE, type Account } from '@rehal/domain';
import type { CallerToken } from '@rehal/functions/core/caller';
import { need } from '@rehal/functions/core/database';
import { CAST, classId } from '../../dev/school/cast';
import { writeRecords } from '../../dev/school/people';
import type { TestSchool } from '../support/school';
import { EVERYONE, type Actor } from './table';

/** The cast's tokens, and valid tokens that must open nothing. */
export async function callersOf(school: TestSchool): Promise<[name: string, token: CallerToken][]> {
  const cast = await Promise.all(
    EVERYONE.map(async (actor): Promise<[string, CallerToken]> => [actor, await school.as(actor).token()]),
  );
  const auth_time = cast[0]?.[1].auth_time ?? 0;
  const roles = [...EVERY_ROLE];
  const withEveryRight: Account = {
    ...(await need(school.db.ref('users', CAST.parent.id))),
    roles,
    class_ids: [classId(1)],
  };
  await writeRecords(school, 'users', [
    { ...withEveryRight, id: 'deactivated', active: false },
    { ...withEveryRight, id: 'reset', valid_after: auth_time + 1 },
  ]);
  return [
    ...cast,
    ['a self-registered stranger', { uid: 'stranger', auth_time }],
    ['a deactivated user with a still-valid token', { uid: 'deactivated', roles, active: true, auth_time }],
    ['a token from before a password reset', { uid: 'reset', roles, active: true, auth_time }],
  ];
}

/** In the cast's order, to compare with who got through. */
export const inOrder = (allowed: readonly Actor[]): string[] => EVERYONE.filter((actor) => allowed.includes(actor));
