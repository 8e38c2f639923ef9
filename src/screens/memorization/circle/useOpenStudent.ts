import type { HifzProgress, Student } from '@rehal/domain';
import { useCallback } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useNavigator } from '../../../navigation/types';
import { usePreloadRoute } from '../../../navigation/usePreloadRoute';
import type { CircleMember } from '../../../services/memorization/circles';
import { seedStudentPage } from '../../../services/memorization/progress';
import { useCache } from '../../../services/reads';

/**
 * Returns a function that opens a member's progress. The page is preloaded with `firstMember`,
 * because updating its views for another student is much faster than creating them.
 */
export function useOpenStudent(firstMember: CircleMember | undefined) {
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

  return useCallback(
    (student: Student, progress: HifzProgress) => {
      seedStudentPage(cache, student, progress);
      navigation.navigate('StudentMemorization', { id: student.id });
    },
    [cache, navigation],
  );
}
