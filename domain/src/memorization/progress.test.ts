import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plusDays } from '../core/days';
import { blankSchool } from '../school/settings';
import * as hifz from '.';
import type { AyahPlace, HifzProgress, OtherMaterial, Recital, RecitalKind, Stretch } from '.';

const TODAY = '2027-02-25';
const HADITH: OtherMaterial = { id: 'arbain', name: 'Hadis Arbain', item_count: 42, archived: false };
const between = hifz.portionBetween;
const juz = (number: number) => [hifz.juzStretch(number, 'madinah')];

function logOf(portion: Stretch[], changes: Partial<Recital> = {}, material: OtherMaterial | null = null) {
  return {
    id: 'log',
    date: TODAY,
    created_at: '',
    kind: 'ziyadah',
    grade: 'A',
    material_id: material?.id ?? null,
    ranges: material ? [] : portion.map(hifz.rangeOfStretch),
    items: material ? portion : [],
    ...hifz.describeRecital(changes.kind ?? 'ziyadah', portion, material),
    ...changes,
  } as Recital;
}

function after(logs: Recital[], plan: Partial<HifzProgress> = {}): HifzProgress {
  const blank = hifz.blankHifzProgress('student');
  return { ...blank, ...plan, summary: hifz.summaryWith(blank.summary, logs) };
}

const arrivedWith = (known: Stretch[], day = TODAY) => ({
  opening: hifz.packDated(hifz.stampDated([], known, hifz.daySerial(day), 'first')),
});
const next = (progress: HifzProgress, kind: RecitalKind = 'ziyadah') =>
  hifz.portionTitle(hifz.nextPortion(hifz.holdingsOf(progress), kind, 'madinah'), 'madinah');

const anyStretch = fc
  .tuple(fc.integer({ min: 6150, max: 6216 }), fc.nat(20))
  .map(([from, more]) => ({ from, to: from + more }));
const anyLogs = fc
  .array(
    fc.record({
      portion: fc.array(anyStretch, { minLength: 1, maxLength: 2 }),
      kind: fc.constantFrom(...hifz.RECITAL_KINDS),
      grade: fc.constantFrom(...hifz.RECITAL_GRADES),
      date: fc.nat(4).map((ago) => plusDays(TODAY, -ago)),
    }),
  )
  .map((all) => all.map(({ portion, ...rest }, index) => logOf(portion, { ...rest, id: String(index) })));

describe('the summary', () => {
  test('holds just the ayahs of passed ziyadah and tasmi, whatever the order of the logs', () => {
    fc.assert(
      fc.property(anyLogs, (logs) => {
        const passed = logs.filter(({ kind, grade }) => kind !== 'murojaah' && grade !== 'repeat');
        expect(hifz.holdingsOf(after(logs)).known).toEqual(hifz.mergeStretches(passed.flatMap(hifz.portionOfRecital)));
        expect(logs.reduceRight((summary, log) => hifz.summaryWith(summary, [log]), after([]).summary)).toEqual(
          after(logs).summary,
        );
      }),
    );
  });

  test('forgets a log given only those on its pages and the latest of its track', () => {
    fc.assert(
      fc.property(anyLogs, ([gone, ...rest]) => {
        fc.pre(gone !== undefined);
        const recount = after(rest).summary;
        const neighbours = rest.filter(
          (log) =>
            hifz.packLatest(log) === recount.latest[gone.track] ||
            log.overlap_keys.some((key) => gone.overlap_keys.includes(key)),
        );
        expect(hifz.summaryWith(hifz.summaryBlanking(after([gone, ...rest]).summary, gone), neighbours)).toEqual(
          recount,
        );
      }),
      { numRuns: 300 },
    );
  });
});

