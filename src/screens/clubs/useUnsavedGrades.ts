import { clubTermId, type ClubGrade, type Term } from '@rehal/domain';
import { useEffect, useMemo, useState } from 'react';
import { showFailure } from '../../components';
import { useSession } from '../../context/session';
import { deviceSlot } from '../../utils/deviceSlot';

/** Keyed by student id; null clears a grade. */
export type GradeChanges = Record<string, ClubGrade | null>;

interface UnsavedGrades {
  /** The draft revision on which `grades` is based. */
  revision: number;
  grades: GradeChanges;
}

/** State that is mirrored to device storage, because Android kills a background app when memory is low. */
export function useUnsavedGrades(clubId: string, term: Term) {
  const key = `form/${useSession().account.id}/club-results/${clubTermId(clubId, term)}`;
  const storage = useMemo(() => deviceSlot<UnsavedGrades>(key), [key]);
  // Undefined until storage has been read.
  const [unsaved, setUnsaved] = useState<UnsavedGrades | null>();

  useEffect(() => {
    storage.read().then((stored) => setUnsaved((current) => current ?? stored), showFailure);
  }, [storage]);

  useEffect(() => {
    if (unsaved) storage.write(unsaved).catch(showFailure);
    else if (unsaved === null) void storage.clear();
  }, [storage, unsaved]);

  return { unsaved: unsaved ?? null, setUnsaved, clearStorage: () => void storage.clear() };
}
