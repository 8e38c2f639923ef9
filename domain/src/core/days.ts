/** `YYYY-MM-DD` in the school's zone. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** `HH:MM` in the school's zone. */
export type TimeOfDay = string;
/** ISO 8601 in UTC with milliseconds, so text order is time order. */
export type Instant = string;

export const ZONES = ['WIB', 'WITA', 'WIT'] as const;
export type Zone = (typeof ZONES)[number];

/** Monday is 1 and Sunday (Ahad) is 7. */
export const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 7] as const;

const HOUR_MS = 3_600_000;
const WHOLE_DAY_MS = 24 * HOUR_MS;
// Indonesia has no daylight saving, so fixed offsets are exact and need no time zone data on the phone.
const OFFSET_MS: Record<Zone, number> = { WIB: 7 * HOUR_MS, WITA: 8 * HOUR_MS, WIT: 9 * HOUR_MS };

const wallClock = (instant: Date, zone: Zone) => new Date(instant.getTime() + OFFSET_MS[zone]).toISOString();
const midnight = (day: Day) => Date.parse(`${day}T00:00:00Z`);
const dayAt = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export const schoolDate = (instant: Date, zone: Zone): Day => wallClock(instant, zone).slice(0, 10);
export const schoolTime = (instant: Date, zone: Zone): TimeOfDay => wallClock(instant, zone).slice(11, 16);

/** The moment at which the school's clock reads `time` on `day`. */
export const schoolInstant = (day: Day, time: TimeOfDay, zone: Zone): Date =>
  new Date(Date.parse(`${day}T${time}:00Z`) - OFFSET_MS[zone]);

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(midnight(text)) && dayAt(midnight(text)) === text;

export const plusDays = (day: Day, count: number): Day => dayAt(midnight(day) + count * WHOLE_DAY_MS);
export const daysApart = (from: Day, to: Day): number => (midnight(to) - midnight(from)) / WHOLE_DAY_MS;
export const weekdayOf = (day: Day): number => new Date(midnight(day)).getUTCDay() || 7;
export const monthOf = (day: Day): Month => day.slice(0, 7);

export const plusMonths = (month: Month, count: number): Month =>
  monthOf(dayAt(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + count)));

export const monthSpan = (month: Month): [Day, Day] => [`${month}-01`, plusDays(`${plusMonths(month, 1)}-01`, -1)];

/** Every day from `from` to `to`, both included. */
export const daysFromTo = (from: Day, to: Day): Day[] =>
  Array.from({ length: daysApart(from, to) + 1 }, (_, index) => plusDays(from, index));

/** Both ends are included; `to` is null while it lasts. */
export interface Span {
  from: Day;
  to: Day | null;
}

export const spanHolds = ({ from, to }: Span, day: Day): boolean => from <= day && (to === null || day <= to);
