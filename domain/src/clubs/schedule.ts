import { daysApart, plusDays, weekdayOf, type Day, type TimeOfDay } from '../core/days';
import type { Club, ClubTime } from './records';

/** A weekly club that has been quiet for longer has missed two meetings. */
const QUIET_AFTER_DAYS = 14;

export const clubTimesClash = (a: ClubTime, b: ClubTime): boolean =>
  a.weekday === b.weekday && a.start < b.end && b.start < a.end;

export const isClubFull = ({ capacity, member_count }: Club): boolean => capacity !== null && member_count >= capacity;

export const isClubQuiet = (club: Pick<Club, 'archived' | 'last_met_on' | 'created_on'>, today: Day): boolean =>
  !club.archived && daysApart(club.last_met_on ?? club.created_on, today) > QUIET_AFTER_DAYS;

/** The first weekly meeting that is not over, cancelled or on a holiday. */
export function nextClubDay(
  club: Pick<Club, 'weekday' | 'end' | 'cancelled_days' | 'last_met_on'>,
  today: Day,
  now: TimeOfDay,
  isHoliday: (day: Day) => boolean,
): Day {
  const isOver = (day: Day) => day === today && (club.end <= now || club.last_met_on === today);
  let day = plusDays(today, (club.weekday - weekdayOf(today) + 7) % 7);
  while (isOver(day) || club.cancelled_days.includes(day) || isHoliday(day)) day = plusDays(day, 7);
  return day;
}
