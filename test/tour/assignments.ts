import { classId, lessonId, studentId } from '../../dev/school/cast';
import type { AssignmentsRoutes } from '../../src/screens/assignments/routes';
import type { Tour } from './stop';

const id = `work-${lessonId(1, 1, 1)}-0`;
const getSubmissionParams = () => ({ id, studentId: studentId(1, 1) });

export const assignments: Tour<AssignmentsRoutes> = {
  Assignments: { as: ['teacher', 'staff'] },
  AssignmentEditor: { as: ['teacher'] },
  WorkRoster: { as: ['teacher'], params: () => ({ id, classId: classId(1) }) },
  GradeWork: { as: ['teacher'], params: getSubmissionParams },
  AnswerCorrection: { as: ['staff'], params: getSubmissionParams },
  ChildAssignments: { as: ['student', 'parent'] },
  ChildAssignment: { as: ['student', 'parent'], params: getSubmissionParams },
  HandIn: { as: ['student'], params: () => ({ id: 'zakat', studentId: studentId(1, 1) }) },
};
