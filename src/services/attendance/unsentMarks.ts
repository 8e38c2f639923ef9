import { attendanceSheetId, type Day, type RosterMarks } from '@rehal/domain';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../context/session';
import { deviceSlot, listSlotNames } from '../../utils/deviceSlot';
import { useRead } from '../reads';

interface UnsentMarks {
  /** Only the marks that the user set. They override the saved sheet, so a refetch cannot undo them. */
  marks: RosterMarks;
  /** The sheet's revision at the first edit. Null after a `stale` error has been shown to the user. */
  revision: number | null;
}

const getSlotPrefix = (userId: string) => `roster/${userId}/`;

/** One roster's unsent marks, persisted so that they survive a restart. */
export function useUnsentMarks(sheetId: string) {
  const slotName = getSlotPrefix(useSession().account.id) + sheetId;
  const slot = useMemo(() => deviceSlot<UnsentMarks>(slotName), [slotName]);
  const [unsent, setUnsent] = useState<UnsentMarks | null>();

  useEffect(() => {
    void slot.read().then((stored) => {
      if (stored) setUnsent((current) => current ?? stored);
    });
  }, [slot]);

  useEffect(() => {
    if (unsent === undefined) return;
    const write = unsent ? slot.write(unsent) : slot.clear();
    // If storage is full, the marks stay in memory until the screen unmounts.
    write.catch(() => undefined);
  }, [slot, unsent]);

  function discardUnsent() {
    setUnsent(null);
    // The screen may unmount before the effect above runs.
    void slot.clear();
  }

  return { unsent, setUnsent, discardUnsent };
}

/** Returns a lookup of the user's persisted unsent marks on `date`, by session id. */
export function useUnsentMarksLookup(date: Day): (sessionId: string) => RosterMarks {
  const slotPrefix = getSlotPrefix(useSession().account.id);
  const { data: marksBySlotName } = useRead({
    queryKey: ['unsent_marks', date],
    async queryFn() {
      const marks: Partial<Record<string, RosterMarks>> = {};
      for (const name of await listSlotNames(slotPrefix)) {
        if (name.endsWith(date)) marks[name] = (await deviceSlot<UnsentMarks>(name).read())?.marks;
      }
      return marks;
    },
    // The usual result equals this, and so causes no re-render.
    initialData: {},
    meta: { passing: true },
  });
  return (sessionId) => marksBySlotName?.[slotPrefix + attendanceSheetId(sessionId, date)] ?? {};
}
