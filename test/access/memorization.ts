import { termKey } from '@rehal/domain';
import { CAST, classId, studentId } from '../../dev/school/cast';
import * as queries from '../../src/services/memorization/queries';
import { AISYAH, CIRCLE, formCircle, JUZ_30, recitalInput, recite } from '../server/memorizationSetup';
import type { TestSchool } from '../support/school';
import { EMPLOYEES, EVERYONE, FAMILY, queryRow, STAFF, type AccessTable } from './table';

const CIRCLE_TEACHERS = ['teacher', 'staff'] as const;
const student_id = AISYAH;
const term = { academic_year: '2026/2027', semester: 2 } as const;
const targets = { ...term, grades: [{ level: 10, pages: 20 }], due_on: '2027-06-12' };
const material = { id: 'arbain', name: 'Hadis Arbain', item_count: 42, archived: false };

/** Gives the value once X-1 is a circle and its first student has passed juz 30. */
const afterTasmi =
  <const T>(value: T) =>
  async (school: TestSchool) => {
    await formCircle(school);
    await recite(school, { id: 'tasmi', kind: 'tasmi', ranges: JUZ_30, date: '2027-01-09' });
    return value;
  };

export const memorization: AccessTable = {
  collections: {
    circles: { arrange: afterTasmi(CIRCLE.id), allowed: EMPLOYEES },
    memorization_logs: { arrange: afterTasmi('tasmi'), allowed: [...EMPLOYEES, ...FAMILY] },
    memorization_progress: { arrange: afterTasmi(AISYAH), allowed: [...EMPLOYEES, ...FAMILY] },
    memorization_materials: {
      arrange: (school) =>
        school
          .as('staff')
          .run('saveOtherMaterial', material)
          .then(() => material.id),
      allowed: EVERYONE,
    },
    memorization_targets: {
      arrange: (school) =>
        school
          .as('staff')
          .run('saveHifzTargets', targets)
          .then(() => termKey(term)),
      allowed: EVERYONE,
    },
  },
  queries: [
    queryRow(queries.everyCircle, { archived: false }, EMPLOYEES),
    queryRow(queries.circlesOfTeacher, { teacher_ids: CAST.teacher.id, archived: false }, EMPLOYEES),
    queryRow(queries.progressOfCircle, { circle_id: CIRCLE.id }, EMPLOYEES),
    queryRow(queries.everyOtherMaterial, {}, EVERYONE),
    queryRow(queries.classesAmong, { id: [classId(1)] }, EVERYONE),
    queryRow(queries.recitalLogsOf, { student_id }, [...EMPLOYEES, ...FAMILY]),
  ],
  commands: {
    saveCircle: { arrange: () => CIRCLE, allowed: STAFF },
    moveToCircle: { arrange: afterTasmi({ circle_id: CIRCLE.id, student_ids: [studentId(2, 2)] }), allowed: STAFF },
    closeCircle: { arrange: afterTasmi({ id: CIRCLE.id }), allowed: STAFF },
    saveOtherMaterial: { arrange: () => material, allowed: STAFF },
    saveHifzTargets: { arrange: () => targets, allowed: STAFF },
    changeHifzPlan: {
      arrange: afterTasmi({
        student_id,
        order: 'forward',
        target_pages: 10,
        opening_added: JUZ_30,
        opening_removed: [],
      }),
      allowed: CIRCLE_TEACHERS,
    },
    saveRecital: {
      arrange: (school) => formCircle(school).then(() => recitalInput(school, { kind: 'tasmi', ranges: JUZ_30 })),
      allowed: CIRCLE_TEACHERS,
    },
    markUnheard: { arrange: afterTasmi({ student_id, date: '2027-01-11', kind: 'udzur' }), allowed: CIRCLE_TEACHERS },
    removeRecitalLog: { arrange: afterTasmi({ id: 'tasmi', student_id }), allowed: CIRCLE_TEACHERS },
    issueHifzReport: { arrange: afterTasmi({ student_id, ...term }), allowed: CIRCLE_TEACHERS },
    issueJuzCertificate: { arrange: afterTasmi({ student_id, juz: 30 }), allowed: CIRCLE_TEACHERS },
    exportCircleMonth: { arrange: afterTasmi({ circle_id: CIRCLE.id, month: '2027-01' }), allowed: CIRCLE_TEACHERS },
  },
};