describe('the next portion', () => {
  test('starts at An-Nas, or at Al-Fatihah going forward', () => {
    expect(next(after([]))).toBe('An-Nas 1–6');
    expect(next(after([], { order: 'forward' }))).toBe('Al-Fatihah 1–4');
  });

  test("goes on in the student's own order, about as long as their last and to the end of a page or surah", () => {
    expect(next(after([logOf(between([2, 6], [2, 16]))]))).toBe('Al-Baqarah 17–24');
    expect(next(after([logOf(between([67, 1], [67, 12]))]))).toBe('Al-Mulk 13–30');
    expect(next(after([logOf(between([67, 19], [67, 30]))]))).toMatch(/^At-Tahrim 1–/);
    expect(next(after([logOf(between([67, 19], [67, 30]))], { order: 'forward' }))).toMatch(/^Al-Qalam 1–/);
    expect(next(after([logOf(between([114, 1], [112, 4]))]))).toBe('Al-Lahab 1 – Al-Kafirun 6');
  });

  test('skips what is known, and turns to the gaps at the end of the mushaf', () => {
    expect(next(after([], arrivedWith(juz(30))))).toMatch(/^Al-Mursalat 1–/);
    expect(next(after([logOf(between([114, 1], [114, 6]))], arrivedWith(between([113, 1], [113, 5]))))).toBe(
      'Al-Ikhlas 1–4',
    );
    expect(next(after([logOf(between([112, 1], [114, 6]))], { order: 'forward' }))).toBe('Al-Fatihah 1–7');
  });

  test.each(hifz.RECITAL_KINDS)('is the same range after a %s to repeat', (kind) => {
    expect(next(after([logOf(between([114, 1], [112, 2]), { kind, grade: 'repeat' })]), kind)).toBe(
      'An-Nas 1 – Al-Ikhlas 2',
    );
  });

  test('is not moved by a backdated entry', () => {
    const backdated = logOf(between([114, 1], [114, 6]), { date: '2027-02-01', created_at: 'later' });
    expect(next(after([logOf(between([67, 1], [67, 12])), backdated]))).toBe('Al-Mulk 13–30');
  });

  test('for murojaah starts with what was revised longest ago', () => {
    const revised = (from: AyahPlace, to: AyahPlace, date: string) =>
      logOf(between(from, to), { kind: 'murojaah', date });
    const plan = { ...arrivedWith(between([67, 1], [67, 30]), '2027-01-01'), order: 'forward' as const };
    const logs = [revised([67, 13], [67, 30], '2027-02-01'), revised([67, 1], [67, 12], '2027-02-20')];
    expect(next(after(logs, plan), 'murojaah')).toBe('Al-Mulk 13–30');
    expect(hifz.revisedLongestAgo(hifz.holdingsOf(after(logs, plan)))?.day).toBe('2027-02-01');
    expect(next(after([]), 'murojaah')).toBe('');
  });

  test("for tasmi' is a whole juz not yet tested", () => {
    const progress = after([logOf(juz(30), { kind: 'tasmi' })], arrivedWith([...juz(29), ...juz(30)]));
    expect(next(progress, 'tasmi')).toBe('Juz 29');
    expect(hifz.juzReadyForTasmi(hifz.holdingsOf(progress), 'madinah')).toEqual([29]);
  });

  test('of other material counts in items, apart from the Quran', () => {
    const progress = after([logOf([{ from: 39, to: 41 }], {}, HADITH)]);
    expect(hifz.nextPortion(hifz.holdingsOf(progress, HADITH), 'ziyadah', 'madinah')).toEqual([{ from: 42, to: 42 }]);
    expect(hifz.holdingsOf(progress).known).toEqual([]);
  });

  test('and every nudge of it hold only new ayahs, each once', () => {
    fc.assert(
      fc.property(anyLogs, fc.constantFrom(...hifz.LEARNING_ORDERS), (logs, order) => {
        const holdings = hifz.holdingsOf(
          after(
            logs.filter(({ grade }) => grade !== 'repeat'),
            { order },
          ),
        );
        const path = hifz.pathThrough(hifz.nextPortion(holdings, 'ziyadah', 'madinah'), holdings, 'ziyadah');
        expect(path).not.toEqual([]);
        expect(hifz.stretchesInside(path, holdings.known)).toEqual([]);
        expect(hifz.countInStretches(path)).toBe(hifz.countInStretches(hifz.mergeStretches(path)));
      }),
    );
  });
});

