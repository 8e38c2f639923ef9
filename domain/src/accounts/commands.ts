import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import { emailAddress, loginIdentifier, madeId, personName } from './fields';
import { ADULT_ROLES, EVERY_ROLE, type Account } from './records';
import { newPassword } from './signIn';

const STAFF = ['staff'] as const;

const accountFacts = z.object({
  name: personName,
  roles: z.array(z.enum(ADULT_ROLES)).min(1).max(ADULT_ROLES.length),
  login_id: loginIdentifier,
  other_login_id: field.blankOr(loginIdentifier),
  contact_email: field.blankOr(emailAddress),
});

export const accountsCommands = {
  choosePassword: command(EVERY_ROLE, z.object({ password: newPassword })),
  /** A student's account is made with their record, by `registerStudent`. */
  openAccount: command(STAFF, accountFacts.extend({ id: madeId, child_id: field.id.optional() })).returns<Account>(),
  /** Carries only the fields that changed, so that an old copy never gives a role back. */
  editAccount: command(
    STAFF,
    accountFacts.extend({ active: z.boolean() }).partial().extend({ id: field.id }),
  ).returns<Account>(),
  setParentLink: command(STAFF, z.object({ student_id: field.id, parent_id: field.id, linked: z.boolean() })),
  /** Nothing keeps the password, so sending this again gives a new one. */
  issuePassword: command(STAFF, z.object({ user_id: field.id })).returns<{ password: string }>(),
};
