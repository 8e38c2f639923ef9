import type { assignmentsCommands } from '@rehal/domain/assignments/commands';
import type { ServerTopic } from '../core/topic';

export const assignments: ServerTopic<typeof assignmentsCommands> = { handlers: {} };
