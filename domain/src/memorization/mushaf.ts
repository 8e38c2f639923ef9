// The library is used only inside functions, so that the app starts without loading it.
import { findPagebyAyahId, findSurahAyahByAyahId, JuzList, PageList, SurahList } from 'quran-meta/hafs';
import { Problem } from '../core/problem';
import type { AyahPlace, AyahRange, JuzDivision, Stretch } from './records';
import { countInStretches, mergeStretches, stretchesCover, stretchesInside } from './stretches';
import { surahName } from './surahNames';

export const MUSHAF = { surahs: 114, ayahs: 6236, pages: 604, juz: 30 } as const;
export const MAX_AYAHS_PER_PAGE = 42;

/** The seven juz that begin elsewhere in Kemenag's mushaf than in the Madinah one. */
const KEMENAG_STARTS: Record<number, AyahPlace> = {
  4: [3, 92],
  7: [5, 83],
  11: [9, 94],
  14: [15, 2],
  20: [27, 60],
  21: [29, 45],
  23: [36, 22],
};

const nth = (number: number, startOf: (number: number) => number | undefined): Stretch => ({
  from: startOf(number) ?? 0,
  to: (startOf(number + 1) ?? 0) - 1,
});

export const surahStretch = (surah: number): Stretch => nth(surah, (number) => SurahList[number]?.[0]);
export const pageStretch = (page: number): Stretch => nth(page, (number) => PageList[number]);

export const ayahSerial = ([surah, ayah]: AyahPlace): number => surahStretch(surah).from + ayah - 1;
export const ayahPlace = (serial: number): AyahPlace => findSurahAyahByAyahId(serial);
export const pageOfAyah = (serial: number): number => findPagebyAyahId(serial);
export const surahAround = (serial: number): Stretch => surahStretch(ayahPlace(serial)[0]);
export const ayahsInSurah = (surah: number): number => countInStretches([surahStretch(surah)]);

export const juzStretch = (juz: number, division: JuzDivision): Stretch =>
  nth(juz, (number) => {
    const moved = division === 'kemenag' && KEMENAG_STARTS[number];
    return moved ? ayahSerial(moved) : JuzList[number];
  });

export const everyJuz = (): number[] => Array.from({ length: MUSHAF.juz }, (_, index) => index + 1);

export function wholeJuzIn(stretches: readonly Stretch[], division: JuzDivision): number[] {
  const merged = mergeStretches(stretches);
  return everyJuz().filter((juz) => {
    const { from, to } = juzStretch(juz, division);
    return merged.some((stretch) => stretch.from <= from && to <= stretch.to);
  });
}

export function ayahProblem([surah, ayah]: AyahPlace): Problem | null {
  if (!surahName(surah)) return new Problem('no-such-surah');
  const ayahs = ayahsInSurah(surah);
  const exists = Number.isInteger(ayah) && ayah >= 1 && ayah <= ayahs;
  return exists ? null : new Problem('no-such-ayah', { surah: surahName(surah), ayahs });
}

export const ayahRangeProblem = ({ from, to }: AyahRange): Problem | null =>
  ayahProblem(from) ?? ayahProblem(to) ?? (ayahSerial(from) > ayahSerial(to) ? new Problem('range-reversed') : null);

export function stretchOfRange(range: AyahRange): Stretch {
  const problem = ayahRangeProblem(range);
  if (problem) throw problem;
  return { from: ayahSerial(range.from), to: ayahSerial(range.to) };
}

export const rangeOfStretch = ({ from, to }: Stretch): AyahRange => ({ from: ayahPlace(from), to: ayahPlace(to) });

function pagesThrough(serial: number): number {
  if (serial === 0) return 0;
  const page = pageOfAyah(serial);
  const { from, to } = pageStretch(page);
  return page - (to - serial) / (to - from + 1);
}

/** Of stretches that do not overlap. A part page counts by its share of that page's ayahs. */
export const exactPagesIn = (stretches: readonly Stretch[]): number =>
  stretches.reduce((sum, { from, to }) => sum + pagesThrough(to) - pagesThrough(from - 1), 0);

// Sums of fractions can fall a hair short of an exact half, which must still round up.
const FLOAT_SLACK = 1e-9;

/** To one decimal. */
export const mushafPagesIn = (stretches: readonly Stretch[]): number =>
  Math.round(exactPagesIn(mergeStretches(stretches)) * 10 + FLOAT_SLACK) / 10;

/** How much of a juz or surah the stretches cover, by pages. Only all of it is 100, and only none of it is 0. */
export function percentOfPages(stretches: readonly Stretch[], whole: Stretch): number {
  const part = mergeStretches(stretchesInside(stretches, [whole]));
  if (part.length === 0) return 0;
  if (stretchesCover(part, [whole])) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * exactPagesIn(part)) / exactPagesIn([whole]))));
}

/** What the ranges cover together. A range that is not in the mushaf is refused. */
export function quranCoverage(ranges: readonly AyahRange[], division: JuzDivision = 'madinah') {
  const covered = mergeStretches(ranges.map(stretchOfRange));
  return {
    ayahs: countInStretches(covered),
    pages: mushafPagesIn(covered),
    completeJuz: wholeJuzIn(covered, division),
  };
}
