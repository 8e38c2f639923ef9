import type { Classroom } from '@rehal/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useServices } from '../../context/services';
import { callCommand } from '../calls';
import { useRead } from '../reads';

/** Disabled until `classes` has loaded. */
export function useYearCensus(classes: Classroom[] | undefined, studentIds: string[]) {
  const { firebase } = useServices();
  const input = { class_ids: classes?.map(({ id }) => id) ?? [], student_ids: studentIds };
  return useRead({
    // The key names no collection and never goes stale, so a half-finished run does not change the preview.
    queryKey: ['year_census', input],
    queryFn: () => callCommand(firebase, 'getYearCensus', input),
    enabled: classes !== undefined,
    staleTime: Infinity,
    gcTime: 20_000,
    placeholderData: keepPreviousData,
    meta: { passing: true },
  });
}
