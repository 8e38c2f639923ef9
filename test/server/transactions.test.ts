import { Problem } from '@rehal/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { expectRefusal, testSchool } from '../support/school';

const closedTransactionError = Object.assign(new Error('Transaction is invalid or closed.'), {
  code: GrpcStatus.INVALID_ARGUMENT,
});

test('a transaction that Firestore closed under contention is retried', async () => {
  const { db } = await testSchool();
  const callback = vi.fn().mockRejectedValueOnce(closedTransactionError).mockResolvedValue('committed');
  expect(await db.transaction(callback)).toBe('committed');
});

test('a transaction that throws a Problem is not retried', async () => {
  const { db } = await testSchool();
  const callback = vi.fn().mockRejectedValue(new Problem('stale'));
  await expectRefusal(db.transaction(callback), 'stale');
  expect(callback).toHaveBeenCalledOnce();
});
