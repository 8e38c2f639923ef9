import { Problem, type Reason } from '@rehal/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const PASSING_FAULTS: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

// The SDK repeats a read that contention aborted, and Firestore then rejects the closed transaction's id.
const CLOSED_TRANSACTION = /transaction (has expired|is invalid)/i;

function isTransient(error: unknown): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return code === GrpcStatus.INVALID_ARGUMENT ? CLOSED_TRANSACTION.test(String(error)) : PASSING_FAULTS.includes(code);
}

/** Every failure leaves the server with a reason. What was not foreseen goes to the log, never to the user. */
export function nameFailure(error: unknown): Problem {
  if (error instanceof Problem) return error;
  logger.error(error);
  return new Problem(isTransient(error) ? 'server-busy' : 'server-fault');
}

/** For a `catch` around another server's work. */
export const failAs =
  (reason: Reason) =>
  (error: unknown): never => {
    logger.error(reason, error);
    throw new Problem(reason);
  };
