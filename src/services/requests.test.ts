import { onlineManager } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { downloadBytes, problemOf, withinLimit } from './requests';

test('a call that never answers fails after 15 s, and is cancelled', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const cancelled = vi.fn();
  const outcome = withinLimit((signal) => new Promise(() => signal.addEventListener('abort', cancelled))).catch(
    problemOf,
  );
  await vi.advanceTimersByTimeAsync(14_999);
  expect(cancelled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(cancelled).toHaveBeenCalled();
  expect(await outcome).toMatchObject({ reason: 'timeout' });
});

test('replies decide whether the app is offline', async () => {
  await expect(withinLimit(() => Promise.reject({ code: 'unknown' }))).rejects.toMatchObject({ reason: 'offline' });
  expect(onlineManager.isOnline()).toBe(false);
  await withinLimit(() => Promise.resolve());
  expect(onlineManager.isOnline()).toBe(true);
});

test("the server's reason arrives with its facts and field", () => {
  const details = { reason: 'too-long', facts: { max: 5 }, field: 'title' };
  expect(problemOf({ code: 'functions/failed-precondition', details }).toJSON()).toEqual(details);
});

test('a 10 MB download that takes 10 minutes does not time out', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
  const byteCount = 10_000_000;
  vi.stubGlobal('fetch', async () => ({
    ok: true,
    headers: new Map([['content-length', String(byteCount)]]),
    arrayBuffer: () => new Promise((resolve) => setTimeout(resolve, 600_000, new ArrayBuffer(byteCount))),
  }));

  const download = downloadBytes('https://rehal.example/media');
  await vi.advanceTimersByTimeAsync(600_000);

  expect((await download).length).toBe(byteCount);
});
