import { Problem, type Reason } from '@rehal/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const PASSING_FAULTS: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

/** Every failure leaves the server with a reason. What was not foreseen goes to the log, never to the user. */
export function nameFailure(error: unknown): Problem {
  if (error instanceof Problem) return error;
  logger.error(error);
  const code = (error as { code?: unknown } | null)?.code;
  return new Problem(PASSING_FAULTS.includes(code) ? 'server-busy' : 'server-fault');
}

/** For a `catch` around another server's work. */
export const failAs =
  (reason: Reason) =>
  (error: unknown): never => {
    logger.error(reason, error);
    throw new Problem(reason);
  };
