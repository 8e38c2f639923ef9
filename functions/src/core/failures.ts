import { Problem, type Reason } from '@rehal/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const TRANSIENT_STATUS_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

// The SDK repeats a read that contention aborted, and Firestore then rejects the closed transaction's id.
const CLOSED_TRANSACTION = /transaction (has expired|is invalid)/i;

const getStatusCode = (error: unknown) => (error as { code?: unknown } | null)?.code;

export const isClosedTransactionError = (error: unknown): boolean =>
  getStatusCode(error) === GrpcStatus.INVALID_ARGUMENT && CLOSED_TRANSACTION.test(String(error));

const isTransient = (error: unknown) =>
  isClosedTransactionError(error) || TRANSIENT_STATUS_CODES.includes(getStatusCode(error));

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
