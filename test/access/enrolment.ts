import { classId } from '../../dev/school/cast';
import { slipPrintsOfYear } from '../../src/services/enrolment/queries';
import { csvOf, toFileInput } from '../server/enrolmentLists';
import type { TestSchool } from '../support/school';
import { queryRow, STAFF, type AccessTable } from './table';

const listFile = toFileInput(csvOf('Nama;NIS;Kelas;HP Ortu', 'Hana Salsabila;00123;X-2;080000009001'));
const slips = { id: 'first', class_id: classId(1), is_reprint: false };

async function confirmation(school: TestSchool) {
  const { fingerprint } = await school.as('staff').run('previewImport', { ...listFile, language: 'id' });
  return { id: 'list', ...listFile, fingerprint, sibling_phones: [] };
}
const confirm = async (school: TestSchool) => school.as('staff').run('confirmImport', await confirmation(school));

export const enrolment: AccessTable = {
  collections: {
    import_parts: { arrange: (school) => confirm(school).then(() => 'list_0'), allowed: [] },
    slip_prints: {
      arrange: (school) =>
        school
          .as('staff')
          .run('printSlips', slips)
          .then(() => slips.class_id),
      allowed: STAFF,
    },
  },
  queries: [queryRow(slipPrintsOfYear, { academic_year: '2026/2027' }, STAFF)],
  commands: {
    makeImportTemplate: { arrange: () => ({}), allowed: STAFF },
    previewImport: { arrange: () => ({ ...listFile, language: 'id' }), allowed: STAFF },
    confirmImport: { arrange: confirmation, allowed: STAFF },
    runImport: {
      arrange: (school) => confirm(school).then(() => ({ id: 'list', file_name: listFile.file_name })),
      allowed: STAFF,
    },
    printSlips: { arrange: () => slips, allowed: STAFF },
  },
};
