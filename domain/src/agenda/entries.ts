import type { Day } from '../core/days';
import type { Lesson } from '../school/records';
import type { AgendaContent, AgendaEntry, AgendaSlot } from './records';

/** firestore.rules repeats these, and a test holds the two together. */
export const AGENDA_LIMITS = { topic: 200, material: 5000, notes: 2000, photo_urls: 5 } as const;
export const AGENDA_TEXTS = ['topic', 'material', 'notes'] as const;

export const agendaEntryId = (sessionId: string, date: Day): string => `${sessionId}_${date}`;

export function agendaSlotOf(lesson: Lesson, date: Day): AgendaSlot {
  const { id, teacher_id, teacher_name, class_id, class_name, subject, start, end } = lesson;
  const copied = { teacher_id, teacher_name, class_id, class_name, subject, start, end };
  return { ...copied, id: agendaEntryId(id, date), session_id: id, date, taught_at: `${date}T${start}` };
}

/** What a lesson's first draft starts from. */
export const blankAgendaEntry = (lesson: Lesson, date: Day): AgendaEntry => ({
  ...agendaSlotOf(lesson, date),
  topic: '',
  material: '',
  notes: '',
  photo_urls: [],
  status: 'submitted',
  updated_at: '',
  revision: 0,
  base_revision: 0,
  draft_id: null,
  corrected_by_name: null,
});

export const sameAgendaContent = (a: AgendaContent, b: AgendaContent): boolean =>
  AGENDA_TEXTS.every((name) => a[name].trim() === b[name].trim()) && a.photo_urls.join() === b.photo_urls.join();

export const isAgendaBlank = (content: AgendaContent): boolean =>
  AGENDA_TEXTS.every((name) => content[name] === '') && content.photo_urls.length === 0;
