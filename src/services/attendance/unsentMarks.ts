import AsyncStorage from '@react-native-async-storage/async-storage';
import { attendanceSheetId, type Day, type RosterMarks } from '@rehal/domain';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/session';
import { useRead } from '../reads';

interface UnsentMarks {
  /** Only the marks that the user set. They override the saved sheet, so a refetch cannot undo them. */
  marks: RosterMarks;
  /** The sheet's revision at the first edit. Null after a `stale` error has been shown to the user. */
  revision: number | null;
}

const getKeyPrefix = (userId: string) => `rehal/roster/${userId}/`;

/** One roster's unsent marks, persisted so that they survive a restart. */
export function useUnsentMarks(sheetId: string) {
  const key = getKeyPrefix(useSession().account.id) + sheetId;
  const [unsent, setUnsent] = useState<UnsentMarks | null>();

  useEffect(() => {
    void AsyncStorage.getItem(key).then((json) => {
      if (json) setUnsent((current) => current ?? (JSON.parse(json) as UnsentMarks));
    });
  }, [key]);

  useEffect(() => {
    if (unsent === undefined) return;
    const write = unsent ? AsyncStorage.setItem(key, JSON.stringify(unsent)) : AsyncStorage.removeItem(key);
    // If storage is full, the marks stay in memory until the screen unmounts.
    write.catch(() => undefined);
  }, [key, unsent]);

  function discardUnsent() {
    setUnsent(null);
    // The screen may unmount before the effect above runs.
    void AsyncStorage.removeItem(key);
  }

  return { unsent, setUnsent, discardUnsent };
}

/** Returns a lookup of the user's persisted unsent marks on `date`, by session id. */
export function useUnsentMarksLookup(date: Day): (sessionId: string) => RosterMarks {
  const prefix = getKeyPrefix(useSession().account.id);
  const { data: jsonByKey } = useRead({
    queryKey: ['unsent_marks', date],
    async queryFn() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix) && key.endsWith(date));
      return Object.fromEntries(await AsyncStorage.multiGet(keys));
    },
    meta: { passing: true },
  });
  return (sessionId) => {
    const json = jsonByKey?.[prefix + attendanceSheetId(sessionId, date)];
    return json ? (JSON.parse(json) as UnsentMarks).marks : {};
  };
}
