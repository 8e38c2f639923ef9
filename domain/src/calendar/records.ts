import type { Day, Month } from '../core/days';

export const EVENT_KINDS = ['academic', 'holiday', 'activity', 'exam'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export interface SchoolEvent {
  id: string;
  title: string;
  start: Day;
  end: Day;
  type: EventKind;
  /** Empty for the whole school. */
  class_ids: string[];
  /** Every month that it touches, so that one query finds a month's events. */
  months: Month[];
}

export interface CalendarCollections {
  events: SchoolEvent;
}
