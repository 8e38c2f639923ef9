import { daysApart, type Day } from '../core/days';
import { dayOfSerial, daySerial, unpackDated, type DatedStretch } from './datedStretches';
import { latestOnTrack, unpackLatest, type LatestLog } from './latestLog';
import { recitalBook, recitalTrack, UNHEARD_TRACK } from './logs';
import { MUSHAF, wholeJuzIn } from './mushaf';
import type { HifzProgress, JuzDivision, LearningOrder, OtherMaterial, RecitalKind, Stretch } from './records';
import { mergeStretches, stretchesInside, stretchesOutside } from './stretches';

const UNREVISED_AFTER_DAYS = 30;
const SILENT_AFTER_DAYS = 7;

/** What a student holds of the Quran, or of another material. */
export interface Holdings {
  isQuran: boolean;
  whole: Stretch;
  order: LearningOrder;
  /** The opening balance, passed ziyadah and passed tasmi'. */
  known: Stretch[];
  tested: Stretch[];
  /** What was learned at this school, and when. */
  gained: DatedStretch[];
  /** All that is known, with the day it last passed. An opening balance comes first, with the day it was entered. */
  lastPassed: DatedStretch[];
  latest: (kind: RecitalKind) => LatestLog | undefined;
}

const getLastPassed = (opening: DatedStretch[], revised: DatedStretch[], known: Stretch[]) => [
  ...stretchesOutside(opening, revised),
  ...stretchesInside(revised, known),
];

export function holdingsOf({ summary, ...plan }: HifzProgress, material: OtherMaterial | null = null): Holdings {
  const materialId = material?.id ?? null;
  const layers = summary.books[recitalBook(materialId)];
  const whole = { from: 1, to: material?.item_count ?? MUSHAF.ayahs };
  const opening = material ? [] : unpackDated(plan.opening);
  const learned = unpackDated(layers?.learned);
  const known = stretchesInside(mergeStretches([...opening, ...learned]), [whole]);
  let lastPassed: DatedStretch[] | undefined;
  return {
    isQuran: !material,
    whole,
    order: material ? 'forward' : plan.order,
    known,
    tested: mergeStretches(unpackDated(layers?.tested)),
    // These two are computed on use, since a circle's rows need neither.
    get gained() {
      return stretchesOutside(learned, opening);
    },
    get lastPassed() {
      return (lastPassed ??= getLastPassed(opening, unpackDated(layers?.revised), known));
    },
    latest: (kind) => latestOnTrack(summary, recitalTrack(materialId, kind)),
  };
}

export function unrevisedOn({ lastPassed }: Holdings, today: Day): Stretch[] {
  const cutoff = daySerial(today) - UNREVISED_AFTER_DAYS;
  return mergeStretches(lastPassed.filter(({ day }) => day <= cutoff));
}

export function revisedLongestAgo({ lastPassed, latest }: Holdings): { day: Day; stretches: Stretch[] } | null {
  if (lastPassed.length === 0) return null;
  const day = Math.min(...lastPassed.map((stretch) => stretch.day));
  const ofThatDay = lastPassed.filter((stretch) => stretch.day === day);
  // Within one day, the latest murojaah is the freshest part.
  const earlier = stretchesOutside(ofThatDay, latest('murojaah')?.portion ?? []);
  const wasRevised = latest('murojaah')?.grade !== 'repeat' && earlier.length > 0;
  return { day: dayOfSerial(day), stretches: wasRevised ? earlier : ofThatDay };
}

/** Known whole, and not yet passed whole in a tasmi'. */
export function juzReadyForTasmi({ known, tested }: Holdings, division: JuzDivision): number[] {
  const passed = wholeJuzIn(tested, division);
  return wholeJuzIn(known, division).filter((juz) => !passed.includes(juz));
}

/** Of any kind and material, passed or not. */
export const lastRecitalOf = ({ summary }: HifzProgress): LatestLog | undefined =>
  Object.values(summary.latest)
    .sort()
    .reverse()
    .map(unpackLatest)
    .find((log) => log.grade !== null);

/** Today's latest recital, of any kind unless one is named, or else today's mark of not being heard. */
export function hearingToday(progress: HifzProgress, today: Day, only?: RecitalKind): LatestLog | undefined {
  const { summary } = progress;
  const recital = only ? latestOnTrack(summary, recitalTrack(null, only)) : lastRecitalOf(progress);
  return [recital, latestOnTrack(summary, UNHEARD_TRACK)].find((log) => log?.date === today);
}

export function isSilentForAWeek(progress: HifzProgress, today: Day): boolean {
  const last = lastRecitalOf(progress);
  return !last || daysApart(last.date, today) >= SILENT_AFTER_DAYS;
}
