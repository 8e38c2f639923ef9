import { once } from 'es-toolkit';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { nameFailure } from './core/failures';
import type { ServerParts } from './core/parts';
import { answerMediaRequest } from './media/endpoint';
import { createServer } from './server';

function refuse(error: unknown): never {
  const problem = nameFailure(error);
  throw new HttpsError('failed-precondition', problem.reason, problem.toJSON());
}

/** Four functions, so that few are ever cold. The parts are built at the first call, when secrets can be read. */
export function cloudFunctions(
  buildParts: () => ServerParts,
  options: Pick<GlobalOptions, 'region' | 'maxInstances' | 'minInstances' | 'secrets'>,
) {
  const server = once(() => createServer(buildParts()));
  const { minInstances, ...rest } = options;
  const shared = { ...rest, memory: '512MiB' } as const;
  return {
    signInHelp: onCall(shared, ({ rawRequest, data }) => {
      // Google's front end appends the address it saw; what comes before is the caller's own claim.
      const address = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
      return server().signInHelp(address, data).catch(refuse);
    }),
    command: onCall({ ...shared, minInstances }, ({ auth, data }) => server().command(auth?.token, data).catch(refuse)),
    media: onRequest({ ...shared, cors: true }, (request, response) => answerMediaRequest(server(), request, response)),
    // Mid-afternoon in all three zones: school is out, and there is still time to act before tomorrow.
    dailyReminders: onSchedule({ ...shared, schedule: '0 15 * * *', timeZone: 'Asia/Jakarta', retryCount: 2 }, () =>
      server().daily(),
    ),
  };
}
