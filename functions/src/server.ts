import { helpSignIn } from './accounts/signInHelp';
import type { CallerToken } from './core/caller';
import { openContext } from './core/context';
import { failAs, nameFailure } from './core/failures';
import type { ServerParts } from './core/parts';
import { mediaActions } from './media/actions';
import { routeCommand } from './router';
import { dailyJobs } from './topics';

const named = <T>(work: Promise<T>) => work.catch((error: unknown) => Promise.reject(nameFailure(error)));

/** An outage of the blob store or the mail server reaches the user by name, whichever adapter is in use. */
function withNamedOutages({ blobs, mail, ...rest }: ServerParts): ServerParts {
  const storageDown = failAs('storage-down');
  return {
    ...rest,
    blobs: {
      put: (path, bytes, mime) => blobs.put(path, bytes, mime).catch(storageDown),
      get: (path) => blobs.get(path).catch(storageDown),
      remove: (path) => blobs.remove(path).catch(storageDown),
    },
    mail: { send: (message) => mail.send(message).catch(failAs('mail-down')) },
  };
}

export function createServer(given: ServerParts) {
  const parts = withNamedOutages(given);
  return {
    parts,
    signInHelp: (callerAddress: string, request: unknown) => named(helpSignIn(parts, callerAddress, request)),
    command: (token: CallerToken | undefined, request: unknown) => named(routeCommand(parts, token, request)),
    media: mediaActions(parts),
    async daily() {
      const context = await openContext(parts);
      // One failing job does not hold back the others.
      const jobs = dailyJobs.map((job) => job(context));
      await Promise.allSettled(jobs);
      await Promise.all(jobs);
    },
  };
}

export type Server = ReturnType<typeof createServer>;
