import type { announcementsCommands } from '@rehal/domain/announcements/commands';
import type { ServerTopic } from '../core/topic';

export const announcements: ServerTopic<typeof announcementsCommands> = { handlers: {} };
