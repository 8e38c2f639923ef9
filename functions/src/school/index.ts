import type { schoolCommands } from '@rehal/domain/school/commands';
import type { ServerTopic } from '../core/topic';

export const school: ServerTopic<typeof schoolCommands> = { handlers: {} };
