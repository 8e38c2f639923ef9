import type { Day } from '../core/days';
import { unrevisedOn, type Holdings } from './holdings';
import type { Stretch } from './records';
import { stretchesCover, stretchesInside, stretchesOutside } from './stretches';

export const HIFZ_SHADES = ['memorized', 'tested', 'unrevised'] as const;
export type HifzShade = (typeof HIFZ_SHADES)[number];

/** A juz or a surah on the map. */
export interface HifzMapPart {
  bounds: Stretch;
  /** What is known of it. Each ayah has one shade, and a need for revision outranks a passed test. */
  shaded: (Stretch & { shade: HifzShade })[];
  isKnown: boolean;
  isTested: boolean;
  needsRevision: boolean;
}

/** Gives a function that describes any part of the mushaf. */
export function hifzMapOf(holdings: Holdings, today: Day): (bounds: Stretch) => HifzMapPart {
  const { known, tested } = holdings;
  const unrevised = unrevisedOn(holdings, today);
  const byShade = {
    memorized: stretchesOutside(known, [...tested, ...unrevised]),
    tested: stretchesOutside(tested, unrevised),
    unrevised,
  };
  const all = HIFZ_SHADES.flatMap((shade) => byShade[shade].map((stretch) => ({ ...stretch, shade })));
  return (bounds) => {
    const shaded = stretchesInside(all, [bounds]);
    return {
      bounds,
      shaded,
      isKnown: stretchesCover(known, [bounds]),
      isTested: stretchesCover(tested, [bounds]),
      needsRevision: shaded.some(({ shade }) => shade === 'unrevised'),
    };
  };
}
