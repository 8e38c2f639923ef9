import { exactPagesIn, type HifzMapPart, type HifzShade } from '@rehal/domain';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../../theme';
import { ClockShapes, useShadeColors } from './shades';
import { createArcPath, createStarPath } from './shapePaths';

export const COLUMN_COUNT = 6;
export const CELL_SIZE = 56;
const RING_RADIUS = 22;
const RING_WIDTH = 4;
const CLOCK_OFFSET = 18.5;
/** Every arc starts at the top and is drawn over the previous one, so its length includes the later shades. */
const PAINT_ORDER: HifzShade[] = ['unrevised', 'memorized', 'tested'];

function getArcFraction({ shaded, bounds }: HifzMapPart, shade: HifzShade): number {
  const includedShades = PAINT_ORDER.slice(PAINT_ORDER.indexOf(shade));
  return exactPagesIn(shaded.filter((stretch) => includedShades.includes(stretch.shade))) / exactPagesIn([bounds]);
}

/** All of the map's rings in one drawing, because Android allocates a bitmap for each `Svg`. */
export function JuzRings({ parts }: { parts: HifzMapPart[] }) {
  const colors = useShadeColors();
  const { tones } = usePalette();
  const cells = parts.map((part, index) => ({
    ...part,
    x: ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE,
    y: (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE,
  }));
  const knownCells = cells.filter(({ isKnown }) => isKnown);
  const testedCells = cells.filter(({ isTested }) => isTested);
  const unrevisedCells = cells.filter(({ needsRevision }) => needsRevision);
  const createShadePath = (shade: HifzShade) =>
    cells
      .filter(({ shaded }) => shaded.some((stretch) => stretch.shade === shade))
      .map((cell) => createArcPath(cell, RING_RADIUS, getArcFraction(cell, shade)))
      .join('');

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${COLUMN_COUNT * CELL_SIZE} ${(parts.length / COLUMN_COUNT) * CELL_SIZE}`}
      fill="none"
      strokeWidth={RING_WIDTH}
      aria-hidden
      style={StyleSheet.absoluteFill}
    >
      <Path d={knownCells.map((cell) => createArcPath(cell, RING_RADIUS)).join('')} fill={tones.good.ground} />
      <Path d={cells.map((cell) => createArcPath(cell, RING_RADIUS)).join('')} stroke={tones.plain.ground} />
      {PAINT_ORDER.map((shade) => (
        <Path key={shade} d={createShadePath(shade)} stroke={colors[shade]} />
      ))}
      <Path d={testedCells.map(createStarPath).join('')} fill={colors.tested} />
      <ClockShapes centers={unrevisedCells.map(({ x, y }) => ({ x: x + CLOCK_OFFSET, y: y - CLOCK_OFFSET }))} />
    </Svg>
  );
}
