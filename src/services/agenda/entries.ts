import { agendaSlotOf, type AgendaEntry, type AgendaSlot, type Day, type Lesson } from '@rehal/domain';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useSession } from '../../context/session';
import { derive, ready, type Loadable } from '../../utils/loadable';
import { useList, useOptionalRecord, usePagedList, useRecord } from '../reads';
import { useTeacherLessons } from '../school/directory';
import { agendaBefore, previousAgenda, teacherAgendaBefore, teacherAgendaOfDay } from './queries';

type CachedReply = AgendaEntry | AgendaEntry[] | InfiniteData<AgendaEntry[]> | null;

/** A teacher's own timetable is already on the phone, so their lessons open with no signal. */
export function useAgendaLesson(sessionId: string): Loadable<Lesson> {
  const { account } = useSession();
  const timetable = useTeacherLessons(account.roles.includes('teacher') ? account.id : null);
  const own = timetable.data?.find(({ id }) => id === sessionId);
  const other = useRecord('sessions', own ? null : sessionId);
  return own ? ready(own) : other;
}

/** The newest copy that any reply holds, so that an entry seen in a list opens at once, and offline. */
export function useAgendaEntry(id: string): Loadable<AgendaEntry | null> {
  const read = useOptionalRecord('agenda_entries', id);
  const [newest] = useQueryClient()
    .getQueriesData<CachedReply>({ queryKey: ['agenda_entries'] })
    .flatMap(([, reply]) => (reply instanceof Object && 'pages' in reply ? reply.pages.flat() : (reply ?? [])))
    .filter((entry) => entry.id === id)
    .sort((a, b) => b.revision - a.revision);
  return read.error?.reason === 'not-authorized' ? read : { ...read, data: newest ?? read.data };
}

/** Newest first. With no last day the cached list keeps its key from one day to the next. */
export function useAgendaEntries(teacherId: string | null, lastDay: Day | null = null) {
  const taught_at = `${lastDay ?? '9999-12-31'}T24:00`;
  const everyone = usePagedList(agendaBefore, teacherId ? null : { taught_at });
  const one = usePagedList(teacherAgendaBefore, teacherId ? { teacher_id: teacherId, taught_at } : null);
  return teacherId ? one : everyone;
}

export const useOwnAgendaOfDay = (date: Day) =>
  useList(teacherAgendaOfDay, { teacher_id: useSession().account.id, date });

const before = ({ class_id, subject, taught_at }: AgendaSlot) => ({ class_id, subject, taught_at });

/** The class's last entry in the same subject, on whichever weekday and by whichever teacher. */
export function usePreviousAgenda(sessionId: string, date: Day) {
  const lesson = useAgendaLesson(sessionId).data;
  const found = useList(previousAgenda, lesson ? before(agendaSlotOf(lesson, date)) : null);
  return derive(found, ([entry]) => entry ?? null);
}
