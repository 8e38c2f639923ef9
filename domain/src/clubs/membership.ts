import { plusDays, spanHolds, type Day, type Span } from '../core/days';
import type { DatedTerm, Term } from '../school/records';
import { termKey } from '../school/terms';
import type { ClubMember } from './records';

type Stays = { spans: readonly Span[] };

export const isInClubOn = ({ spans }: Stays, day: Day): boolean => spans.some((span) => spanHolds(span, day));

export const isStillInClub = ({ spans }: Stays): boolean => spans.at(-1)?.to === null;

export const wasInClubDuring = ({ spans }: Stays, period: Span): boolean =>
  spans.some(({ from, to }) => (period.to === null || from <= period.to) && (to === null || period.from <= to));

/** A member from that day on. Earlier stays are kept, and those that reach the day become one with it. */
export function spansAfterJoining(spans: readonly Span[], day: Day): Span[] {
  const earlier = spans.filter(({ to }) => to !== null && plusDays(to, 1) < day);
  const reaching = spans[earlier.length];
  return [...earlier, { from: reaching && reaching.from < day ? reaching.from : day, to: null }];
}

/** A member on no day after `lastDay`. */
export const spansAfterLeaving = (spans: readonly Span[], lastDay: Day): Span[] =>
  spans
    .filter(({ from }) => from <= lastDay)
    .map(({ from, to }) => ({ from, to: to !== null && to < lastDay ? to : lastDay }));

/** The office held at the end of `term`; empty for an ordinary member. */
export function getClubOfficeInTerm({ office_history }: Pick<ClubMember, 'office_history'>, term: Term): string {
  const latestKey = Object.keys(office_history)
    .filter((key) => key <= termKey(term))
    .sort()
    .at(-1);
  return latestKey ? (office_history[latestKey] ?? '') : '';
}

/** A club's log and results can be changed for this semester and the last. The roster covers just those. */
export const openClubTerms = ({ terms }: { terms: DatedTerm[] }): DatedTerm[] => terms.slice(-2);

export const firstOpenClubDay = (school: { terms: DatedTerm[] }): Day => openClubTerms(school)[0]?.from ?? '';
