import { Problem, type CommandInput, type CommandName, type CommandResult } from '@rehal/domain';
import { httpsCallable } from 'firebase/functions';
import type { Firebase } from './firebase';
import { timeLimitFor, withinLimit } from './requests';

/** A request as the signed-in user. The token comes first, so that a failed refresh reads as a lost signal. */
export const asUser = <T>({ auth }: Firebase, request: () => Promise<T>, limitMs?: number): Promise<T> =>
  withinLimit(async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Problem('signed-out');
    await auth.currentUser.getIdToken();
    return request();
  }, limitMs);

const limitFor = (data: unknown) => timeLimitFor(JSON.stringify(data).length);

export async function callFunction<Result>({ functions }: Firebase, name: string, data: object): Promise<Result> {
  // The SDK would send `undefined` as null, which an optional field refuses.
  return (
    await httpsCallable<unknown, Result>(functions, name, { timeout: limitFor(data) })(JSON.parse(JSON.stringify(data)))
  ).data;
}

export const callCommand = <Name extends CommandName>(firebase: Firebase, name: Name, input: CommandInput<Name>) =>
  asUser(firebase, () => callFunction<CommandResult<Name>>(firebase, 'command', { name, input }), limitFor(input));
