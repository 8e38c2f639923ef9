import type { memorizationCommands } from '@rehal/domain/memorization/commands';
import type { ServerTopic } from '../core/topic';

export const memorization: ServerTopic<typeof memorizationCommands> = { handlers: {} };
