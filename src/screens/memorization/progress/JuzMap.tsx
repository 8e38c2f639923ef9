import { everyJuz, exactPagesIn, juzStretch, percentOfPages, type HifzMapPart, type Stretch } from '@rehal/domain';
import Svg, { Circle, Path } from 'react-native-svg';
import { Card, dotted, Line, Text, Touch } from '../../../components';
import { CORNER, SPACE, themed } from '../../../theme';
import { useHifzWords } from '../useHifzWords';
import { ClockShape, ShadeLegend, STAR, useMarksOf, useShadeColors } from './shades';

const SIDE = 48;
const RING = 4;
/** How far the clock extends past the ring's top and right. */
const OVERHANG = 3;
const SVG_SIDE = SIDE + 2 * OVERHANG;
const CENTRE = { cx: SIDE / 2, cy: SIDE / 2, r: (SIDE - RING) / 2 };
const AROUND = 2 * Math.PI * CENTRE.r;

/** Fills clockwise from the top, one arc per shade. */
function Ring({ part }: { part: HifzMapPart }) {
  const colors = useShadeColors();
  const lengthOf = (...shades: string[]) =>
    (AROUND * exactPagesIn(part.shaded.filter(({ shade }) => shades.includes(shade)))) / exactPagesIn([part.bounds]);
  // Each arc is drawn over the start of the one before.
  const arcs = [
    [colors.unrevised, part.needsRevision ? lengthOf('tested', 'memorized', 'unrevised') : 0],
    [colors.memorized, lengthOf('memorized') && lengthOf('tested', 'memorized')],
    [colors.tested, lengthOf('tested')],
  ] as const;
  return (
    <Svg
      width={SVG_SIDE}
      height={SVG_SIDE}
      viewBox={`${-OVERHANG} ${-OVERHANG} ${SVG_SIDE} ${SVG_SIDE}`}
      aria-hidden
      style={useStyles().overlay}
    >
      {arcs.map(
        ([color, length]) =>
          length > 0 && (
            <Circle
              key={color}
              {...CENTRE}
              fill="none"
              stroke={color}
              strokeWidth={RING}
              strokeDasharray={`${length} ${Math.max(0, AROUND - length)}`}
              strokeDashoffset={AROUND / 4}
            />
          ),
      )}
      {part.isTested && <Path d={STAR} fill={colors.tested} />}
      {part.needsRevision && <ClockShape cx={SIDE - 5.5} cy={5.5} />}
    </Svg>
  );
}

export function JuzMap({
  partOf,
  onOpen,
}: {
  partOf: (bounds: Stretch) => HifzMapPart;
  onOpen: (juz: number) => void;
}) {
  const { t, division } = useHifzWords();
  const styles = useStyles();
  const marksOf = useMarksOf();
  return (
    <Card style={styles.card}>
      <Line wrap gap="none" style={styles.grid}>
        {everyJuz().map((juz) => {
          const part = partOf(juzStretch(juz, division));
          const percent = percentOfPages(part.shaded, part.bounds);
          return (
            <Touch
              key={juz}
              aria-label={dotted(t('map.cell', { juz, percent }), ...marksOf(part))}
              onPress={() => onOpen(juz)}
              style={[styles.cell, part.isKnown && styles.known]}
            >
              {percent > 0 && <Ring part={part} />}
              <Text
                kind="label"
                ink={percent > 0 ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.2}
                style={[percent > 0 && styles.begun, part.isTested && styles.onStar]}
              >
                {juz}
              </Text>
            </Touch>
          );
        })}
      </Line>
      <ShadeLegend />
    </Card>
  );
}

const useStyles = themed((palette) => ({
  card: { paddingHorizontal: SPACE.sm },
  // `maxWidth` fits six across, and the narrowest phones fit five. Both divide thirty.
  grid: {
    width: '100%',
    maxWidth: 336,
    alignSelf: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
    rowGap: SPACE.sm,
  },
  cell: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    borderWidth: RING,
    borderColor: palette.tones.plain.ground,
  },
  known: { backgroundColor: palette.tones.good.ground },
  overlay: { position: 'absolute', top: -RING - OVERHANG, left: -RING - OVERHANG },
  begun: { fontWeight: '800' },
  onStar: { color: palette.card },
}));
