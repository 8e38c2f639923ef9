import { AGENDA_LIMITS, AGENDA_TEXTS, weekdayOf, type AgendaEntry, type Day } from '@rehal/domain';
import { need } from '@rehal/functions/core/database';
import { omit } from 'es-toolkit';
import { doc, setDoc } from 'firebase/firestore/lite';
import { expect, test } from 'vitest';
import { submittedAgenda } from '../../dev/school/agenda';
import { CAST, lessonId, type CastName } from '../../dev/school/cast';
import { callersOf } from '../access/callers';
import { mayReplace } from '../support/agendaServer';
import { testSchool } from '../support/school';
import { clientOf, isPermitted } from './client';

// The rules compare an entry's date with the emulator's clock, which cannot be set. These are on either side of it.
const PAST_TIME = '2025-01-13T01:00:00Z';
const FUTURE_DATE = '2125-01-15';

async function setUpLesson(clock = PAST_TIME) {
  const school = await testSchool({ clock });
  const buildEntry = async (date: Day) =>
    submittedAgenda(await need(school.db.ref('sessions', lessonId(1, weekdayOf(date), 1))), date);
  const entry = await buildEntry(school.today());
  async function createWriter(who: CastName) {
    const client = clientOf(school, await school.as(who).token());
    return (sent: object, id = (sent as AgendaEntry).id) =>
      isPermitted(setDoc(doc(client, 'agenda_entries', id), sent));
  }
  const photo = (name: string, record = entry.id) => `agenda_entries/${record}/${CAST.teacher.id}/${name}`;
  const ref = school.db.ref('agenda_entries', entry.id);
  return { school, entry, buildEntry, ref, photo, createWriter, write: await createWriter('teacher') };
}

test("only the lesson's teacher creates its entry, in their own name", async () => {
  const { school, entry, createWriter, write } = await setUpLesson();
  for (const [name, token] of (await callersOf(school)).filter(([caller]) => caller !== 'teacher')) {
    const asTheirOwn = { ...entry, teacher_id: token.uid };
    expect(await isPermitted(setDoc(doc(clientOf(school, token), 'agenda_entries', entry.id), asTheirOwn)), name).toBe(
      false,
    );
  }
  expect(await (await createWriter('otherTeacher'))(entry)).toBe(false);
  expect(await (await createWriter('staff'))(entry)).toBe(false);
  expect(await write(entry)).toBe(true);
});

test('the owner writes no more once deactivated, demoted or given a temporary password', async () => {
  const { school, entry, write } = await setUpLesson();
  const ref = school.db.ref('users', CAST.teacher.id);
  const account = await need(ref);
  for (const change of [{ active: false }, { roles: [] }, { must_change_password: true }]) {
    await ref.set({ ...account, ...change });
    expect(await write(entry), JSON.stringify(change)).toBe(false);
  }
  await ref.set(account);
  expect(await write(entry)).toBe(true);
});

test('an entry keeps its owner and its lesson, even after the lesson goes to another teacher', async () => {
  const { school, entry, createWriter, write } = await setUpLesson();
  const edit = { ...entry, topic: 'Haji', base_revision: 1, revision: 2 };
  await write(entry);
  await school.db.ref('sessions', entry.session_id).update({ teacher_id: CAST.otherTeacher.id });
  expect(await (await createWriter('otherTeacher'))({ ...edit, teacher_id: CAST.otherTeacher.id })).toBe(false);
  expect(await write({ ...edit, teacher_id: CAST.otherTeacher.id })).toBe(false);
  expect(await write({ ...edit, subject: 'Kimia' })).toBe(false);
  expect(await write(edit)).toBe(true);
});

test("an entry for the emulator's current date in the school's time zone is allowed", async () => {
  const { entry, write } = await setUpLesson(new Date().toISOString());
  expect(await write(entry)).toBe(true);
});

test('an entry for a future date is denied', async () => {
  const { buildEntry, write } = await setUpLesson();
  expect(await write(await buildEntry(FUTURE_DATE))).toBe(false);
});

