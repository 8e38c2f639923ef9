import type { CollectionName } from '@rehal/domain';
import { unfinishedRuns } from '../../src/services/runs/queries';
import type { TestSchool } from '../support/school';
import { queryRow, STAFF, type AccessTable } from './table';

const anyDocumentIn = (name: CollectionName) => async (school: TestSchool) =>
  (await school.firestore.collection(name).add({ value: 1 })).id;

export const core: AccessTable = {
  collections: {
    audit_entries: { arrange: anyDocumentIn('audit_entries'), allowed: STAFF },
    runs: { arrange: anyDocumentIn('runs'), allowed: STAFF },
    counters: { arrange: anyDocumentIn('counters'), allowed: [] },
    media_files: { arrange: anyDocumentIn('media_files'), allowed: [] },
  },
  queries: [queryRow(unfinishedRuns, { finished: false }, STAFF)],
};
