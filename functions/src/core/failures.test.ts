import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { nameFailure } from './failures';

test.each([
  ['Transaction is invalid or closed.', 'server-busy'],
  ['The referenced transaction has expired or is no longer valid.', 'server-busy'],
  ['Document exceeds the maximum size.', 'server-fault'],
])('INVALID_ARGUMENT "%s" is reported as %s', (message, reason) => {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  expect(nameFailure(error).reason).toBe(reason);
});
