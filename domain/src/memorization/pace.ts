import { daysApart, plusDays, weekdayOf, type Day, type Span } from '../core/days';
import { tenthsHalfUp } from '../core/rounding';
import type { SchoolSettings, Term } from '../school/records';
import { termKey, termSpan } from '../school/terms';
import { daySerial, type DatedStretch } from './datedStretches';
import type { Holdings } from './holdings';
import { mushafPagesIn } from './mushaf';
import type { HifzProgress, SemesterTargets, Stretch } from './records';
import { stretchesOutside } from './stretches';

export function gainedDuring({ gained }: Holdings, { from, to }: Span): DatedStretch[] {
  const [first, last] = [daySerial(from), to === null ? Infinity : daySerial(to)];
  return gained.filter(({ day }) => first <= day && day <= last);
}

/** What was known at the end of that day. */
export const knownThrough = (holdings: Holdings, day: Day): Stretch[] =>
  stretchesOutside(holdings.known, gainedDuring(holdings, { from: plusDays(day, 1), to: null }));

/** New pages in each week from Monday, ending with this one. */
export function pagesPerWeek(holdings: Holdings, today: Day, weeks: number): { from: Day; pages: number }[] {
  const monday = plusDays(today, 1 - weekdayOf(today));
  return Array.from({ length: weeks }, (_, index) => {
    const from = plusDays(monday, 7 * (index + 1 - weeks));
    return { from, pages: mushafPagesIn(gainedDuring(holdings, { from, to: plusDays(from, 6) })) };
  });
}

export const usualTargetDue = ({ academic_year, semester }: Term): Day =>
  semester === 1 ? `${academic_year.slice(0, 4)}-12-31` : `${academic_year.slice(5)}-06-30`;

/** The student's own exception, or else their grade's target. */
export const targetPagesOf = (
  progress: HifzProgress,
  term: Term,
  targets: SemesterTargets | null,
  gradeLevel: number | undefined,
): number | null =>
  progress.own_targets[termKey(term)] ?? targets?.grades.find(({ level }) => level === gradeLevel)?.pages ?? null;

/** In pages. */
export interface HifzPace {
  gained: number;
  perWeek: number;
  /** Null without a target. */
  goal: {
    pages: number;
    dueOn: Day;
    /** It rises once a week, so that nobody is behind for a day's delay. */
    expected: number;
    /** Zero once the target is reached or its date has passed. */
    neededPerWeek: number;
    standing: 'reached' | 'onTrack' | 'behind';
  } | null;
}

/** How the current semester is going. The opening balance is no part of it. */
export function hifzPace(
  holdings: Holdings,
  { pages, dueOn: chosenDue }: { pages: number | null; dueOn?: Day },
  school: Pick<SchoolSettings, 'terms' | keyof Term>,
  today: Day,
): HifzPace {
  const span = termSpan(school, school);
  const gained = mushafPagesIn(gainedDuring(holdings, span));
  const daysGone = Math.max(0, daysApart(span.from, today) + 1);
  const weekly = (amount: number, days: number) => tenthsHalfUp(Math.round(amount * 10) * 7, Math.max(7, days) * 10);
  const perWeek = weekly(gained, daysGone);
  if (!pages) return { gained, perWeek, goal: null };

  const dueOn = chosenDue ?? usualTargetDue(school);
  const days = daysApart(span.from, dueOn) + 1;
  const expected = daysGone >= days ? pages : tenthsHalfUp(pages * (daysGone - (daysGone % 7)), days);
  const neededPerWeek = daysGone > days ? 0 : weekly(Math.max(0, pages - gained), days - daysGone);
  const standing = gained >= pages ? 'reached' : gained < expected ? 'behind' : 'onTrack';
  return { gained, perWeek, goal: { pages, dueOn, expected, neededPerWeek, standing } };
}
