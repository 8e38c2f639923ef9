import { latestOnTrack, UNHEARD_KINDS, UNHEARD_TRACK, type HifzProgress, type Recital } from '@rehal/domain';
import { useState } from 'react';
import { useMarkUnheard, useRemoveRecitalLog } from '../../../services/memorization/progress';

/** Saving a recital deletes the absent or udzur mark of the same date, so undoing it also restores that mark. */
export function useUndoRecital({ student_id, summary }: HifzProgress) {
  const removeLog = useRemoveRecitalLog();
  const markUnheard = useMarkUnheard();
  // Captured on mount, because `summary` no longer contains the mark after the save.
  const [initialMark] = useState(() => latestOnTrack(summary, UNHEARD_TRACK));

  return async function undoRecital({ id, date }: Pick<Recital, 'id' | 'date'>) {
    await removeLog.run({ id, student_id });
    const kind = UNHEARD_KINDS.find((unheardKind) => unheardKind === initialMark?.kind);
    if (kind && initialMark?.date === date) await markUnheard.run({ student_id, date, kind });
  };
}
