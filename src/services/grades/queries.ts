import { listOf } from '@rehal/domain';

export const assessmentsOfCourse = listOf('assessments', {
  where: { class_id: '==', subject: '==', academic_year: '==', semester: '==' },
});
/** The rules let a teacher in by the class. */
export const gradesOfAssessment = listOf('grades', { where: { assessment_id: '==', class_id: '==' } });
export const gradesOfStudent = listOf('grades', { where: { student_id: '==', academic_year: '==', semester: '==' } });
