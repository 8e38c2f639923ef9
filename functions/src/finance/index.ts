import type { financeCommands } from '@rehal/domain/finance/commands';
import type { ServerTopic } from '../core/topic';

export const finance: ServerTopic<typeof financeCommands> = { handlers: {} };
