import { useFocusEffect } from '@react-navigation/native';
import type { Day, LessonWithSheet } from '@rehal/domain';
import { useCallback } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useNavigator } from '../../navigation/types';
import { useRosterAhead, useSeedRoster } from '../../services/attendance/roster';

/** Longer than the transition back to Home, which mounting a roster would stutter. */
const PRELOAD_DELAY_MS = 400;

/** Fetches the lesson's roster and mounts its screen hidden, so that a tap only has to show it. */
export function usePreloadRoster(lesson: LessonWithSheet | undefined, date: Day) {
  const navigation = useNavigator();
  const seedRoster = useSeedRoster();
  const seedLesson = useStableCallback(() => lesson && seedRoster(lesson, date));
  const session = lesson?.id;
  useRosterAhead(lesson?.class_id, date);
  useFocusEffect(
    useCallback(() => {
      if (!session) return;
      const timer = setTimeout(() => {
        seedLesson();
        navigation.preload('LessonRoster', { session, date });
      }, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation, seedLesson, session, date]),
  );
}
