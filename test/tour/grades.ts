import { usualTermOn } from '@rehal/domain';
import { classId, lessonId } from '../../dev/school/cast';
import type { GradesRoutes } from '../../src/screens/grades/routes';
import type { Tour } from './stop';

export const grades: Tour<GradesRoutes> = {
  Gradebook: { as: ['teacher', 'staff'] },
  ScoreGrid: {
    as: ['teacher'],
    params: (school) => ({
      classId: classId(1),
      id: `test-${lessonId(1, 1, 1)}-${usualTermOn(school.today()).semester}-1`,
    }),
  },
  ChildGrades: { as: ['parent', 'student'] },
};
