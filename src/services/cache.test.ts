import { MEGABYTE, Problem } from '@rehal/domain';
import { dehydrate } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { newQueryClient, withinBudget } from './cache';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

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
