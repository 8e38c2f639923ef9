import {
  blankHifzProgress,
  type CollectionName,
  type CommandInput,
  type HifzProgress,
  type Student,
} from '@rehal/domain';
import { derive } from '../../utils/loadable';
import { useCommand, useReport } from '../commands';
import { useCache, useOptionalRecord, usePagedList, type Cache } from '../reads';
import { progressOfCircle, recitalLogsOf } from './queries';

export const useHifzProgress = (studentId: string) =>
  derive(useOptionalRecord('memorization_progress', studentId), (stored) => stored ?? blankHifzProgress(studentId));

export const useRecitalLogs = (studentId: string | null) =>
  usePagedList(recitalLogsOf, studentId ? { student_id: studentId } : null);

/** Caches a circle member's records, for the student's page. */
export function seedStudentPage(cache: Cache, student: Student, progress: HifzProgress) {
  cache.putRecord('students', student.id, student);
  cache.previewRecord('memorization_progress', progress);
}

function showProgress(cache: Cache, progress: HifzProgress) {
  cache.putRecord('memorization_progress', progress.id, progress);
  cache.changeList(progressOfCircle, { circle_id: progress.circle_id }, (all) =>
    all.map((other) => (other.id === progress.id ? progress : other)),
  );
}

/** The reply carries the new progress, so an entry reads the circle again only when that reply is lost. */
function useProgressCommand<Name extends 'saveRecital' | 'markUnheard' | 'removeRecitalLog' | 'changeHifzPlan'>(
  name: Name,
  changes: CollectionName[] = ['memorization_logs'],
) {
  const cache = useCache();
  const { run, busy } = useCommand(name, changes, showProgress);
  async function runOrReread(input: CommandInput<Name>) {
    try {
      await run(input);
    } catch (error) {
      cache.refresh('memorization_progress');
      throw error;
    }
  }
  return { run: runOrReread, busy };
}

export const useSaveRecital = () => useProgressCommand('saveRecital');
export const useMarkUnheard = () => useProgressCommand('markUnheard');
export const useRemoveRecitalLog = () => useProgressCommand('removeRecitalLog');
export const useChangeHifzPlan = () => useProgressCommand('changeHifzPlan', []);

/** Files it under the student's documents, then opens it. */
export function useHifzDocument<Name extends 'issueHifzReport' | 'issueJuzCertificate'>(name: Name) {
  const report = useReport(name);
  const cache = useCache();
  return { ...report, run: (input: CommandInput<Name>) => report.run(input).finally(() => cache.refresh('documents')) };
}
