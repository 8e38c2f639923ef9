import { Problem } from '@rehal/domain';
import { isEqual } from 'es-toolkit';

/** False when the record already says this, as after a lost reply. An edit of an older version is refused. */
export function isNewEdit<T extends { revision: number }>(
  stored: T | null,
  startedFrom: number,
  fields: Partial<T>,
): boolean {
  if (stored && isEqual(stored, { ...stored, ...fields })) return false;
  if (startedFrom === (stored?.revision ?? 0)) return true;
  throw stored ? new Problem('stale', { revision: stored.revision }) : new Problem('not-found');
}
