import type { Day, LessonWithSheet } from '@rehal/domain';
import { useCallback } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useNavigator } from '../../navigation/types';
import { usePreloadRoute } from '../../navigation/usePreloadRoute';
import { useRosterAhead, useSeedRoster } from '../../services/attendance/roster';

/** Fetches the lesson's roster and mounts its screen hidden, so that a tap only has to show it. */
export function usePreloadRoster(lesson: LessonWithSheet | undefined, date: Day) {
  const navigation = useNavigator();
  const seedRoster = useSeedRoster();
  const seedLesson = useStableCallback(() => lesson && seedRoster(lesson, date));
  const session = lesson?.id;
  useRosterAhead(lesson?.class_id, date);
  usePreloadRoute(
    useCallback(() => {
      if (!session) return;
      seedLesson();
      navigation.preload('LessonRoster', { session, date });
    }, [navigation, seedLesson, session, date]),
  );
}
