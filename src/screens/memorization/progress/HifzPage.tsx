import type { RecitalLog, Student } from '@rehal/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useDeferredValue } from 'react';
import { ListPage, type PageProps, type Press } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useIsPreloaded } from '../../../navigation/usePreloadRoute';
import { useOtherMaterials, usePaceOf } from '../../../services/memorization/plans';
import { useHifzProgress, useRecitalLogs } from '../../../services/memorization/progress';
import { derive, together, type Loadable } from '../../../utils/loadable';
import { HifzOverview } from './HifzOverview';
import { LogCard } from './LogCard';

interface Props extends PageProps {
  studentId: string;
  student: Loadable<Student>;
  mayCertify?: boolean;
  /** What a tap on a log does, for those that this user may change. */
  pressOf?: (log: RecitalLog) => Press | undefined;
}

/** One student's map, pace and log, for their family and their teachers alike. */
export function HifzPage({ studentId, student, mayCertify = false, pressOf, ...page }: Props) {
  const { t } = useWords('memorization');
  const subject = together({ student, progress: useHifzProgress(studentId) });
  const isPreloaded = useIsPreloaded();
  // A preloaded page would otherwise read the logs again after each of the circle's entries.
  const logs = useRecitalLogs(isPreloaded ? null : studentId);
  // The log starts below the first screenful.
  const showsLogs = useDeferredValue(!isPreloaded, false);
  // Starts the overview's queries in parallel with `progress`, which saves a round trip.
  usePaceOf(student.data ? [student.data] : []);
  useOtherMaterials();
  return (
    <ListPage
      {...page}
      initialRowCount={1}
      above={subject.data && <HifzOverview {...subject.data} mayCertify={mayCertify} />}
      read={subject.data && showsLogs ? logs : derive(subject, () => [])}
      empty={showsLogs ? { icon: BookOpenText, title: t('log.none'), hint: t('log.noneHint') } : null}
      row={(log) => <LogCard log={log} onPress={pressOf?.(log)} />}
    />
  );
}
