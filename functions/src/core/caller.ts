import { Problem, type Account } from '@rehal/domain';

/** The parts of a verified ID token that rights depend on. */
export interface CallerToken {
  uid: string;
  auth_time: number;
  roles?: unknown;
  active?: unknown;
}

/** A token outlives a dismissal by up to an hour, so a right needs both the claim and the live account. */
export function admit(token: CallerToken | undefined, account: Account | null): Account {
  if (!token) throw new Problem('signed-out');
  if (!account) throw new Problem('not-authorized');
  if (!account.active) throw new Problem('deactivated');
  if (token.auth_time < account.valid_after) throw new Problem('signed-out');
  const claimed: unknown[] = token.active === true && Array.isArray(token.roles) ? token.roles : [];
  const roles = account.roles.filter((role) => claimed.includes(role));
  allowIf(roles.length > 0);
  return { ...account, roles };
}

export function allowIf(allowed: boolean): asserts allowed {
  if (!allowed) throw new Problem('not-authorized');
}

/** The student themselves, or a linked parent. */
export const isFamilyOf = (caller: Account, studentId: string): boolean => caller.student_ids.includes(studentId);

export const worksAtSchool = (caller: Account): boolean =>
  caller.roles.includes('teacher') || caller.roles.includes('staff');
