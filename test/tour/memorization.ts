import { studentId } from '../../dev/school/cast';
import { FIRST_CIRCLE } from '../../dev/school/memorization';
import type { MemorizationRoutes } from '../../src/screens/memorization/routes';
import type { Tour } from './stop';

const firstCircle = () => ({ id: FIRST_CIRCLE });

export const memorization: Tour<MemorizationRoutes> = {
  Circles: { as: ['teacher', 'staff'] },
  CircleDay: { as: ['teacher', 'staff'], params: firstCircle },
  CircleMembers: { as: ['staff'], params: firstCircle },
  CircleAddMembers: { as: ['staff'], params: firstCircle },
  HifzFollowUp: { as: ['teacher', 'staff'] },
  HifzMaterials: { as: ['staff'] },
  HifzStudentSearch: { as: ['teacher'] },
  HifzTargets: { as: ['staff'] },
  StudentMemorization: { as: ['teacher'], params: () => ({ id: studentId(1, 1) }) },
  ChildMemorization: { as: ['parent', 'student'] },
};
