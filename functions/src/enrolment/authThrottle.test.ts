import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { throttleAuthUpdates } from './authThrottle';

test('at most 10 accounts are updated per second', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const updateUser = vi.fn(() => Promise.resolve());
  const completion = throttleAuthUpdates(range(25), updateUser);

  await vi.advanceTimersByTimeAsync(1999);
  expect(updateUser).toHaveBeenCalledTimes(20);
  await vi.advanceTimersByTimeAsync(1);
  await completion;
  expect(updateUser).toHaveBeenCalledTimes(25);
});
