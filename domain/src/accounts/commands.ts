import { z } from 'zod';
import { command } from '../core/command';
import { EVERY_ROLE } from './records';
import { newPassword } from './signIn';

export const accountsCommands = {
  choosePassword: command(EVERY_ROLE, z.object({ password: newPassword })),
};
