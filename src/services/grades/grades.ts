import { isAssessedIn, subjectResults, termOf, type Course, type Term } from '@rehal/domain';
import { derive, together } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList, useRecord } from '../reads';
import { assessmentsOfCourse, gradesOfAssessment, gradesOfStudent } from './queries';
import { useCourseworkRoster } from './rosters';

export const useCourseAssessments = (course: Omit<Course, 'class_name'> | null, term: Term) =>
  derive(useList(assessmentsOfCourse, course && { ...course, ...termOf(term) }), (all) =>
    [...all].sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at)),
  );

/** An assessment and a row for each of its students, in one round trip. */
export function useScoreSheet(classId: string, id: string) {
  const assessment = useRecord('assessments', id);
  const grades = useList(gradesOfAssessment, { assessment_id: id, class_id: classId });
  return together({ assessment, rows: useCourseworkRoster(classId, assessment, grades, isAssessedIn) });
}

export type ScoreSheet = NonNullable<ReturnType<typeof useScoreSheet>['data']>;

export const useSubjectResults = (studentId: string, term: Term) =>
  derive(useList(gradesOfStudent, { student_id: studentId, ...termOf(term) }), subjectResults);

export const useDefineAssessment = () =>
  useCommand('defineAssessment', ['assessments', 'grades'], (cache, saved) =>
    cache.putRecord('assessments', saved.id, saved),
  );

export const useDiscardAssessment = () => useCommand('discardAssessment', ['assessments', 'grades']);

export const useEnterScores = (classId: string) =>
  useCommand('enterScores', ['assessments', 'grades'], (cache, saved, { assessment_id }) =>
    cache.changeList(gradesOfAssessment, { assessment_id, class_id: classId }, (grades) => [
      ...saved,
      ...grades.filter((grade) => !saved.some(({ id }) => id === grade.id)),
    ]),
  );
