import { SCHOOL_ID, schoolDate, schoolTime, type SchoolSettings } from '@rehal/domain';
import { createContext, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRecord } from '../services/reads';
import type { Loadable } from '../utils/loadable';
import { useProvided } from './useProvided';

export const SchoolContext = createContext<SchoolSettings | null>(null);

export function SchoolProvider({
  waiting,
  children,
}: {
  waiting: (read: Loadable<unknown>) => ReactNode;
  children: ReactNode;
}) {
  const school = useRecord('school', SCHOOL_ID);
  return school.data ? <SchoolContext value={school.data}>{children}</SchoolContext> : waiting(school);
}

export const useSchool = () => useProvided(SchoolContext);

function asTimePasses(tick: () => void) {
  const timer = setInterval(tick, 15_000);
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The school's date. It turns over at midnight even in an app left open. */
export function useToday() {
  const { zone } = useSchool();
  return useSyncExternalStore(asTimePasses, () => schoolDate(new Date(), zone));
}

export function useTimeOfDay() {
  const { zone } = useSchool();
  return useSyncExternalStore(asTimePasses, () => schoolTime(new Date(), zone));
}
