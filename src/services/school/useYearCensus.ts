import type { CommandInput } from '@rehal/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useServices } from '../../context/services';
import { callCommand } from '../calls';
import { useRead } from '../reads';

export function useYearCensus(input: CommandInput<'getYearCensus'>) {
  const { firebase } = useServices();
  return useRead({
    // The key names no collection and never goes stale, so a half-finished run does not change the preview.
    queryKey: ['year_census', input],
    queryFn: () => callCommand(firebase, 'getYearCensus', input),
    staleTime: Infinity,
    gcTime: 20_000,
    placeholderData: keepPreviousData,
    meta: { passing: true },
  });
}
