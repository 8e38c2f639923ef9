import { HIFZ_SHADES, type HifzMapPart, type HifzShade } from '@rehal/domain';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Line, Text } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { CORNER, NIGHT, SPACE, usePalette } from '../../../theme';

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

export const UnrevisedMark = () => (
  <View style={styles.clock}>
    <Clock size={12} strokeWidth={2.6} color={NIGHT.black} aria-hidden />
  </View>
);

/** Each shade has a shape as well as a colour. */
export function ShadeLegend() {
  const { t } = useWords('memorization');
  const colors = useShadeColors();
  return (
    <Line wrap style={styles.legend}>
      {HIFZ_SHADES.map((shade) => (
        <Line key={shade} gap="xs">
          {shade === 'unrevised' ? (
            <UnrevisedMark />
          ) : (
            <Svg width={18} height={18} viewBox="6 6 36 36" aria-hidden>
              {shade === 'tested' ? (
                <Path d={STAR} fill={colors.tested} />
              ) : (
                <Circle cx={24} cy={24} r={13} fill="none" stroke={colors.memorized} strokeWidth={7} />
              )}
            </Svg>
          )}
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
  clock: { padding: 2.5, borderRadius: CORNER.pill, backgroundColor: NIGHT.gold },
});
