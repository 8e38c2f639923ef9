import { MUSHAF, mushafPagesIn, nextPortion, usualRecitalKind, wholeJuzIn, type Holdings } from '@rehal/domain';
import { StyleSheet } from 'react-native';
import { Line, Stack, Text } from '../../../components';
import { Fade, SoftGlow } from '../../../components/artwork';
import { CORNER, NIGHT, SPACE } from '../../../theme';
import { useHifzWords } from '../useHifzWords';

export function TotalsCard({ holdings, isInCircle }: { holdings: Holdings; isInCircle: boolean }) {
  const { t, show, division, portion } = useHifzWords();
  const kind = usualRecitalKind(holdings);
  const totals = [
    [t('totals.juz'), wholeJuzIn(holdings.known, division).length],
    [t('totals.pages', { total: MUSHAF.pages }), mushafPagesIn(holdings.known)],
  ] as const;
  return (
    <Stack style={styles.card}>
      <Fade colors={NIGHT.family} />
      <SoftGlow size={220} color={NIGHT.glows[0]} strength={0.5} place={{ top: -100, right: -70 }} />
      <Line wrap gap="none" style={styles.totals}>
        {totals.map(([label, value]) => (
          <Stack key={label} gap="none">
            <Text kind="figure" ink="onSolid">
              {show.number(value)}
            </Text>
            <Text kind="label" ink="pale">
              {label}
            </Text>
          </Stack>
        ))}
      </Line>
      {isInCircle && (
        <Text kind="label" ink="onSolid" style={styles.next}>
          {t(holdings.latest(kind)?.grade === 'repeat' ? 'repeatNext' : 'next', {
            portion: portion(nextPortion(holdings, kind, division)),
          })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 20,
    paddingVertical: SPACE.lg,
    borderRadius: CORNER.sheet,
    overflow: 'hidden',
    backgroundColor: NIGHT.family[0],
  },
  totals: { columnGap: SPACE.xxl },
  next: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: NIGHT.glassEdge },
});
