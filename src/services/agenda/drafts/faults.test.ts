import { agendaEntryId, type AgendaContent, type Day } from '@rehal/domain';
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agendaPhone, FATES, type Step } from '../../../../test/support/agendaPhone';
import { FIQH_LESSON } from '../../../../test/support/agendaServer';

const SEQUENCES = 1500;
const MONDAYS = ['2027-01-04', '2027-01-11'] as const;

const WEIGHTS = {
  advance: 16,
  type: 5,
  addPhoto: 3,
  removePhoto: 1,
  submit: 4,
  submitTwice: 2,
  kill: 2,
  fillStore: 1,
  freeStore: 2,
  loseFile: 1,
  signOut: 1,
  signIn: 3,
  landLate: 2,
};
type MoveName = keyof typeof WEIGHTS;

const move = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name as MoveName) })),
  ),
  date: fc.constantFrom(MONDAYS[1], MONDAYS[1], MONDAYS[0]),
  fate: fc.constantFrom('answered', 'answered', ...FATES),
  roll: fc.noBias(fc.nat(999)),
});
type Move = typeof move extends fc.Arbitrary<infer Value> ? Value : never;

const contentOf = (entry: AgendaContent) => pick(entry, ['topic', 'material', 'notes', 'photo_urls']);

/** Plays a teacher on a failing phone, and keeps its own account of what that teacher may rely on. */
async function play(moves: Move[], met: (fault: string) => void) {
  const phone = await agendaPhone();
  const { server, store, waiting } = phone;
  const shownOn = (date: Day) => contentOf(phone.shownOn(date));
  const isSending = (date: Day) => phone.draftOn(date)?.status === 'sending';
  /** Per lesson: the last version that the device reported saved, then each one typed after it. */
  const versions = new Map<Day, AgendaContent[]>(MONDAYS.map((date) => [date, [shownOn(date)]]));
  const versionsOn = (date: Day) => versions.get(date) ?? [];
  /** A confirmation outlasts a kill once the app has gone on to its next request with room to note it. */
  const confirmed = new Map<string, 'in memory' | 'lasting'>();
  const lostFiles = new Set<string>();
  let storeWasFull = false;
  let storeIsFull = false;
  let wasKilledWhileFull = false;

  function change(date: Day, content: Partial<AgendaContent>, onSaved?: () => void) {
    const kept = versionsOn(date);
    const version = { ...shownOn(date), ...content };
    kept.push(version);
    if (isSending(date)) met('an edit while sending');
    phone.change(date, content).then(
      () => {
        kept.splice(0, kept.indexOf(version));
        onSaved?.();
      },
      () => met('a full store'),
    );
  }

  // As the photo field does it: the file goes once the draft without it is saved.
  const removePhoto = (date: Day, path: string) =>
    change(date, { photo_urls: shownOn(date).photo_urls.filter((other) => other !== path) }, () =>
      phone.loseFile(path),
    );

  async function end(step: Step, fate: Move['fate']) {
    if (step.kind === 'upload') expect(confirmed.has(step.about), 'a confirmed photo is sent again').toBe(false);
    if (step.kind !== 'device' && fate !== 'answered') met(`a request: ${fate}`);
    if (step.kind === 'upload' && fate === 'answered') confirmed.set(step.about, 'in memory');
    await phone.end(step, fate);
  }

  async function finishCalls() {
    for (let step; (step = await phone.run(() => true));) await end(step, 'answered');
  }

  const perform: Record<MoveName, (move: Move) => unknown> = {
    async advance({ fate, roll }) {
      for (let count = 0; count <= roll % 3; count++) {
        const step = waiting[roll % waiting.length];
        if (step) await end(step, fate);
      }
    },
    type: ({ date, roll }) =>
      change(
        date,
        roll % 3 ? { topic: roll % 20 === 1 ? '' : `Topik ${roll}` } : { material: 'الزكاة'.repeat(roll % 300) },
      ),
    addPhoto({ date }) {
      const { photo_urls } = shownOn(date);
      if (photo_urls.length < 5) change(date, { photo_urls: [...photo_urls, phone.takePhoto(date)] });
    },
    removePhoto({ date, roll }) {
      const { photo_urls } = shownOn(date);
      const path = photo_urls[roll % photo_urls.length];
      if (path) removePhoto(date, path);
    },
    submit: ({ date }) => void phone.desk.submit(phone.shownOn(date).id),
    submitTwice(twice) {
      if (phone.draftOn(twice.date)?.status === 'failed') met('a double Retry');
      perform.submit(twice);
      perform.submit(twice);
    },
    async kill({ roll }) {
      for (const { kind } of waiting) met(`a kill during: ${kind}`);
      // A request does not outlive the process that holds its connection.
      phone.landLateRequests();
      await phone.killAndReopen(roll % 2 === 0);
      wasKilledWhileFull ||= storeWasFull;
      storeWasFull = storeIsFull;
      for (const [path, held] of confirmed) if (held === 'in memory') confirmed.delete(path);
      for (const date of MONDAYS) {
        expect(versionsOn(date), 'saved work is lost').toContainEqual(shownOn(date));
        versions.set(date, [shownOn(date)]);
      }
    },
    fillStore({ roll }) {
      store.fill(roll % 60);
      storeIsFull = storeWasFull = true;
    },
    freeStore() {
      store.free();
      storeIsFull = false;
    },
    loseFile({ date }) {
      const path = shownOn(date).photo_urls.at(-1);
      if (path && phone.loseFile(path)) lostFiles.add(path);
    },
    async signOut() {
      if (MONDAYS.some(isSending)) met('a sign-out while sending');
      phone.isSignedIn = false;
      expect(await phone.draftsSeenBy('halimah')).toEqual({});
    },
    signIn: () => (phone.isSignedIn = true),
    landLate: () => phone.landLateRequests() > 0 && met('a request that lands late'),
  };

  function checkStanding() {
    for (const date of MONDAYS) {
      const id = agendaEntryId(FIQH_LESSON.id, date);
      expect(shownOn(date), 'the page shows the latest text').toEqual(versionsOn(date).at(-1));
      expect(isSending(date) && waiting.length === 0, 'an entry stays sending').toBe(false);
      expect(server.uploads).toEqual(expect.arrayContaining(server.entries.get(id)?.photo_urls ?? []));
      const hasGoneOn = !storeWasFull && waiting.some(({ kind, about }) => kind !== 'device' && about.includes(id));
      for (const path of confirmed.keys()) if (hasGoneOn && path.includes(id)) confirmed.set(path, 'lasting');
    }
  }

  /** With everything working again, the teacher does only what an error asks for. */
  async function finishLesson(date: Day) {
    const { id } = phone.shownOn(date);
    if (!shownOn(date).topic) change(date, { topic: 'Zakat' });
    for (;;) {
      const rival = phone.draftOn(date)?.rival;
      // A full phone can send text that it could not save. After a kill the server is then ahead of the draft.
      if (rival) expect(wasKilledWhileFull, 'a draft conflicts with its own write').toBe(true);
      void (rival ? phone.desk.overrule(rival) : phone.desk.submit(id));
      await finishCalls();
      const draft = phone.draftOn(date);
      if (draft?.rival && !rival) continue;
      if (draft?.error?.reason !== 'agenda-photo-missing') return;
      const missing = draft.entry.photo_urls[Number(draft.error.facts?.number) - 1] ?? '';
      expect(lostFiles, 'the app itself lost a photo').toContain(missing);
      met('a missing photo file');
      removePhoto(date, missing);
    }
  }

  for (const next of moves) {
    await perform[next.name](next);
    await phone.run(() => true);
    checkStanding();
  }

  store.free();
  phone.isSignedIn = true;
  await finishCalls();
  for (const date of MONDAYS) await finishLesson(date);
  phone.landLateRequests();
  checkStanding();

  const stored = [...server.entries.values()].sort((a, b) => a.date.localeCompare(b.date));
  expect(stored.map(contentOf)).toEqual(MONDAYS.map((date) => versionsOn(date).at(-1)));
  expect(Object.values(phone.state().drafts).filter(({ status }) => status !== 'submitted')).toEqual([]);
  expect([...store.rows.keys()]).toEqual([]);
}

test('after any sequence of faults, each lesson ends as one server record with the latest text and photos', async () => {
  const faults = new Map<string, number>();
  const met = (fault: string) => void faults.set(fault, (faults.get(fault) ?? 0) + 1);
  await fc.assert(
    fc.asyncProperty(fc.array(move, { maxLength: 90, size: 'max' }), (moves) => play(moves, met)),
    { numRuns: SEQUENCES },
  );

  const oftenMet = [...faults].filter(([, count]) => count >= 50).map(([fault]) => fault);
  expect(oftenMet).toEqual(
    expect.arrayContaining([
      'a kill during: device',
      'a kill during: upload',
      'a kill during: write',
      'a request: dropped',
      'a request: reply-lost',
      'a request that lands late',
      'a double Retry',
      'an edit while sending',
      'a full store',
      'a missing photo file',
      'a sign-out while sending',
    ]),
  );
});
