import type { enrolmentCommands } from '@rehal/domain/enrolment/commands';
import type { ServerTopic } from '../core/topic';

export const enrolment: ServerTopic<typeof enrolmentCommands> = { handlers: {} };
