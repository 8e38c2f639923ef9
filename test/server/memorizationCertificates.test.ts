import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { pdfText } from '../support/files';
import { expectRefusal, testSchool } from '../support/school';
import { AISYAH, formCircle, JUZ_30, recite, type RecitalInput } from './memorizationSetup';

// `date` is explicit because `recite` defaults it to the school's clock, which these tests advance.
const PASSED_TASMI = { id: 'tasmi', date: '2027-01-11', kind: 'tasmi', ranges: JUZ_30, score: 95 } as const;

async function createFixture() {
  const school = await testSchool();
  await formCircle(school);
  return {
    school,
    saveTasmi: (overrides: Partial<RecitalInput> = {}) => recite(school, { ...PASSED_TASMI, ...overrides }),
    issueCertificate: () => school.as('teacher').run('issueJuzCertificate', { student_id: AISYAH, juz: 30 }),
    listDocuments: () => list(school.db.all('documents')),
  };
}

/** Issues a certificate on 2027-01-11, then advances the clock to 2027-02-01. */
async function createFixtureWithCertificate() {
  const fixture = await createFixture();
  await fixture.saveTasmi();
  await fixture.issueCertificate();
  fixture.school.setClock('2027-02-01T01:00:00Z');
  return fixture;
}

test("a certificate needs a passed tasmi' of the whole juz", async () => {
  const { school, saveTasmi, issueCertificate } = await createFixture();
  await recite(school, { kind: 'ziyadah', ranges: JUZ_30 });
  await saveTasmi({ id: 'failed', grade: 'repeat' });
  await saveTasmi({ id: 'partial', ranges: [{ from: [78, 2], to: [114, 6] }] });
  await expectRefusal(issueCertificate(), 'juz-not-passed');
});

test("a parent downloads a certificate with the student, the juz and the tasmi' result", async () => {
  const { school, listDocuments } = await createFixtureWithCertificate();
  const documents = await listDocuments();
  const [text] = await Promise.all(documents.map(({ pdf_url }) => school.as('parent').download(pdf_url).then(pdfText)));
  for (const expectedText of [
    'SYH/2027/00001',
    'Aisyah Putri Hakim',
    'Juz 30',
    'pada 11 Januari 2027 dengan nilai A (skor 95)',
    'Ust. Zainal',
  ])
    expect(text).toContain(expectedText);
});

test("a juz passed in two tasmi' logs is certified with the later date and no grade", async () => {
  const { saveTasmi, issueCertificate, listDocuments } = await createFixture();
  await saveTasmi({ id: 'first-half', date: '2027-01-05', ranges: [{ from: [78, 1], to: [86, 17] }] });
  await saveTasmi({ id: 'second-half', date: '2027-01-08', ranges: [{ from: [87, 1], to: [114, 6] }] });
  await issueCertificate();
  expect(await listDocuments()).toMatchObject([{ facts: { passed_on: '2027-01-08', grade: null, score: null } }]);
});

test('issuing a certificate again on a later day reuses the stored document', async () => {
  const { issueCertificate, listDocuments } = await createFixtureWithCertificate();
  await issueCertificate();
  expect(await listDocuments()).toMatchObject([{ number: 'SYH/2027/00001', facts: { issued_on: '2027-01-11' } }]);
});

test("correcting only the note of a tasmi' keeps its certificate valid", async () => {
  const { saveTasmi, listDocuments } = await createFixtureWithCertificate();
  await saveTasmi({ revision: 1, note: 'Lancar' });
  expect(await listDocuments()).toMatchObject([{ void_reason: null }]);
});

test.each([
  { correction: { score: 85 }, expectedFacts: { score: 85 } },
  { correction: { date: '2027-01-10' }, expectedFacts: { passed_on: '2027-01-10' } },
])("correcting a tasmi' with $correction replaces its certificate", async ({ correction, expectedFacts }) => {
  const { saveTasmi, issueCertificate, listDocuments } = await createFixtureWithCertificate();
  await saveTasmi({ revision: 1, ...correction });
  await issueCertificate();
  expect(await listDocuments()).toMatchObject([
    { void_reason: expect.stringContaining('diubah') },
    { void_reason: null, facts: expectedFacts },
  ]);
});

test("deleting a tasmi' voids its certificate", async () => {
  const { school, listDocuments } = await createFixtureWithCertificate();
  await school.as('teacher').run('removeRecitalLog', { id: PASSED_TASMI.id, student_id: AISYAH });
  expect(await listDocuments()).toMatchObject([{ void_reason: expect.stringContaining('dihapus') }]);
});
