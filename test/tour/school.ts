import { studentId } from '../../dev/school/cast';
import type { SchoolRoutes } from '../../src/screens/school/routes';
import type { Tour } from './stop';

const firstStudent = () => ({ id: studentId(1, 1) });

export const school: Tour<SchoolRoutes> = {
  Students: { as: ['staff'] },
  StudentFile: { as: ['staff'], params: firstStudent },
  NewStudent: { as: ['staff'] },
  EditStudent: { as: ['staff'], params: firstStudent },
  Classes: { as: ['staff'] },
  TimetableEditor: { as: ['staff'] },
  Subjects: { as: ['staff'] },
  SchoolSettings: { as: ['staff'] },
  NewTerm: { as: ['staff'] },
  NewYear: { as: ['staff'] },
};
