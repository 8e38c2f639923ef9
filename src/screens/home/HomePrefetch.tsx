import { isEmployeeRole } from '@rehal/domain';
import { useSession } from '../../context/session';
import { usePrefetchClassMonth } from '../../services/attendance/registers';
import { usePrefetchChildProgress, usePrefetchOwnCircles } from '../../services/memorization/prefetch';

function ClassMonthPrefetch() {
  usePrefetchClassMonth();
  return null;
}

function CirclesPrefetch() {
  usePrefetchOwnCircles();
  return null;
}

function ChildProgressPrefetch() {
  usePrefetchChildProgress();
  return null;
}

/** Caches the data of the role's daily screens. It renders nothing, so the responses do not re-render Home. */
export function HomePrefetch() {
  const { role } = useSession();
  return (
    <>
      {isEmployeeRole(role) ? <ClassMonthPrefetch /> : <ChildProgressPrefetch />}
      {role === 'teacher' && <CirclesPrefetch />}
    </>
  );
}