describe('hearingToday', () => {
  const progress = after([logOf(juz(30), { kind: 'murojaah' })]);

  test('returns a recital of any kind when no kind is given', () => {
    expect(hifz.hearingToday(progress, TODAY)?.kind).toBe('murojaah');
  });

  test('ignores a recital of a different kind', () => {
    expect(hifz.hearingToday(progress, TODAY, 'ziyadah')).toBeUndefined();
  });

  test('ignores a recital of the previous day', () => {
    expect(hifz.hearingToday(progress, plusDays(TODAY, 1))).toBeUndefined();
  });
});

describe('the map', () => {
  test.each([
    [29, 'tested'],
    [30, 'unrevised'],
  ])("%i days after a tasmi', its juz is %s", (ago, shade) => {
    const holdings = hifz.holdingsOf(after([logOf(juz(30), { kind: 'tasmi', date: plusDays(TODAY, -ago) })]));
    expect(hifz.hifzMapOf(holdings, TODAY)(hifz.juzStretch(30, 'madinah'))).toMatchObject({
      isTested: true,
      shaded: [{ shade }],
    });
  });

  test('only a passed murojaah refreshes', () => {
    const revised = (grade: Recital['grade']) =>
      after([logOf(juz(30), { kind: 'murojaah', grade })], arrivedWith(juz(30), '2027-01-01'));
    expect(hifz.unrevisedOn(hifz.holdingsOf(revised('C')), TODAY)).toEqual([]);
    expect(hifz.unrevisedOn(hifz.holdingsOf(revised('repeat')), TODAY)).toEqual(juz(30));
  });
});

describe('pace', () => {
  const school = blankSchool(TODAY);
  const logs = [
    logOf(between([2, 282], [2, 282]), { date: '2026-12-31' }),
    logOf(between([2, 282], [2, 282]), { date: '2027-02-22' }),
    logOf(between([67, 1], [67, 30]), { date: '2027-02-21' }),
    logOf(juz(30), { kind: 'tasmi' }),
  ];
  const holdings = hifz.holdingsOf(after(logs, arrivedWith(juz(30))));

  test("neither the opening balance nor last semester's pages are this semester's gain", () => {
    expect(hifz.hifzPace(holdings, { pages: 20 }, school, TODAY)).toEqual({
      gained: 2.2,
      perWeek: 0.3,
      goal: { pages: 20, dueOn: '2027-06-30', expected: 6.2, neededPerWeek: 1, standing: 'behind' },
    });
    expect(hifz.pagesPerWeek(holdings, TODAY, 2)).toEqual([
      { from: '2027-02-15', pages: 2.2 },
      { from: '2027-02-22', pages: 0 },
    ]);
  });

  test.each([
    [7, 'onTrack'],
    [2, 'reached'],
    [0, undefined],
  ])('against %i pages the student is %s', (pages, standing) => {
    expect(hifz.hifzPace(holdings, { pages }, school, TODAY).goal?.standing).toBe(standing);
  });

  test("an exception outranks the grade's target, for its own semester", () => {
    const targets = { ...school, due_on: '2027-06-30', grades: [{ level: 10, pages: 20 }] };
    const targetWith = (own_targets: Record<string, number>) =>
      hifz.targetPagesOf(after([], { own_targets }), school, targets, 10);
    expect(targetWith({ '2026-2027-2': 0 })).toBe(0);
    expect(targetWith({ '2026-2027-1': 5 })).toBe(20);
  });

  test('a week of silence begins on the seventh day', () => {
    const isSilentAfter = (days: number) => hifz.isSilentForAWeek(after([logOf(juz(30))]), plusDays(TODAY, days));
    expect([6, 7].map(isSilentAfter)).toEqual([false, true]);
  });
});
