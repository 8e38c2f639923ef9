import { daysApart, plusDays, type Day } from '../core/days';
import type { Stretch } from './records';
import { mergeStretches, stretchesOutside } from './stretches';

export interface DatedStretch extends Stretch {
  /** A `daySerial`. */
  day: number;
}

const FIRST_DAY = '2000-01-01';
const RADIX = 36;

export const daySerial = (day: Day): number => daysApart(FIRST_DAY, day);
export const dayOfSerial = (serial: number): Day => plusDays(FIRST_DAY, serial);

/** Years of daily portions make hundreds of stretches. As text, each costs a phone 10 bytes instead of 130. */
export const packDated = (dated: readonly DatedStretch[]): string =>
  dated.map(({ from, to, day }) => [from, to - from, day].map((part) => part.toString(RADIX)).join('.')).join(' ');

export const unpackDated = (packed = ''): DatedStretch[] =>
  (packed ? packed.split(' ') : []).map((entry) => {
    const [from = 0, further = 0, day = 0] = entry.split('.').map((part) => parseInt(part, RADIX));
    return { from, to: from + further, day };
  });

/** Dates a portion, keeping each ayah's first or last day. Neither order nor repetition changes the result. */
export function stampDated(
  dated: readonly DatedStretch[],
  portion: readonly Stretch[],
  day: number,
  keep: 'first' | 'last',
): DatedStretch[] {
  const standing = dated.filter((each) => (keep === 'first' ? each.day <= day : each.day >= day));
  const stamped = stretchesOutside(mergeStretches(portion), standing).map((stretch) => ({ ...stretch, day }));
  const joined: DatedStretch[] = [];
  for (const stretch of [...stretchesOutside(dated, stamped), ...stamped].sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last?.day === stretch.day && last.to + 1 === stretch.from) last.to = stretch.to;
    else joined.push({ ...stretch });
  }
  return joined;
}
