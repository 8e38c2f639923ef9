import { openClubTerms, Problem, sameTerm, type Club, type SchoolSettings, type Term } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { need } from '../core/database';

export const mayRunClub = ({ caller, isStaff }: CallerContext, club: Club | null): boolean =>
  isStaff || (caller.roles.includes('teacher') && club !== null && club.advisor_ids.includes(caller.id));

/** The club, for its advisors and staff. Read in a transaction, it also makes changes to one club take turns. */
export async function needOwnClub(context: CallerContext, id: string, tx?: Transaction): Promise<Club> {
  const club = await need(context.db.ref('clubs', id), tx);
  allowIf(mayRunClub(context, club));
  return club;
}

export function checkNotArchived(club: Club): void {
  if (club.archived) throw new Problem('club-archived');
}

export function checkTermIsOpen(school: SchoolSettings, term: Term, field?: string): void {
  if (!openClubTerms(school).some((open) => sameTerm(open, term))) throw new Problem('club-term-closed', {}, field);
}
