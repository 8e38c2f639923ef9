import type { Day } from '@rehal/domain';
import { derive } from '../../utils/loadable';
import { agendaOfDay } from '../agenda/queries';
import { useCount, useList } from '../reads';

export const useAgendaCount = (date: Day) => useCount(agendaOfDay, { date });

/** The ids of the lessons that have an agenda entry. With no date, it waits. */
export const useLessonsWrittenUp = (date: Day | null) =>
  derive(useList(agendaOfDay, date ? { date } : null), (entries) => new Set(entries.map((entry) => entry.session_id)));
