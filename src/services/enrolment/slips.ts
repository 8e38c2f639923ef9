import { useSchool } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { useAction, useReport } from '../commands';
import { useCache, useList } from '../reads';
import { useClasses } from '../school/directory';
import { slipPrintsOfYear } from './queries';

/** This year's classes, each with when its slips were last printed. */
export function useSlipClasses() {
  const { academic_year } = useSchool();
  return derive(
    together({ classes: useClasses(), prints: useList(slipPrintsOfYear, { academic_year }) }),
    ({ classes, prints }) =>
      classes.map((room) => ({ ...room, printedAt: prints.find(({ id }) => id === room.id)?.printed_at })),
  );
}

export function usePrintSlips() {
  const report = useReport('printSlips');
  const cache = useCache();
  return useAction((input: Parameters<typeof report.run>[0]) =>
    report.run(input).finally(() => cache.refresh('slip_prints', 'users')),
  );
}
