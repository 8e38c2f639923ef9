import { courseKey, isAssignedTo, type ClassAssignment, type CommandInput } from '@rehal/domain';
import { useSession } from '../../context/session';
import { derive, type Loadable } from '../../utils/loadable';
import { useCommand } from '../commands';
import type { TaughtClass } from '../grades/courses';
import { useCourseworkRoster } from '../grades/rosters';
import { useCache, useList, usePagedList, useRecord } from '../reads';
import { assignmentsOfClasses, assignmentsOfCourses, everyAssignment, submissionsOfAssignment } from './queries';

/** A teacher's assignments, or the school's for staff, in one class or in all. */
export function useWorkSet(classes: Loadable<TaughtClass[]>, classId: string | null): Loadable<ClassAssignment[]> {
  const isStaff = useSession().role === 'staff';
  const course_key = classes.data
    ?.filter(({ id }) => classId === null || id === classId)
    .flatMap(({ id, subjects }) => subjects.map((subject) => courseKey({ class_id: id, subject })));
  const own = usePagedList(assignmentsOfCourses, !isStaff && course_key ? { course_key } : null);
  const ofClass = usePagedList(assignmentsOfClasses, isStaff && classId ? { class_id: [classId] } : null);
  const all = usePagedList(everyAssignment, isStaff && !classId ? {} : null);
  if (isStaff) return classId ? ofClass : all;
  return course_key ? own : derive(classes, () => []);
}

/** An assignment and a row for each of its students, in one round trip. */
export function useWorkRoster(classId: string, id: string) {
  const assignment = useRecord('assignments', id);
  const submissions = useList(submissionsOfAssignment, { assignment_id: id, class_id: classId });
  return { assignment: assignment.data, rows: useCourseworkRoster(classId, assignment, submissions, isAssignedTo) };
}

export const useSaveAssignment = () =>
  useCommand('saveAssignment', ['assignments', 'submissions'], (cache, saved) =>
    cache.putRecord('assignments', saved.id, saved),
  );

export const useDeleteAssignment = () => useCommand('deleteAssignment', ['assignments']);

export const useCorrectAnswer = () =>
  useCommand('correctAnswer', ['assignments', 'submissions'], (cache, saved) =>
    cache.putRecord('submissions', saved.id, saved),
  );

export const useDeleteAnswer = () => useCommand('deleteAnswer', ['assignments', 'submissions']);

/** The reply updates the roster, which is read again only after a failure and not after every student. */
export function useGradeAnswer() {
  const { refresh } = useCache();
  const { run } = useCommand('gradeAnswer', ['assignments'], (cache, saved) => {
    const { id, assignment_id, class_id } = saved;
    cache.putRecord('submissions', id, saved);
    cache.changeList(submissionsOfAssignment, { assignment_id, class_id }, (all) =>
      all.map((each) => (each.id === id ? saved : each)),
    );
  });
  return (input: CommandInput<'gradeAnswer'>) =>
    run(input).catch((problem: unknown) => {
      refresh('submissions');
      throw problem;
    });
}
