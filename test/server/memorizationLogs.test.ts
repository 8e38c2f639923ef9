import {
  blankHifzProgress,
  countInStretches,
  hearingToday,
  holdingsOf,
  plusDays,
  portionBetween,
  rangeOfStretch,
  RECITAL_GRADES,
  RECITAL_KINDS,
  SCHOOL_ID,
  summaryWith,
  UNHEARD_KINDS,
  type HifzProgress,
  type Problem,
} from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CAST, studentId } from '../../dev/school/cast';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';
import { AISYAH, formCircle, JUZ_30, mulk, recite } from './memorizationSetup';

const ayahsKnown = (progress: HifzProgress) => countInStretches(holdingsOf(progress).known);
const remove = (school: TestSchool, id: string, who = 'teacher', student_id = AISYAH) =>
  school.as(who).run('removeRecitalLog', { id, student_id });
const inboxOf = async ({ db }: TestSchool) =>
  (await list(db.all('notifications'))).map(({ user_id, body }) => [user_id, body]);

async function schoolWithCircle(...options: Parameters<typeof testSchool>) {
  const school = await testSchool(...options);
  await formCircle(school, { teacher_ids: [CAST.teacher.id, CAST.teacherParent.id] });
  return school;
}

test('67:1–10 then 67:8–15 is 15 ayahs, and deleting the first leaves 8', async () => {
  const school = await schoolWithCircle();
  await recite(school);
  expect(await need(school.db.ref('memorization_logs', 'first'))).toMatchObject({
    unit: 'Al-Mulk',
    range: '1–10',
    grade: 'A',
    teacher_id: CAST.teacher.id,
    examiner: null,
  });
  expect(ayahsKnown(await recite(school, { id: 'second', ranges: mulk(8, 15) }))).toBe(15);
  expect(ayahsKnown(await remove(school, 'first'))).toBe(8);
});

test('murojaah, or any repeat, adds nothing', async () => {
  const school = await schoolWithCircle();
  expect(ayahsKnown(await recite(school, { kind: 'murojaah' }))).toBe(0);
  for (const kind of RECITAL_KINDS)
    expect(ayahsKnown(await recite(school, { id: kind, kind, grade: 'repeat' }))).toBe(0);
});

test('bad entries are refused with their cause', async () => {
  const school = await schoolWithCircle();
  await expect(recite(school, { ranges: [{ from: [1, 1], to: [1, 8] }] })).rejects.toMatchObject({
    reason: 'no-such-ayah',
    facts: { surah: 'Al-Fatihah', ayahs: 7 },
  });
  await expectRefusal(recite(school, { ranges: [] }), 'portion-empty');
  await expectRefusal(recite(school, { date: '2027-01-12' }), 'future-date');
  await expectRefusal(recite(school, { kind: 'tasmi', examiner: ' ' }), 'required');
  await expectRefusal(recite(school, { kind: 'tasmi', score: '105' }), 'bad-score');
  expect(await list(school.db.all('memorization_logs'))).toEqual([]);
});

test('a teacher changes only their own logs, and a correction keeps the author', async () => {
  const school = await schoolWithCircle();
  await recite(school);
  await expectRefusal(recite(school, { revision: 1, grade: 'B' }, 'teacherParent'), 'not-authorized');
  await expectRefusal(remove(school, 'first', 'teacherParent'), 'not-authorized');
  await expectRefusal(remove(school, 'first', 'teacher', studentId(1, 2)), 'not-authorized');

  expect(ayahsKnown(await recite(school, { revision: 1, ranges: mulk(1, 4), date: '2026-12-30' }, 'staff'))).toBe(4);
  await expectRefusal(recite(school, { revision: 1, grade: 'C' }), 'stale');
  expect(await need(school.db.ref('memorization_logs', 'first'))).toMatchObject({
    teacher_id: CAST.teacher.id,
    revision: 2,
    semester: 1,
  });
});

test('a mark of not being heard gives way to a recital', async () => {
  const school = await schoolWithCircle();
  const mark = () =>
    school.as('teacher').run('markUnheard', { student_id: AISYAH, date: school.today(), kind: 'udzur' });
  expect(hearingToday(await mark(), school.today())?.kind).toBe('udzur');
  expect(hearingToday(await recite(school), school.today())?.kind).toBe('ziyadah');
  expect((await list(school.db.all('memorization_logs'))).map(({ id }) => id)).toEqual(['first']);
  await expectRefusal(mark(), 'already-heard');
});

test('other material is logged the same way', async () => {
  const school = await schoolWithCircle();
  const material = { id: 'arbain', name: 'Hadis Arbain', item_count: 42, archived: false };
  await school.as('staff').run('saveOtherMaterial', material);
  await expectRefusal(recite(school, { material_id: 'arbain', items: [{ from: 42, to: 43 }] }), 'no-such-item');
  const progress = await recite(school, { material_id: 'arbain', items: [{ from: 1, to: 3 }] });
  expect(holdingsOf(progress, material).known).toEqual([{ from: 1, to: 3 }]);
  expect(ayahsKnown(progress)).toBe(0);
  expect(await need(school.db.ref('memorization_logs', 'first'))).toMatchObject({ unit: 'Hadis Arbain', range: '1–3' });
});

