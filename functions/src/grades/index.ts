import type { gradesCommands } from '@rehal/domain/grades/commands';
import type { ServerTopic } from '../core/topic';

export const grades: ServerTopic<typeof gradesCommands> = { handlers: {} };
