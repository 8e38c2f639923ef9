import { courseworkRoster, subjectResults, termOf, type Course, type Term } from '@rehal/domain';
import { useSchool } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList, useRecord } from '../reads';
import { studentsEverInClass } from '../school/queries';
import { assessmentsOfCourse, gradesOfAssessment, gradesOfStudent } from './queries';

export const useCourseAssessments = (course: Omit<Course, 'class_name'> | null, term: Term) =>
  derive(useList(assessmentsOfCourse, course && { ...course, ...termOf(term) }), (all) =>
    [...all].sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at)),
  );

/** An assessment and a row for each of its students, in one round trip. */
export function useScoreSheet(classId: string, id: string) {
  const school = useSchool();
  const parts = together({
    assessment: useRecord('assessments', id),
    students: useList(studentsEverInClass, { class_ids: classId }),
    grades: useList(gradesOfAssessment, { assessment_id: id, class_id: classId }),
  });
  return derive(parts, ({ assessment, students, grades }) => ({
    assessment,
    rows: courseworkRoster(assessment, students, grades, school),
  }));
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
