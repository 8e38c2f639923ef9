// A portion, or a path that portions are cut from, is a list of stretches in the order recited.
import {
  ayahPlace,
  juzStretch,
  MUSHAF,
  pageOfAyah,
  pageStretch,
  stretchOfRange,
  surahAround,
  surahStretch,
  wholeJuzIn,
} from './mushaf';
import type { AyahPlace, JuzDivision, LearningOrder, Stretch } from './records';
import { mergeStretches, stretchesCover, stretchesInside } from './stretches';
import { surahName } from './surahNames';

const UNIT_AROUND = { surah: surahAround, page: (serial: number) => pageStretch(pageOfAyah(serial)) };

/** Cuts a path wherever a surah or a page ends. */
export const splitPath = (path: readonly Stretch[], unit: keyof typeof UNIT_AROUND): Stretch[] =>
  path.flatMap((stretch) => {
    const pieces: Stretch[] = [];
    for (let { from } = stretch; from <= stretch.to;) {
      const to = Math.min(stretch.to, UNIT_AROUND[unit](from).to);
      pieces.push({ from, to });
      from = to + 1;
    }
    return pieces;
  });

/** How many ayahs into the path each of its surahs or pages ends. */
export function endsAlong(path: readonly Stretch[], unit: keyof typeof UNIT_AROUND): number[] {
  let count = 0;
  return splitPath(path, unit).flatMap(({ from, to }) => {
    count += to - from + 1;
    return to === UNIT_AROUND[unit](to).to ? [count] : [];
  });
}

export function inLearningOrder(stretches: readonly Stretch[], order: LearningOrder): Stretch[] {
  const merged = mergeStretches(stretches);
  if (order === 'forward') return merged;
  const piecesBySurah: Stretch[][] = [];
  for (const { from, to } of merged) {
    const [[firstSurah], [lastSurah]] = [ayahPlace(from), ayahPlace(to)];
    for (let surah = firstSurah; surah <= lastSurah; surah++) {
      const bounds = surahStretch(surah);
      (piecesBySurah[surah] ??= []).push({ from: Math.max(from, bounds.from), to: Math.min(to, bounds.to) });
    }
  }
  return piecesBySurah.reverse().flat();
}

/** The part of `stretches` that comes after an ayah, in that order. */
export function pathAfter(stretches: readonly Stretch[], serial: number, order: LearningOrder): Stretch[] {
  const surah = surahAround(serial);
  const ahead =
    order === 'forward'
      ? [{ from: serial + 1, to: MUSHAF.ayahs }]
      : [
          { from: serial + 1, to: surah.to },
          { from: 1, to: surah.from - 1 },
        ];
  const bounds = ahead.filter(({ from, to }) => from <= to);
  return inLearningOrder(stretchesInside(stretches, bounds), order);
}

/** The path's first `count` ayahs or items. */
export function startOfPath(path: readonly Stretch[], count: number): Stretch[] {
  const portion: Stretch[] = [];
  let left = count;
  for (const { from, to: end } of path) {
    if (left <= 0) break;
    const to = Math.min(end, from + left - 1);
    const last = portion.at(-1);
    if (last?.to === from - 1) last.to = to;
    else portion.push({ from, to });
    left -= to - from + 1;
  }
  return portion;
}

/** An end in an earlier surah means surah by surah backward, each surah read from its start. */
export function portionBetween(from: AyahPlace, to: AyahPlace): Stretch[] {
  if (to[0] >= from[0]) return [stretchOfRange({ from, to })];
  const { from: end, to: start } = stretchOfRange({ from: to, to: from });
  const [first, last] = [surahAround(start), surahAround(end)];
  const between = splitPath([{ from: last.to + 1, to: first.from - 1 }], 'surah').reverse();
  return [{ from: start, to: first.to }, ...between, { from: last.from, to: end }];
}

const numbersText = (from: number, to: number) => (from === to ? String(from) : `${from}–${to}`);

/** `3–5, 8` */
export const itemsText = (items: readonly Stretch[]): string =>
  items.map(({ from, to }) => numbersText(from, to)).join(', ');

/** `Al-Mulk 12` */
export function ayahText(serial: number): string {
  const [surah, ayah] = ayahPlace(serial);
  return `${surahName(surah)} ${ayah}`;
}

/** `Al-Mulk 1–12` or `An-Nas 1 – Al-Ikhlas 2`, with a comma wherever something is skipped. */
export function portionText(portion: readonly Stretch[]): string {
  const legs: Stretch[] = [];
  for (const { from, to } of portion) {
    const last = legs.at(-1);
    const surah = surahAround(from);
    const isFromSurahStart = from === surah.from && to <= surah.to && surah.to < MUSHAF.ayahs;
    const stepsBack = last && isFromSurahStart && last.from > surah.to && last.to === surahAround(surah.to + 1).to;
    if (stepsBack) last.to = to;
    else legs.push({ from, to });
  }
  return legs
    .map(({ from, to }) => {
      const [[surah, first], [lastSurah, last]] = [ayahPlace(from), ayahPlace(to)];
      if (surah === lastSurah) return `${surahName(surah)} ${numbersText(first, last)}`;
      return `${ayahText(from)} – ${ayahText(to)}`;
    })
    .join(', ');
}

const runsText = (numbers: number[]) =>
  itemsText(mergeStretches(numbers.map((number) => ({ from: number, to: number }))));

/** `Juz 29–30` for a portion of whole juz, and otherwise its ayahs. */
export function portionTitle(portion: readonly Stretch[], division: JuzDivision): string {
  const whole = wholeJuzIn(portion, division);
  const isJustThose =
    whole.length > 0 &&
    stretchesCover(
      whole.map((juz) => juzStretch(juz, division)),
      portion,
    );
  return isJustThose ? `Juz ${runsText(whole)}` : portionText(portion);
}

export const pagesTouchedBy = (portion: readonly Stretch[]): number[] => [
  ...new Set(splitPath(portion, 'page').map(({ from }) => pageOfAyah(from))),
];

/** Where to open the mushaf: `582–583`. */
export const pageNumbersText = (portion: readonly Stretch[]): string => runsText(pagesTouchedBy(portion));
