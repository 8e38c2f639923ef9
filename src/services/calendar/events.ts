import type { Month } from '@rehal/domain';
import { useList } from '../reads';
import { eventsOfMonth } from './queries';

export const useMonthEvents = (month: Month) => useList(eventsOfMonth, { months: month });
