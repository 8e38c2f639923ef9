import { plusDays, type Day, type Span } from '../core/days';
import type { Language } from '../core/wording';
import type { DatedTerm, Term } from './records';

type Terms = { terms: DatedTerm[] };

const usualStart = ({ academic_year, semester }: Term): Day =>
  semester === 1 ? `${academic_year.slice(0, 4)}-07-01` : `${academic_year.slice(5)}-01-01`;

/** The national pattern: the first semester from July, the second from January. */
export function usualTermOn(day: Day): DatedTerm {
  const semester = day.slice(5) >= '07' ? 1 : 2;
  const firstYear = Number(day.slice(0, 4)) - (semester - 1);
  const term: Term = { academic_year: `${firstYear}/${firstYear + 1}`, semester };
  return { ...term, from: usualStart(term) };
}

export const sameTerm = (a: Term, b: Term): boolean => a.academic_year === b.academic_year && a.semester === b.semester;

/** Just the two fields, to spread into a record. */
export const termOf = ({ academic_year, semester }: Term): Term => ({ academic_year, semester });

/** The semester that a day belongs to, so that a backdated record lands in the right one. */
export const termOn = ({ terms }: Terms, day: Day): Term =>
  termOf(terms.filter((term) => term.from <= day).at(-1) ?? usualTermOn(day));

export function termSpan({ terms }: Terms, term: Term): Span {
  const from = terms.find((each) => sameTerm(each, term))?.from ?? usualStart(term);
  const next = terms.find((each) => each.from > from);
  return { from, to: next ? plusDays(next.from, -1) : null };
}

/** `2026-2027-2`: safe in an id, and in time order. */
export const termKey = ({ academic_year, semester }: Term): string => `${academic_year.replace('/', '-')}-${semester}`;

export const termText = ({ academic_year, semester }: Term, language: Language = 'id'): string =>
  language === 'id'
    ? `Semester ${semester === 1 ? 'Ganjil' : 'Genap'} ${academic_year}`
    : `Semester ${semester}, ${academic_year}`;

/** A switch to the second semester can be taken back until the day is over. */
export const canUndoSemester = ({ terms }: Terms, today: Day): boolean =>
  terms.at(-1)?.from === today && terms.at(-1)?.semester === 2 && terms.length > 1;