test("an entry's date must be on its lesson's timetable", async () => {
  const { school, entry, write } = await setUpLesson();
  const lessonRef = school.db.ref('sessions', entry.session_id);
  const lesson = await need(lessonRef);
  await lessonRef.update({ from: '2025-01-06', to: '2025-01-12' });
  expect(await write(submittedAgenda(lesson, '2025-01-07')), 'wrong weekday').toBe(false);
  expect(await write(submittedAgenda(lesson, '2024-12-30')), 'before lesson.from').toBe(false);
  expect(await write(submittedAgenda(lesson, '2025-01-13')), 'after lesson.to').toBe(false);
  expect(await write(submittedAgenda(lesson, '2025-01-06'))).toBe(true);
});

test('an entry has exactly the listed fields, each of its type and size', async () => {
  const { entry, photo, write } = await setUpLesson();
  const photos = (count: number) => Array.from({ length: count }, (_, index) => photo(`${index}.jpg`));
  const fullest = {
    ...entry,
    ...Object.fromEntries(AGENDA_TEXTS.map((name) => [name, 'ز'.repeat(AGENDA_LIMITS[name] - 2) + '😀'])),
    photo_urls: photos(AGENDA_LIMITS.photo_urls),
  };
  const fields = Object.keys(entry) as (keyof AgendaEntry)[];
  const flaws: object[] = [
    ...fields.map((name) => ({ [name]: { odd: true } })),
    ...AGENDA_TEXTS.map((name) => ({ [name]: 'x'.repeat(AGENDA_LIMITS[name] + 1) })),
    { topic: ' ' },
    { status: 'draft' },
    { local_photo_paths: [] },
    { teacher_name: 'Kepala Madrasah' },
    { corrected_by_name: CAST.staff.name },
    { updated_at: '2027-13-45T25:00:00.000Z' },
    { revision: 0 },
    { revision: 1.5 },
    { revision: 2, base_revision: 1 },
    { photo_urls: photos(AGENDA_LIMITS.photo_urls + 1) },
    { photo_urls: [...photos(4), photo('4.jpg', 'another-entry')] },
    { photo_urls: [photo('scan.pdf')] },
    { photo_urls: [`file:///${photo('0.jpg')}`] },
  ];
  for (const flaw of flaws) expect(await write({ ...fullest, ...flaw }, entry.id), JSON.stringify(flaw)).toBe(false);
  for (const name of fields) expect(await write(omit(fullest, [name]), entry.id), `without ${name}`).toBe(false);
  expect(await write({ ...entry, id: 'second' }), 'a second entry for the lesson').toBe(false);
  expect(await write(fullest)).toBe(true);
  expect(await write({ ...fullest, revision: 2 })).toBe(true);
});

test('a retry after a lost reply succeeds, and a stale write is refused', async () => {
  const { entry, ref, write } = await setUpLesson();
  const stored = { ...entry, base_revision: 1, revision: 3 };
  const edit = { ...stored, topic: 'Haji' };
  const cases: [string, AgendaEntry, boolean][] = [
    ['the same write again', stored, true],
    ['the same draft, edited since', { ...edit, revision: 4 }, true],
    ['the same draft, an older write arriving late', { ...edit, revision: 2 }, false],
    ['the same revision with other text', edit, false],
    ['another draft that saw this version', { ...edit, draft_id: 'other', base_revision: 3, revision: 4 }, true],
    ['another draft that did not', { ...edit, draft_id: 'other', base_revision: 2, revision: 4 }, false],
    ['another phone that knew of no entry', { ...edit, draft_id: 'other', base_revision: 0, revision: 9 }, false],
  ];
  for (const [name, sent, isAllowed] of cases) {
    await ref.set(stored);
    expect([await write(sent), mayReplace(stored, sent)], name).toEqual([isAllowed, isAllowed]);
  }
});

test('a late retry does not undo a correction by staff', async () => {
  const { school, entry, write } = await setUpLesson();
  await write(entry);
  await school.as('staff').run('correctAgendaEntry', { ...entry, topic: 'Zakat fitrah' });
  expect(await write(entry)).toBe(false);
  expect(await write({ ...entry, revision: 3 })).toBe(false);
  expect(await write({ ...entry, revision: 3, base_revision: 2 })).toBe(true);
});
