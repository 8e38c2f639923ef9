import { audienceKeys } from '../accounts/audience';
import type { Account } from '../accounts/records';
import { daysFromTo, monthOf, type Day, type Month } from '../core/days';
import type { SchoolEvent } from './records';

export const monthsTouched = (start: Day, end: Day): Month[] => [...new Set(daysFromTo(start, end).map(monthOf))];

export const eventCovers = (event: SchoolEvent, day: Day): boolean => event.start <= day && day <= event.end;

/** With no class given, only an event for the whole school counts. */
export const eventConcerns = (event: SchoolEvent, classId: string | null): boolean =>
  event.class_ids.length === 0 || (classId !== null && event.class_ids.includes(classId));

export const holidayOn = (events: readonly SchoolEvent[], day: Day, classId: string | null): SchoolEvent | undefined =>
  events.find((event) => event.type === 'holiday' && eventCovers(event, day) && eventConcerns(event, classId));

/** Whether it is for the whole school, or for a class that this person learns in, teaches or has a child in. */
export const eventReaches = (event: SchoolEvent, { roles, audience_keys }: Account): boolean =>
  audienceKeys(roles, event.class_ids).some((key) => audience_keys.includes(key));
