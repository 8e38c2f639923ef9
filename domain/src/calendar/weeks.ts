import { daysFromTo, monthSpan, plusDays, weekdayOf, type Day, type Month } from '../core/days';

export const mondayOf = (day: Day): Day => plusDays(day, 1 - weekdayOf(day));

export const weekFrom = (monday: Day): Day[] => daysFromTo(monday, plusDays(monday, 6));

/** The rows of a wall calendar, Monday first. The first and the last may reach into other months. */
export function weeksOfMonth(month: Month): Day[][] {
  const [first, last] = monthSpan(month);
  return daysFromTo(mondayOf(first), last)
    .filter((day) => weekdayOf(day) === 1)
    .map(weekFrom);
}
