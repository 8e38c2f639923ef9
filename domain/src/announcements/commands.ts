import { z } from 'zod';
import { EVERY_ROLE } from '../accounts/records';
import { command } from '../core/command';
import * as field from '../core/fields';
import type { RunProgress } from '../core/records';

export const announcementsCommands = {
  publishAnnouncement: command(
    ['staff'],
    z.object({
      id: field.id,
      revision: field.revision,
      title: field.text(120),
      body: field.text(5000),
      audience_roles: z.array(z.enum(EVERY_ROLE)).min(1).max(EVERY_ROLE.length),
      class_ids: z.array(field.id).max(100),
      pinned: z.boolean(),
      attachment_url: field.mediaPath.nullable(),
    }),
  ).returns<RunProgress>(),
  withdrawAnnouncement: command(['staff'], z.object({ id: field.id })).returns<RunProgress>(),
};
