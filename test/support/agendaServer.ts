import { agendaSlotOf, parseMediaPath, Problem, type AgendaEntry, type Lesson } from '@rehal/domain';
import { isEqual } from 'es-toolkit';

export const FIQH_LESSON: Lesson = {
  id: 'fiqh',
  class_id: 'class-1',
  class_name: 'X-1',
  subject: 'Fikih',
  teacher_id: 'ahmad',
  teacher_name: 'Ahmad Fauzi',
  weekday: 1,
  start: '07:00',
  end: '08:30',
  academic_year: '2026/2027',
  from: '2026-07-01',
  to: null,
};

/** The revision rule of firestore.rules. test/rules/agenda.test.ts holds this copy to the real one. */
export const mayReplace = (stored: AgendaEntry, sent: AgendaEntry): boolean =>
  isEqual(stored, sent) ||
  (sent.revision > stored.revision && (sent.base_revision === stored.revision || sent.draft_id === stored.draft_id));

/** The school's side of the agenda, in memory, for tests that run thousands of sends. */
export function memoryAgendaServer() {
  const server = {
    lesson: FIQH_LESSON,
    entries: new Map<string, AgendaEntry>(),
    /** Every upload that arrived, repeats included. */
    uploads: [] as string[],
    upload(path: string) {
      if (parseMediaPath(path)?.uploader !== server.lesson.teacher_id) throw new Problem('not-authorized');
      server.uploads.push(path);
    },
    write(sent: AgendaEntry) {
      const stored = server.entries.get(sent.id);
      const isNew = sent.base_revision === 0 && isEqual(sent, { ...sent, ...agendaSlotOf(server.lesson, sent.date) });
      if (!(stored ? mayReplace(stored, sent) : isNew)) throw new Problem('not-authorized');
      server.entries.set(sent.id, sent);
    },
  };
  return server;
}

export type MemoryAgendaServer = ReturnType<typeof memoryAgendaServer>;
