import type { agendaCommands } from '@rehal/domain/agenda/commands';
import type { ServerTopic } from '../core/topic';

export const agenda: ServerTopic<typeof agendaCommands> = { handlers: {} };
