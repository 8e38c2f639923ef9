import type { Stretch } from './records';

/** The union, in order, with neighbours joined. */
export function mergeStretches(stretches: readonly Stretch[]): Stretch[] {
  const merged: Stretch[] = [];
  for (const { from, to } of [...stretches].sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && from <= last.to + 1) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

/** What is left of each stretch keeps its place in the list and its other fields. */
export function stretchesOutside<T extends Stretch>(stretches: readonly T[], cuts: readonly Stretch[]): T[] {
  const holes = mergeStretches(cuts);
  return stretches.flatMap((stretch) => {
    const left: T[] = [];
    let { from } = stretch;
    for (const hole of holes) {
      if (hole.to < from || hole.from > stretch.to) continue;
      if (hole.from > from) left.push({ ...stretch, from, to: hole.from - 1 });
      from = hole.to + 1;
    }
    if (from <= stretch.to) left.push(from === stretch.from ? stretch : { ...stretch, from });
    return left;
  });
}

export function stretchesInside<T extends Stretch>(stretches: readonly T[], bounds: readonly Stretch[]): T[] {
  // The juz map calls this for each juz with hundreds of stretches, of which few overlap it.
  const overlapping = stretches.filter(({ from, to }) => bounds.some((bound) => bound.from <= to && from <= bound.to));
  return stretchesOutside(overlapping, stretchesOutside([{ from: 0, to: Number.MAX_SAFE_INTEGER }], bounds));
}

export const stretchesCover = (stretches: readonly Stretch[], wanted: readonly Stretch[]): boolean =>
  stretchesOutside(wanted, stretches).length === 0;

/** Ayahs or items, in stretches that do not overlap. */
export const countInStretches = (stretches: readonly Stretch[]): number =>
  stretches.reduce((sum, { from, to }) => sum + to - from + 1, 0);
