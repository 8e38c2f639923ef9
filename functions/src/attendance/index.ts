import type { attendanceCommands } from '@rehal/domain/attendance/commands';
import type { ServerTopic } from '../core/topic';

export const attendance: ServerTopic<typeof attendanceCommands> = { handlers: {} };