test("parents are told once of a finished juz and a tasmi' result, and Undo takes the news back", async () => {
  const school = await schoolWithCircle();
  await recite(school, { ranges: [{ from: [78, 2], to: [114, 6] }] });
  expect(await inboxOf(school)).toEqual([]);

  const finish = async () => {
    await recite(school, { id: 'last', ranges: [{ from: [78, 1], to: [78, 1] }] });
    await recite(school, { id: 'test', kind: 'tasmi', ranges: JUZ_30, score: '92,5' });
  };
  await finish();
  expect(await inboxOf(school)).toEqual([
    [CAST.parent.id, 'Alhamdulillah, Aisyah Putri Hakim telah menyelesaikan hafalan juz 30.'],
    [CAST.parent.id, 'Aisyah Putri Hakim, Juz 30: lulus dengan nilai A (skor 92,5). Penguji: Ust. Zainal'],
  ]);
  const stored = await everythingStored(school);
  school.setClock('2027-01-11T05:00:00Z');
  await finish();
  expect(await everythingStored(school)).toEqual(stored);

  await remove(school, 'test');
  await remove(school, 'last');
  expect(await inboxOf(school)).toEqual([]);
});

test("a finished juz follows the school's division", async () => {
  const school = await schoolWithCircle();
  await school.db.ref('school', SCHOOL_ID).update({ juz_division: 'kemenag' });
  await recite(school, { ranges: [{ from: [2, 253], to: [3, 91] }] });
  expect(await inboxOf(school)).toEqual([[CAST.parent.id, expect.stringContaining('juz 3.')]]);
});

test('the stored summary equals a recount after any adds, edits and deletes, concurrent ones included', async () => {
  const school = await schoolWithCircle();
  await school.as('staff').run('saveOtherMaterial', { id: 'doa', name: 'Doa Harian', item_count: 30, archived: false });
  const id = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
  const date = fc.nat(3).map((ago) => plusDays(school.today(), -ago));
  const mulkRanges = fc
    .tuple(fc.integer({ min: 1, max: 22 }), fc.nat(8))
    .map(([from, offset]) => mulk(from, from + offset));
  const backwardRanges = portionBetween([68, 40], [67, 12]).map(rangeOfStretch);
  // 43 pages: more overlap_keys than one Firestore query accepts.
  const twoJuzRanges = portionBetween([67, 1], [114, 6]).map(rangeOfStretch);
  const ranges = fc.oneof({ weight: 2, arbitrary: mulkRanges }, fc.constantFrom(backwardRanges, twoJuzRanges));
  const saveStep = fc.record({
    id,
    date,
    ranges,
    material_id: fc.constantFrom(null, null, null, 'doa'),
    items: fc.integer({ min: 1, max: 5 }).map((from) => [{ from, to: from + 2 }]),
    kind: fc.constantFrom(...RECITAL_KINDS),
    grade: fc.constantFrom(...RECITAL_GRADES),
  });
  const step = fc.oneof(
    { weight: 4, arbitrary: saveStep },
    fc.record({ id }),
    fc.record({ date, kind: fc.constantFrom(...UNHEARD_KINDS) }),
  );
  type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
  const listLogs = () => list(school.db.all('memorization_logs'));

  async function applyStep(change: Step) {
    if (!('id' in change)) return school.as('teacher').run('markUnheard', { student_id: AISYAH, ...change });
    if (!('ranges' in change)) return remove(school, change.id);
    const revision = Number((await school.db.ref('memorization_logs', change.id).get()).get('revision') ?? 0);
    return recite(school, { ...change, revision });
  }
  async function expectRecountAfter(changes: Step[]) {
    const expectConflict = ({ reason }: Problem) => expect(['stale', 'not-found', 'already-heard']).toContain(reason);
    await Promise.all(changes.map((change) => applyStep(change).catch(expectConflict)));
    const { summary } = await need(school.db.ref('memorization_progress', AISYAH));
    expect(summary).toEqual(summaryWith(blankHifzProgress(AISYAH).summary, await listLogs()));
  }

  // The emulator takes seconds to resolve lock contention, so numRuns is low and runs share one database.
  const generateSteps = (count: number) => fc.array(step, { minLength: count, maxLength: count });
  await fc.assert(
    fc.asyncProperty(generateSteps(20), generateSteps(4), async (sequentialSteps, concurrentSteps) => {
      for (const change of sequentialSteps) await expectRecountAfter([change]);
      await expectRecountAfter(concurrentSteps);
    }),
    { numRuns: 2, endOnFailure: true },
  );
});
