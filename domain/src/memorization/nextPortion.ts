import { juzReadyForTasmi, revisedLongestAgo, type Holdings } from './holdings';
import { exactPagesIn, juzStretch, MAX_AYAHS_PER_PAGE } from './mushaf';
import { endsAlong, inLearningOrder, pathAfter, splitPath, startOfPath } from './portions';
import type { JuzDivision, RecitalKind, Stretch } from './records';
import { countInStretches, stretchesCover, stretchesOutside } from './stretches';

/** A portion is as long as the student's last of its kind, within limits: that one may have been a short remainder. */
const PORTION_PAGES: Record<RecitalKind, { first: number; least: number; most: number }> = {
  ziyadah: { first: 0.5, least: 0.15, most: 2 },
  murojaah: { first: 5, least: 2.5, most: 23 },
  tasmi: { first: 5, least: 1, most: 10 },
};
/** How much longer or shorter a portion may be, to stop at the end of a surah or page. */
const LEEWAY = 0.35;

function ayahsFilling(path: readonly Stretch[], pages: number): number {
  let [count, left] = [0, pages];
  for (const piece of splitPath(path, 'page')) {
    const [ayahs, share] = [countInStretches([piece]), exactPagesIn([piece])];
    if (share >= left) return Math.max(1, count + Math.round((ayahs * left) / share));
    count += ayahs;
    left -= share;
  }
  return count;
}

function usualStartOf(path: readonly Stretch[], holdings: Holdings, kind: RecitalKind): Stretch[] {
  const last = holdings.latest(kind)?.portion;
  if (!holdings.isQuran) return startOfPath(path, last ? countInStretches(last) : kind === 'ziyadah' ? 1 : 5);

  const { first, least, most } = PORTION_PAGES[kind];
  const pages = last ? Math.max(least, Math.min(most, exactPagesIn(last))) : first;
  const count = ayahsFilling(startOfPath(path, Math.ceil(pages * MAX_AYAHS_PER_PAGE)), pages);
  const closestEnd = (unit: 'surah' | 'page') =>
    endsAlong(startOfPath(path, 2 * count), unit)
      .filter((end) => Math.abs(end - count) <= count * LEEWAY)
      .sort((a, b) => Math.abs(a - count) - Math.abs(b - count))[0];
  return startOfPath(path, closestEnd('surah') ?? closestEnd('page') ?? count);
}

/** The suggested murojaah: a usual portion that begins with what was revised longest ago. */
export function portionToRevise(holdings: Holdings): Stretch[] {
  const { known, order } = holdings;
  const start = inLearningOrder(revisedLongestAgo(holdings)?.stretches ?? [], order)[0]?.from;
  if (!start) return [];
  return usualStartOf([{ from: start, to: start }, ...pathAfter(known, start, order)], holdings, 'murojaah');
}

function portionToLearn(holdings: Holdings): Stretch[] {
  const { whole, known, order } = holdings;
  const unknown = stretchesOutside([whole], known);
  const stopped = holdings.latest('ziyadah')?.portion.at(-1)?.to;
  const onward = stopped ? pathAfter(unknown, stopped, order) : [];
  return usualStartOf(onward.length > 0 ? onward : inLearningOrder(unknown, order), holdings, 'ziyadah');
}

function portionToTest(holdings: Holdings, division: JuzDivision): Stretch[] {
  const { isQuran, known, tested, order } = holdings;
  const untested = inLearningOrder(stretchesOutside(known, tested), order);
  if (!isQuran) return untested;
  const juz = juzReadyForTasmi(holdings, division).at(order === 'forward' ? 0 : -1);
  return juz ? [juzStretch(juz, division)] : usualStartOf(untested, holdings, 'tasmi');
}

/** Ziyadah, until there is nothing left to learn. */
export const usualRecitalKind = ({ known, whole }: Holdings): RecitalKind =>
  stretchesCover(known, [whole]) ? 'murojaah' : 'ziyadah';

/** Empty when there is nothing to suggest, such as murojaah before anything is known. */
export function nextPortion(holdings: Holdings, kind: RecitalKind, division: JuzDivision): Stretch[] {
  const last = holdings.latest(kind);
  if (last?.grade === 'repeat') return last.portion;
  if (kind === 'ziyadah') return portionToLearn(holdings);
  return kind === 'murojaah' ? portionToRevise(holdings) : portionToTest(holdings, division);
}

/** A portion and what would follow it, so that its end can be moved either way. Ziyadah skips what is known. */
export function pathThrough(portion: readonly Stretch[], holdings: Holdings, kind: RecitalKind): Stretch[] {
  const [first, last] = [portion[0], portion.at(-1)];
  if (!first || !last) return [];
  const { isQuran, whole, known } = holdings;
  // A portion that crosses surahs shows its own direction.
  const crossesForward = isQuran && splitPath([last], 'surah').length > 1;
  const order = last.from < first.from && isQuran ? 'backward' : crossesForward ? 'forward' : holdings.order;
  const skipsKnown = kind === 'ziyadah' && !stretchesCover(known, portion);
  const open = stretchesOutside([whole], skipsKnown ? [...known, ...portion] : portion);
  return [...portion, ...pathAfter(open, last.to, order)];
}
