import { randomUUID } from 'node:crypto';
import type { CallerToken } from '@rehal/functions/core/caller';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { runningEmulators } from '../support/stack';

setLogLevel('silent');

/** The app's own Firestore SDK under the real rules file, signed in with this token or not at all. */
export function clientOf({ projectId }: { projectId: string }, token: CallerToken | null) {
  const { hostname, port } = new URL(`http://${runningEmulators().firestore}`);
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const { uid, ...claims } = token ?? {};
  connectFirestoreEmulator(firestore, hostname, Number(port), uid ? { mockUserToken: { ...claims, sub: uid } } : {});
  return firestore;
}

/** False only for a refusal by the rules. Any other failure fails the test. */
export const isPermitted = (request: Promise<unknown>): Promise<boolean> =>
  request.then(
    () => true,
    (error: Error & { code?: string }) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
