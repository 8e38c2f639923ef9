import { courseworkEntryId, schoolInstant, listStudentAssignments } from '@rehal/domain';
import { useSchool, useToday } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList, useOptionalRecord, usePagedList, useRecord } from '../reads';
import { useFamilyStudents } from '../school/directory';
import { assignmentsOfClasses, assignmentsStillDue, submissionsOfStudent, submissionsStillDue } from './queries';
import { useThisMinute } from './useThisMinute';

export const useChild = (studentId: string) =>
  derive(useFamilyStudents(), (all) => all.find(({ id }) => id === studentId) ?? null);

/** Assignments and submissions are read side by side in one order, so neither waits for the other. */
export function useChildWork(studentId: string) {
  const school = useSchool();
  const now = useThisMinute();
  const child = useChild(studentId);
  const set = usePagedList(
    assignmentsOfClasses,
    child.data === undefined ? null : { class_id: child.data?.class_ids ?? [] },
  );
  const sent = usePagedList(submissionsOfStudent, { student_id: studentId });

  const work = derive(together({ student: child, assignments: set, submissions: sent }), (parts) => {
    const { student, assignments, submissions } = parts;
    const all = student ? listStudentAssignments(student, assignments, submissions, school, now) : [];
    // Past the last submission read so far, work would wrongly look as if it was never handed in.
    const edge = sent.loadMore && submissions.at(-1);
    return edge ? all.filter(({ assignment, submission }) => submission || assignment.due_at > edge.due_at) : all;
  });
  const loadMore = (set.loadMore ?? sent.loadMore) && (() => [set, sent].forEach((list) => list.loadMore?.()));
  return { student: child.data, work: { ...work, loadMore } };
}

/** What a student has yet to hand in before its deadline, nearest first. */
export function useWorkDue(studentId: string) {
  const school = useSchool();
  const now = useThisMinute();
  const due_at = schoolInstant(useToday(), '00:00', school.zone).toISOString();
  const child = useChild(studentId);
  const parts = together({
    student: child,
    assignments: useList(assignmentsStillDue, child.data ? { class_id: child.data.class_id, due_at } : null),
    submissions: useList(submissionsStillDue, { student_id: studentId, due_at }),
  });
  return derive(parts, ({ student, assignments, submissions }) =>
    student
      ? listStudentAssignments(student, assignments, submissions, school, now).filter(
          ({ standing }) => standing === 'open',
        )
      : [],
  );
}

export const useWorkAndAnswer = (assignmentId: string, studentId: string) =>
  together({
    assignment: useRecord('assignments', assignmentId),
    submission: useOptionalRecord('submissions', courseworkEntryId(assignmentId, studentId)),
  });

export const useSubmitAnswer = () =>
  useCommand('submitAnswer', ['submissions'], (cache, saved) => cache.putRecord('submissions', saved.id, saved));
