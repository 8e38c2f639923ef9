import { z } from 'zod';
import { EVERY_ROLE } from '../accounts/records';
import { command } from '../core/command';
import * as field from '../core/fields';

export const notificationsCommands = {
  /** Up to the newest item seen, so that one which arrives meanwhile stays unread. */
  readInbox: command(EVERY_ROLE, z.object({ through: z.iso.datetime() })),
  sendNotice: command(
    ['staff'],
    z.object({ id: field.id, user_id: field.id, title: field.text(100), body: field.text(1000) }),
  ),
};
