import type { accountsCommands } from '@rehal/domain/accounts/commands';
import type { ServerTopic } from '../core/topic';
import { choosePassword } from './passwords';

export const accounts: ServerTopic<typeof accountsCommands> = { handlers: { choosePassword } };
