import { STANDARD_LETTERS } from '@rehal/domain';
import { studentId } from '../../dev/school/cast';
import { documentsOfStudent, documentsOfType } from '../../src/services/documents/queries';
import type { TestSchool } from '../support/school';
import { FAMILY, queryRow, STAFF, type AccessTable } from './table';

const letter = { id: 'letter', student_id: studentId(1, 1), kind: 'enrolment', purpose: 'beasiswa' } as const;
const template = { ...STANDARD_LETTERS.conduct, code: 'MA.01/PP.00.6' };
const readers = [...STAFF, ...FAMILY];
const issue = (school: TestSchool) => school.as('staff').run('issueLetter', letter);

export const documents: AccessTable = {
  collections: {
    documents: { arrange: async (school) => (await issue(school)).id, allowed: readers },
    letter_templates: {
      arrange: async (school) => (await school.as('staff').run('saveLetterTemplate', template)).id,
      allowed: STAFF,
    },
  },
  queries: [
    queryRow(documentsOfStudent, { owner_student_id: letter.student_id }, readers),
    queryRow(documentsOfType, { type: ['letter', 'receipt'] }, STAFF),
  ],
  commands: {
    issueLetter: { arrange: () => letter, allowed: STAFF },
    voidLetter: {
      arrange: async (school) => ({ id: (await issue(school)).id, reason: 'Salah siswa' }),
      allowed: STAFF,
    },
    saveLetterTemplate: { arrange: () => template, allowed: STAFF },
  },
  media: { documents: { arrange: async (school) => (await issue(school)).pdf_url, uploaders: [], readers } },
};
