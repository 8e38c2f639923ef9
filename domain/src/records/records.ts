import type { Day } from '../core/days';
import type { StudentStamp } from '../school/records';

export const DISCIPLINE_CATEGORIES = ['violation', 'achievement'] as const;
export type DisciplineCategory = (typeof DISCIPLINE_CATEGORIES)[number];

export interface DisciplineEntry extends StudentStamp {
  id: string;
  date: Day;
  category: DisciplineCategory;
  points: number;
  description: string;
  by: string;
  by_name: string;
  /** Set when a club's achievement awarded the points. Only that achievement changes the entry. */
  achievement_id: string | null;
  revision: number;
}

/** A student's points over all years. One kind never offsets the other. Its id is the student's. */
export interface DisciplineTotals extends Record<DisciplineCategory, number> {
  id: string;
  student_id: string;
}

export interface RecordsCollections {
  discipline_entries: DisciplineEntry;
  discipline_totals: DisciplineTotals;
}
