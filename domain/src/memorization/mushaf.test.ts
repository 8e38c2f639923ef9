import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  countInStretches,
  everyJuz,
  findSurahs,
  juzStretch,
  MAX_AYAHS_PER_PAGE,
  MUSHAF,
  pageOfAyah,
  pageStretch,
  portionBetween,
  portionOfChoice,
  portionTitle,
  quranCoverage,
  rangeOfStretch,
  surahName,
  surahNames,
  type AyahPlace,
  type PortionChoice,
} from '.';

const covering = (from: AyahPlace, to: AyahPlace) => quranCoverage(portionBetween(from, to).map(rangeOfStretch));

test('MAX_AYAHS_PER_PAGE is the ayah count of the fullest page', () => {
  const counts = Array.from({ length: MUSHAF.pages }, (_, index) => countInStretches([pageStretch(index + 1)]));
  expect(Math.max(...counts)).toBe(MAX_AYAHS_PER_PAGE);
});

describe('quranCoverage', () => {
  test('78:1–114:6 is 564 ayahs, 23 pages and juz 30', () => {
    expect(covering([78, 1], [114, 6])).toEqual({ ayahs: 564, pages: 23, completeJuz: [30] });
  });

  test('a part page counts by its share of ayahs', () => {
    expect(covering([67, 1], [67, 30]).pages).toBe(2.2);
    expect(covering([2, 282], [2, 282]).pages).toBe(1);
  });

  test('ranges cross surahs in both directions', () => {
    expect(covering([112, 4], [114, 1]).ayahs).toBe(7);
    expect(covering([114, 1], [112, 4]).ayahs).toBe(15);
    expect(covering([114, 1], [112, 2]).ayahs).toBe(13);
  });

  test('nothing, and everything', () => {
    expect(quranCoverage([])).toEqual({ ayahs: 0, pages: 0, completeJuz: [] });
    expect(covering([114, 1], [1, 7])).toEqual({ ayahs: 6236, pages: 604, completeJuz: everyJuz() });
  });

  test.each<[AyahPlace, AyahPlace, object]>([
    [[1, 1], [1, 8], { reason: 'no-such-ayah', facts: { surah: 'Al-Fatihah', ayahs: 7 } }],
    [[1, 0], [1, 7], { reason: 'no-such-ayah' }],
    [[114, 1], [115, 1], { reason: 'no-such-surah' }],
    [[67, 9], [67, 8], { reason: 'range-reversed' }],
  ])('%j to %j is refused', (from, to, problem) => {
    expect(() => quranCoverage([{ from, to }])).toThrow(expect.objectContaining(problem));
  });

  test("seven of Kemenag's juz begin elsewhere", () => {
    const moved = everyJuz().filter((juz) => juzStretch(juz, 'kemenag').from !== juzStretch(juz, 'madinah').from);
    expect(moved).toEqual([4, 7, 11, 14, 20, 21, 23]);
    expect(quranCoverage([{ from: [2, 253], to: [3, 91] }]).completeJuz).toEqual([]);
    expect(quranCoverage([{ from: [2, 253], to: [3, 91] }], 'kemenag').completeJuz).toEqual([3]);
  });

  test('agrees with counting ayah by ayah', () => {
    const stretch = fc
      .tuple(fc.integer({ min: 1, max: 6236 }), fc.nat(700))
      .map(([from, more]) => ({ from, to: Math.min(6236, from + more) }));
    const ayahsOf = ({ from, to }: { from: number; to: number }) =>
      Array.from({ length: to - from + 1 }, (_, index) => from + index);
    fc.assert(
      fc.property(fc.array(stretch), (stretches) => {
        const ayahs = new Set(stretches.flatMap(ayahsOf));
        const pages = [...ayahs].reduce((sum, ayah) => sum + 1 / countInStretches([pageStretch(pageOfAyah(ayah))]), 0);
        const coverage = quranCoverage(stretches.map(rangeOfStretch));
        expect(coverage.ayahs).toBe(ayahs.size);
        expect(Math.abs(coverage.pages - pages)).toBeLessThan(0.0501);
        expect(coverage.completeJuz).toEqual(
          everyJuz().filter((juz) => ayahsOf(juzStretch(juz, 'madinah')).every((ayah) => ayahs.has(ayah))),
        );
      }),
    );
  });
});

describe('choosing a range', () => {
  type End = [surah: number, number: string];
  const choose = (unit: PortionChoice['unit'], from: End, to: End) =>
    portionOfChoice(
      { unit, from: { surah: from[0], number: from[1] }, to: { surah: to[0], number: to[1] } },
      'madinah',
    );

  test.each<[PortionChoice['unit'], End, End, string]>([
    ['ayah', [67, ' 08 '], [67, '15'], 'Al-Mulk 8–15'],
    ['ayah', [114, '3'], [112, '2'], 'An-Nas 3 – Al-Ikhlas 2'],
    ['surah', [114, ''], [113, ''], 'An-Nas 1 – Al-Falaq 5'],
    ['surah', [114, ''], [78, ''], 'Juz 30'],
    ['page', [1, '562'], [1, '563'], 'Al-Mulk 1–26'],
    ['juz', [1, '30'], [1, '29'], 'Juz 29–30'],
  ])('by %s from %j to %j', (unit, from, to, title) => {
    expect(portionTitle(choose(unit, from, to), 'madinah')).toBe(title);
  });

  test.each<[PortionChoice['unit'], string, string]>([
    ['ayah', '8', 'no-such-ayah'],
    ['ayah', '', 'required'],
    ['page', '605', 'too-big'],
    ['page', '1,5', 'invalid'],
    ['juz', '0', 'too-small'],
  ])('%s "%s" is refused under its field', (unit, typed, reason) => {
    expect(() => choose(unit, [1, '1'], [1, typed])).toThrow(expect.objectContaining({ reason, field: 'to' }));
  });
});

describe('surahs', () => {
  test('have their Indonesian spellings, and each is found by its own', () => {
    expect([111, 94, 36].map(surahName)).toEqual(['Al-Lahab', 'Asy-Syarh', 'Yasin']);
    expect(surahNames().map((name) => findSurahs(name)[0])).toEqual(findSurahs(''));
    expect(findSurahs('')).toHaveLength(114);
  });

  test.each([
    ['baqoroh', 2],
    ['al insyirah', 94],
    ['67', 67],
    ['QS. 2', 2],
    ['surat yaasiin', 36],
    ['Ya Sin', 36],
    ['annas', 114],
    ['al nas', 114],
    ['alfatehah', 1],
    ['adh dhuha', 93],
    ['thoha', 20],
    ['kautsar', 108],
    ['al-kawthar', 108],
    ['waqi’ah', 56],
    ['al kahfi', 18],
    ['mujadilah', 58],
    ['adz dzariyat', 51],
    ['ghosyiyah', 88],
    ['masad', 111],
  ])('"%s" finds surah %i', (typed, surah) => {
    expect(findSurahs(typed)[0]).toBe(surah);
  });

  test.each(['115', 'xyz'])('"%s" finds none', (typed) => {
    expect(findSurahs(typed)).toEqual([]);
  });
});
