import type { HifzProgress, Student } from '@rehal/domain';
import { useCallback } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useNavigator } from '../../../navigation/types';
import { usePreloadRoute } from '../../../navigation/usePreloadRoute';
import type { CircleMember } from '../../../services/memorization/circles';
import { seedStudentPage } from '../../../services/memorization/progress';
import { useCache } from '../../../services/reads';

/** Preloads the progress page with `firstMember`: updating its views for another student is faster than creating them. */
export function usePreloadStudent(firstMember: CircleMember | undefined) {
  const navigation = useNavigator();
  const cache = useCache();
  const seedFirstMember = useStableCallback(
    () => firstMember && seedStudentPage(cache, firstMember.student, firstMember.progress),
  );
  const firstId = firstMember?.id;
  usePreloadRoute(
    useCallback(() => {
      if (!firstId) return;
      seedFirstMember();
      navigation.preload('StudentMemorization', { id: firstId });
    }, [navigation, seedFirstMember, firstId]),
  );
}

/** Returns a function that opens a member's progress without waiting for a request. */
export function useOpenStudent() {
  const navigation = useNavigator();
  const cache = useCache();
  return useCallback(
    (student: Student, progress: HifzProgress) => {
      seedStudentPage(cache, student, progress);
      navigation.navigate('StudentMemorization', { id: student.id });
    },
    [cache, navigation],
  );
}
