import type { accountsCommands } from '@rehal/domain/accounts/commands';
import type { ServerTopic } from '../core/topic';
import { editAccount, openAccount, setParentLink } from './manage';
import { choosePassword, issuePassword } from './passwords';

export const accounts: ServerTopic<typeof accountsCommands> = {
  handlers: { choosePassword, openAccount, editAccount, setParentLink, issuePassword },
};
