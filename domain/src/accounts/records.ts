import type { Language } from '../core/wording';

export const EVERY_ROLE = ['staff', 'teacher', 'parent', 'student'] as const;
export type Role = (typeof EVERY_ROLE)[number];

/** One account may hold several of these. A student's holds no other role. */
export const ADULT_ROLES = ['staff', 'teacher', 'parent'] as const;

export const isEmployeeRole = (role: Role): boolean => role === 'staff' || role === 'teacher';

export interface Account {
  id: string;
  name: string;
  /** The identifier shown to its owner. `login_ids` may hold more for the same account. */
  login_id: string;
  other_login_id: string | null;
  /** Where an account that signs in with a number gets its reset link. */
  contact_email: string | null;
  roles: Role[];
  photo_url: string | null;
  active: boolean;
  /** The user's own student record and linked children. */
  student_ids: string[];
  /** Classes that the user teaches, has taught, or is homeroom teacher of. */
  class_ids: string[];
  /** Such as `parent:all`, `student:<class id>` and `club:<club id>`. */
  audience_keys: string[];
  /** Seconds. A token with an earlier `auth_time` is refused. */
  valid_after: number;
  must_change_password: boolean;
  /** False until the owner has chosen a password of their own. */
  has_signed_in: boolean;
  search_keys: string[];
}

/** Its id is the identifier's key. */
export interface LoginId {
  id: string;
  user_id: string;
  /** The account's address in Firebase Authentication. */
  email: string;
}

export type SignInHelp =
  { ask: 'address'; identifier: string } | { ask: 'reset'; identifier: string; language: Language };

/** How a reset goes on: Firebase mails `email`, the server has mailed a link, or the office must help. */
export type ResetRoute = { by: 'firebase'; email: string } | { by: 'mail' } | { by: 'office' };

export interface AccountsCollections {
  users: Account;
  login_ids: LoginId;
}
