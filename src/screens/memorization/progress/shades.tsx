import { HIFZ_SHADES, type HifzMapPart, type HifzShade } from '@rehal/domain';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Line, Text } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { NIGHT, SPACE, usePalette } from '../../../theme';
import { createArcPath, createClockHandsPath, createStarPath, type Point } from './shapePaths';

const CLOCK_RADIUS = 8.5;
const ORIGIN = { x: 0, y: 0 };

export const useShadeColors = (): Record<HifzShade, string> => ({
  memorized: NIGHT.glows[0],
  tested: usePalette().tones.good.ink,
  unrevised: NIGHT.gold,
});

/** The words for what a part's marks show, beyond how much of it is known. */
export function useMarksOf() {
  const { t } = useWords('memorization');
  return ({ isTested, needsRevision }: HifzMapPart) => [
    isTested && t('map.shades.tested'),
    needsRevision && t('map.needsRevision'),
  ];
}

/** Marks what needs revision, inside an existing `Svg`. */
export const ClockShapes = ({ centers }: { centers: Point[] }) => (
  <>
    <Path d={centers.map((center) => createArcPath(center, CLOCK_RADIUS)).join('')} fill={NIGHT.gold} />
    <Path
      d={centers.map(createClockHandsPath).join('')}
      fill="none"
      stroke={NIGHT.black}
      strokeWidth={1.8}
      strokeLinecap="round"
    />
  </>
);

/** Each shade has a shape as well as a colour. */
export function ShadeLegend() {
  const { t } = useWords('memorization');
  const colors = useShadeColors();
  return (
    <Line wrap style={styles.legend}>
      {HIFZ_SHADES.map((shade) => (
        <Line key={shade} gap="xs">
          <Svg width={18} height={18} viewBox={shade === 'unrevised' ? '-9 -9 18 18' : '-18 -18 36 36'} aria-hidden>
            {shade === 'memorized' && <Circle r={13} fill="none" stroke={colors.memorized} strokeWidth={7} />}
            {shade === 'tested' && <Path d={createStarPath(ORIGIN)} fill={colors.tested} />}
            {shade === 'unrevised' && <ClockShapes centers={[ORIGIN]} />}
          </Svg>
          <Text kind="small" ink="muted">
            {t(`map.shades.${shade}`)}
          </Text>
        </Line>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.md, justifyContent: 'center' },
});
