import type { recordsCommands } from '@rehal/domain/records/commands';
import type { ServerTopic } from '../core/topic';

export const records: ServerTopic<typeof recordsCommands> = { handlers: {} };
