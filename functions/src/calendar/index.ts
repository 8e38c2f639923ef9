import type { calendarCommands } from '@rehal/domain/calendar/commands';
import type { ServerTopic } from '../core/topic';

export const calendar: ServerTopic<typeof calendarCommands> = { handlers: {} };
