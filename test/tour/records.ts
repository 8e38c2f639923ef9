import { studentId } from '../../dev/school/cast';
import type { RecordsRoutes } from '../../src/screens/records/routes';
import type { Tour } from './stop';

const firstStudent = () => ({ id: studentId(1, 1) });

export const records: Tour<RecordsRoutes> = {
  StudentRecords: { as: ['teacher'] },
  StudentRecord: { as: ['teacher'], params: firstStudent },
  StudentPortrait: { as: ['staff'], params: firstStudent },
  ChildRecord: { as: ['parent'] },
};
