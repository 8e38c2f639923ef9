// SVG path data for the map's marks. Paths concatenate, so one element draws every mark of a colour.

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top, over `fraction` of a turn. */
export function createArcPath({ x, y }: Point, radius: number, fraction = 1): string {
  const arcTo = (angle: number) =>
    `A${radius} ${radius} 0 0 1 ${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
  // Two halves, because one SVG arc cannot draw a full circle.
  return `M${x} ${y - radius}${arcTo(Math.PI * fraction)}${arcTo(2 * Math.PI * fraction)}`;
}

/** The eight-pointed star that marks a mushaf's divisions, 36 units across. */
export const createStarPath = ({ x, y }: Point): string =>
  `M${x} ${y - 18}l5.3 5.3h7.4v7.4l5.3 5.3l-5.3 5.3v7.4h-7.4l-5.3 5.3l-5.3-5.3h-7.4v-7.4l-5.3-5.3l5.3-5.3v-7.4h7.4z`;

export const createClockHandsPath = ({ x, y }: Point): string => `M${x} ${y - 4.5}v4.5l3.2 2`;
