import { expect, jest, test } from '@jest/globals';
import type { Classroom } from '@rehal/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { ServicesContext } from '../../src/context/services';
import { asUser } from '../../src/services/calls';
import type { Services } from '../../src/services/ports';
import { useCache, useList } from '../../src/services/reads';
import { classesOfYear } from '../../src/services/school/queries';

jest.mock('../../src/services/calls');

test('a response that predates changeList does not undo the change', async () => {
  const year = { academic_year: '2026/2027' };
  const newClass = { id: 'x-2' } as Classroom;
  let resolveOutdatedRequest: (classes: Classroom[]) => void;
  jest
    .mocked(asUser<Classroom[]>)
    .mockReturnValueOnce(new Promise((resolve) => (resolveOutdatedRequest = resolve)))
    .mockResolvedValue([newClass]);
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={{} as Services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result: cache } = renderHook(useCache, { wrapper });
  cache.current.seedList(classesOfYear, year, []);
  const { result: list } = renderHook(() => useList(classesOfYear, year), { wrapper });

  await act(async () => {
    cache.current.changeList(classesOfYear, year, (classes) => [...classes, newClass]);
    resolveOutdatedRequest([]);
  });

  await waitFor(() => expect(client.isFetching()).toBe(0));
  await waitFor(() => expect(list.current.data).toEqual([newClass]));
});
