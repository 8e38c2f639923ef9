import { canUndoSemester, Problem, sameTerm, type Day, type SchoolSettings, type Term } from '@rehal/domain';
import type { Handler } from '../core/topic';
import { moveTermRecords } from './semesterUndo';
import { changeSchool } from './settings';

/** A semester begins on the day that staff say so, since every earlier record is already stamped with the last. */
export function withTermBegun({ terms }: SchoolSettings, term: Term, today: Day): Partial<SchoolSettings> {
  if (terms.some(({ from }) => from >= today)) throw new Problem('term-began-today');
  return { ...term, terms: [...terms, { ...term, from: today }] };
}

export const switchSemester: Handler<'switchSemester'> = (term, context) =>
  changeSchool(context, async (school, tx) => {
    if (sameTerm(school, term)) return {};
    if (term.academic_year !== school.academic_year) throw new Problem('term-changed');
    if (term.semester === 2) return withTermBegun(school, term, context.today);
    if (!canUndoSemester(school, context.today)) throw new Problem('term-changed');
    await moveTermRecords(context.db, tx, school, term);
    return { ...term, terms: school.terms.slice(0, -1) };
  });
