import { Problem, type Reason } from '@rehal/domain';
import { onlineManager } from '@tanstack/react-query';
import { sharedValue } from '../utils/sharedValue';

const CALL_LIMIT_MS = 15_000;
const SLOWEST_BYTES_PER_MS = 8;

// With no network, Firestore says `unknown` and a callable says `internal`.
const REASON_OF_CODE: Record<string, Reason> = {
  unknown: 'offline',
  unavailable: 'offline',
  'functions/internal': 'offline',
  'auth/network-request-failed': 'offline',
  'deadline-exceeded': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  'resource-exhausted': 'server-busy',
  'functions/resource-exhausted': 'server-busy',
  'functions/unavailable': 'server-busy',
  'permission-denied': 'not-authorized',
  unauthenticated: 'signed-out',
  'functions/unauthenticated': 'signed-out',
  'auth/user-token-expired': 'signed-out',
  'auth/invalid-user-token': 'signed-out',
  'auth/invalid-refresh-token': 'signed-out',
  'auth/user-disabled': 'deactivated',
  'auth/user-not-found': 'account-not-found',
  'auth/invalid-credential': 'wrong-password',
  'auth/wrong-password': 'wrong-password',
  'auth/too-many-requests': 'too-many-attempts',
};

/** No SDK message reaches a screen. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const { name, code = '', details } = (error ?? {}) as { name?: string; code?: string; details?: unknown };
  return (
    Problem.revive(details) ??
    new Problem(REASON_OF_CODE[code] ?? (name === 'FirebaseError' ? 'server-fault' : 'app-fault'))
  );
}

/** The latest failure of any request. The session watches it for signs that the account has changed. */
export const latestFailure = sharedValue<Problem | null>(null);

export const timeLimitFor = (bytes: number): number => CALL_LIMIT_MS + bytes / SLOWEST_BYTES_PER_MS;

/** Every request goes through here. Its outcome, not the system's guess, decides whether the app is offline. */
export async function withinLimit<T>(
  request: (signal: AbortSignal) => Promise<T>,
  limitMs = CALL_LIMIT_MS,
): Promise<T> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooLate = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new Problem('timeout'));
      controller.abort();
    }, limitMs);
  });
  try {
    const reply = await Promise.race([request(controller.signal), tooLate]);
    onlineManager.setOnline(true);
    return reply;
  } catch (error) {
    const problem = problemOf(error);
    if (problem.reason === 'offline') onlineManager.setOnline(false);
    latestFailure.set(problem);
    throw problem;
  } finally {
    clearTimeout(timer);
  }
}

function throwOffline(): never {
  throw new Problem('offline');
}

/** A plain HTTP request to the media function. */
export async function fetchReply(url: string, init: RequestInit): Promise<Response> {
  const reply = await fetch(url, init).catch(throwOffline);
  if (reply.ok) return reply;
  throw Problem.revive(await reply.json().catch(() => null)) ?? new Problem('server-busy');
}

/** The headers get the default timeout, and the body a timeout proportional to its `content-length`. */
export async function downloadBytes(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await withinLimit((signal) => fetchReply(url, { signal }));
  const bodyTimeoutMs = timeLimitFor(Number(response.headers.get('content-length')));
  return new Uint8Array(await withinLimit(() => response.arrayBuffer().catch(throwOffline), bodyTimeoutMs));
}
