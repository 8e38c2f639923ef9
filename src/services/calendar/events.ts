import { byName, eventReaches, isEmployeeRole, monthsTouched, type Month, type SchoolEvent } from '@rehal/domain';
import { useSession } from '../../context/session';
import { derive } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList } from '../reads';
import { classesOfEvents, eventsOfMonth, holidaysOfMonth } from './queries';

export const useMonthEvents = (month: Month) => useList(eventsOfMonth, { months: month });

/** Schedules need only the holidays, so their reads do not grow with a busy calendar. */
export const useMonthHolidays = (month: Month) => useList(holidaysOfMonth, { months: month, type: 'holiday' });

const earliestFirst = (a: SchoolEvent, b: SchoolEvent) => (a.start + a.title < b.start + b.title ? -1 : 1);

/** Teachers and staff see every event; a family sees the school's and those of its children's classes. */
export function useOwnEvents(month: Month) {
  const { account } = useSession();
  const seesAll = account.roles.some(isEmployeeRole);
  return derive(useMonthEvents(month), (events) =>
    events.filter((event) => seesAll || eventReaches(event, account)).sort(earliestFirst),
  );
}

/** Only the classes that these events name, so that a family does not read the whole school's. */
export function useEventClasses(events: readonly SchoolEvent[]) {
  const id = [...new Set(events.flatMap(({ class_ids }) => class_ids))].sort();
  return derive(useList(classesOfEvents, id.length > 0 ? { id } : null), (classes) => [...classes].sort(byName));
}

export const useSaveSchoolEvent = () =>
  useCommand('saveSchoolEvent', ['events'], (cache, _result, input) => {
    const saved = { ...input, months: monthsTouched(input.start, input.end) };
    for (const months of saved.months)
      cache.changeList(eventsOfMonth, { months }, (events) => [...events.filter(({ id }) => id !== saved.id), saved]);
  });

export const useRemoveSchoolEvent = () => useCommand('removeSchoolEvent', ['events']);
