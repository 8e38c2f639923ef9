import { listOf } from '@rehal/domain';

const LATEST_DUE_FIRST = { orderBy: { due_at: 'desc' }, limit: 20 } as const;

export const everyAssignment = listOf('assignments', LATEST_DUE_FIRST);
export const assignmentsOfCourses = listOf('assignments', { where: { course_key: 'in' }, ...LATEST_DUE_FIRST });
export const assignmentsOfClasses = listOf('assignments', { where: { class_id: 'in' }, ...LATEST_DUE_FIRST });
export const assignmentsStillDue = listOf('assignments', { where: { class_id: '==', due_at: '>=' } });

/** The rules let a teacher in by the class. */
export const submissionsOfAssignment = listOf('submissions', { where: { assignment_id: '==', class_id: '==' } });
export const submissionsOfStudent = listOf('submissions', { where: { student_id: '==' }, ...LATEST_DUE_FIRST });
export const submissionsStillDue = listOf('submissions', { where: { student_id: '==', due_at: '>=' } });
