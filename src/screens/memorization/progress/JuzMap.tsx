import { everyJuz, juzStretch, percentOfPages, type HifzMapPart, type Stretch } from '@rehal/domain';
import { Text as NativeText, Pressable, View } from 'react-native';
import { Card, dotted } from '../../../components';
import { CORNER, LETTERING, SPACE, themed } from '../../../theme';
import { useHifzWords } from '../useHifzWords';
import { CELL_SIZE, COLUMN_COUNT, JuzRings } from './JuzRings';
import { ShadeLegend, useMarksOf } from './shades';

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
  const parts = everyJuz().map((juz) => partOf(juzStretch(juz, division)));
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        <JuzRings parts={parts} />
        {parts.map((part, index) => {
          const juz = index + 1;
          const percent = percentOfPages(part.shaded, part.bounds);
          return (
            <Pressable
              key={juz}
              role="button"
              aria-label={dotted(t('map.cell', { juz, percent }), ...marksOf(part))}
              onPress={() => onOpen(juz)}
              style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
            >
              <NativeText
                maxFontSizeMultiplier={1.2}
                style={[styles.number, percent > 0 && styles.begun, part.isTested && styles.onStar]}
              >
                {juz}
              </NativeText>
            </Pressable>
          );
        })}
      </View>
      <ShadeLegend />
    </Card>
  );
}

const useStyles = themed((palette) => ({
  card: { paddingHorizontal: SPACE.sm },
  grid: {
    width: '100%',
    maxWidth: COLUMN_COUNT * CELL_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  cell: {
    // Rounded down, so that a rounding error cannot wrap a row's last cell.
    width: `${Math.floor(10_000 / COLUMN_COUNT) / 100}%`,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { borderRadius: CORNER.pill, borderWidth: 2, borderColor: palette.accent },
  number: { ...LETTERING.label, color: palette.muted },
  begun: { fontWeight: '800', color: palette.text },
  onStar: { color: palette.card },
}));
