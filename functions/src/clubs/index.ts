import type { clubsCommands } from '@rehal/domain/clubs/commands';
import type { ServerTopic } from '../core/topic';

export const clubs: ServerTopic<typeof clubsCommands> = { handlers: {} };
