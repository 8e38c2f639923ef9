import { Problem } from '@rehal/domain';
import { isEqual } from 'es-toolkit';

interface Revised {
  revision: number;
}

/** The revision that an edit gets. A refusal names the stored one, so that the user can choose to overwrite it. */
export function revisionAfter(stored: Revised | null, startedFrom: number): number {
  if (!stored && startedFrom > 0) throw new Problem('not-found');
  if (stored && stored.revision !== startedFrom) throw new Problem('stale', { revision: stored.revision });
  return startedFrom + 1;
}

/** True for an edit that was sent again after a lost reply. */
export const isAlreadyStored = <T extends Revised>(stored: T | null, edited: T): boolean =>
  isEqual(stored, { ...edited, revision: stored?.revision });
