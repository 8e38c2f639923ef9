import { Problem, readInput, type CommandName } from '@rehal/domain';
import { commands } from '@rehal/domain/commands';
import { z } from 'zod';
import { allowIf, type CallerToken } from './core/caller';
import { openCallerContext, type CommandContext } from './core/context';
import type { ServerParts } from './core/parts';
import { runWithFileCleanup } from './media/removal';
import { handlers } from './topics';

const envelope = z.object({ name: z.string().max(100), input: z.unknown().optional() });
const isCommandName = (name: string): name is CommandName => Object.hasOwn(commands, name);

/** Signs the caller in, checks the role, validates the input and runs the handler. */
export async function routeCommand(parts: ServerParts, token: CallerToken | undefined, request: unknown) {
  const context = await openCallerContext(parts, token);
  const { name, input: sent } = readInput(envelope, request);
  if (!isCommandName(name)) throw new Problem('app-outdated');

  const declared = commands[name];
  allowIf(declared.roles.some((role) => context.caller.roles.includes(role)));
  if (context.caller.must_change_password && name !== 'choosePassword') throw new Problem('must-change-password');

  const input = readInput<z.ZodType>(declared.input, sent);
  const handle = handlers[name] as (input: unknown, context: CommandContext) => Promise<unknown>;
  const commandContext = { ...context, command: { name, input } };
  return (await runWithFileCleanup(commandContext, () => handle(input, commandContext))) ?? null;
}
