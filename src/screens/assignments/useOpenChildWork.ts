import { courseworkEntryId } from '@rehal/domain';
import { useNavigator } from '../../navigation/types';
import { useCache } from '../../services/reads';
import type { WorkAndAnswer } from './workParts';

/** Opens an assignment from a list's copy, so that its instructions show at once and offline. */
export function useOpenChildWork(studentId: string) {
  const navigation = useNavigator();
  const cache = useCache();
  return ({ assignment, submission }: WorkAndAnswer) => {
    cache.previewRecord('assignments', assignment);
    if (submission) cache.previewRecord('submissions', submission);
    else cache.putRecord('submissions', courseworkEntryId(assignment.id, studentId), null);
    navigation.navigate('ChildAssignment', { id: assignment.id, studentId });
  };
}
