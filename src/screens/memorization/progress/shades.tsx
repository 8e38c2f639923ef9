import { HIFZ_SHADES, type HifzMapPart, type HifzShade } from '@rehal/domain';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Line, Text } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { NIGHT, SPACE, usePalette } from '../../../theme';

/** The eight-pointed star that marks a mushaf's divisions, in a box of 48. */
export const STAR = 'M24 6l5.3 5.3h7.4v7.4L42 24l-5.3 5.3v7.4h-7.4L24 42l-5.3-5.3h-7.4v-7.4L6 24l5.3-5.3v-7.4h7.4z';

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

/** Marks what needs revision. It is drawn inside an existing `Svg`, since the map can show 30 of them. */
export const ClockShape = ({ cx, cy }: { cx: number; cy: number }) => (
  <>
    <Circle cx={cx} cy={cy} r={8.5} fill={NIGHT.gold} />
    <Path d={`M${cx} ${cy - 4.5}v4.5l3.2 2`} fill="none" stroke={NIGHT.black} strokeWidth={1.8} strokeLinecap="round" />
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
          <Svg width={18} height={18} viewBox={shade === 'unrevised' ? '0 0 18 18' : '6 6 36 36'} aria-hidden>
            {shade === 'memorized' && (
              <Circle cx={24} cy={24} r={13} fill="none" stroke={colors.memorized} strokeWidth={7} />
            )}
            {shade === 'tested' && <Path d={STAR} fill={colors.tested} />}
            {shade === 'unrevised' && <ClockShape cx={9} cy={9} />}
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
