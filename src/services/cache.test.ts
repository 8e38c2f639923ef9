import { MEGABYTE, Problem } from '@rehal/domain';
import { dehydrate } from '@tanstack/react-query';
import { beforeEach, expect, test, vi } from 'vitest';
import { createUserCache, newQueryClient, withinBudget } from './cache';

const storage = vi.hoisted(() => new Map<string, string>());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => storage.get(key) ?? null,
    setItem: async (key: string, value: string) => void storage.set(key, value),
    removeItem: async (key: string) => void storage.delete(key),
  },
}));

beforeEach(() => {
  storage.clear();
  vi.useFakeTimers();
});

const flushSave = () => vi.advanceTimersByTimeAsync(1000);

async function restoreGrades(userId: string) {
  const cache = createUserCache(userId);
  await cache.restore();
  return cache.queryClient.getQueryData(['grades']);
}

test('the saved cache stays under 1 MB and keeps the newest replies', () => {
  const client = newQueryClient();
  for (let age = 1; age <= 30; age++) client.setQueryData([age], 'x'.repeat(100_000), { updatedAt: 1000 - age });
  const saved = withinBudget({ timestamp: 0, buster: '', clientState: dehydrate(client) });
  expect(JSON.stringify(saved).length).toBeLessThan(MEGABYTE);
  expect(saved.clientState.queries.flatMap((query) => query.queryKey)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test.each([
  ['offline', 'cached'],
  ['not-authorized', undefined],
] as const)('after a read fails as %s, the copy is %s', async (reason, left) => {
  const client = newQueryClient();
  client.setQueryData(['grades'], 'cached');
  await client.prefetchQuery({ queryKey: ['grades'], queryFn: () => Promise.reject(new Problem(reason)) });
  expect(client.getQueryData(['grades'])).toBe(left);
});

test('cached data is restored only for its user', async () => {
  createUserCache('ali').queryClient.setQueryData(['grades'], [90]);
  await flushSave();
  expect(await restoreGrades('ali')).toEqual([90]);
  expect(await restoreGrades('umar')).toBeUndefined();
});

test('a cache saved by version 1.0.0 is restored', async () => {
  const query = {
    queryKey: ['grades'],
    queryHash: '["grades"]',
    state: { data: [90], dataUpdatedAt: 1, status: 'success' },
  };
  storage.set(
    'rehal/cache/ali',
    JSON.stringify({ buster: '1', timestamp: Date.now(), clientState: { queries: [query], mutations: [] } }),
  );
  expect(await restoreGrades('ali')).toEqual([90]);
});

test('erasing cancels a pending save', async () => {
  const cache = createUserCache('ali');
  cache.queryClient.setQueryData(['grades'], [90]);
  await cache.erase();
  await flushSave();
  expect(storage.size).toBe(0);
});

test('disposing keeps the copy on the device', async () => {
  const cache = createUserCache('ali');
  cache.queryClient.setQueryData(['grades'], [90]);
  await flushSave();
  cache.dispose();
  await flushSave();
  expect(await restoreGrades('ali')).toEqual([90]);
});
