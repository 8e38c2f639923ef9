import type { Day, Instant } from '../core/days';
import type { Lesson } from '../school/records';

/** What a teacher writes. */
export interface AgendaContent {
  topic: string;
  material: string;
  notes: string;
  photo_urls: string[];
}

/** One lesson on one day, with the timetable's facts as they were when it was written up. */
export interface AgendaSlot extends Pick<
  Lesson,
  'teacher_id' | 'teacher_name' | 'class_id' | 'class_name' | 'subject' | 'start' | 'end'
> {
  /** `{session}_{date}`, like the lesson's attendance sheet. */
  id: string;
  session_id: string;
  date: Day;
  /** `{date}T{start}` on the school's clock, so that one field orders entries. */
  taught_at: string;
}

export interface AgendaEntry extends AgendaSlot, AgendaContent {
  status: 'submitted';
  /** By the clock of whoever wrote it, so nothing is decided by it. */
  updated_at: Instant;
  revision: number;
  /** The revision that its writer started from; 0 for a new entry. */
  base_revision: number;
  /** The draft that it was sent from. Null after a correction by staff. */
  draft_id: string | null;
  corrected_by_name: string | null;
}

export interface AgendaCollections {
  agenda_entries: AgendaEntry;
}
