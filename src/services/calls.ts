import { Problem, type CommandInput, type CommandName, type CommandResult } from '@rehal/domain';
import { httpsCallable } from 'firebase/functions';
import type { Firebase } from './firebase';
import { timeLimitFor, withinLimit } from './requests';

export async function requireIdToken({ auth }: Firebase): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Problem('signed-out');
  return auth.currentUser.getIdToken();
}

/** A request as the signed-in user. The token comes first, so that a failed refresh reads as a lost signal. */
export const asUser = <T>(firebase: Firebase, request: () => Promise<T>, limitMs?: number): Promise<T> =>
  withinLimit(async () => {
    await requireIdToken(firebase);
    return request();
  }, limitMs);

export async function callFunction<Result>(
  { functions }: Firebase,
  name: string,
  data: object,
  timeout?: number,
): Promise<Result> {
  // The SDK would send `undefined` as null, which an optional field refuses.
  const plain: unknown = JSON.parse(JSON.stringify(data));
  return (await httpsCallable<unknown, Result>(functions, name, { timeout })(plain)).data;
}

/** The time limit grows with the size of the input and of the reply expected. */
export function callCommand<Name extends CommandName>(
  firebase: Firebase,
  name: Name,
  input: CommandInput<Name>,
  replyBytes = 0,
) {
  const limitMs = timeLimitFor(JSON.stringify(input).length + replyBytes);
  return asUser(
    firebase,
    () => callFunction<CommandResult<Name>>(firebase, 'command', { name, input }, limitMs),
    limitMs,
  );
}
