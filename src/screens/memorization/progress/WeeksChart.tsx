import { pagesPerWeek, type Day, type Holdings } from '@rehal/domain';
import { View } from 'react-native';
import { Card, Line, Text } from '../../../components';
import { NIGHT, SPACE, themed } from '../../../theme';
import { useHifzWords } from '../useHifzWords';

const WEEKS = 8;
const TALLEST_BAR = 84;
const STUB = 3;

export function WeeksChart({ holdings, today }: { holdings: Holdings; today: Day }) {
  const words = useHifzWords();
  const { t, show } = words;
  const styles = useStyles();
  const weeks = pagesPerWeek(holdings, today, WEEKS);
  const most = Math.max(1, ...weeks.map(({ pages }) => pages));
  return (
    <Card>
      <Line gap="xs" style={styles.chart}>
        {weeks.map(({ from, pages }, index) => (
          <View
            key={from}
            accessible
            role="img"
            aria-label={t('weeks.one', { day: show.day(from), pages: words.pages(pages) })}
            style={styles.week}
          >
            <Text kind="small" ink={pages > 0 ? 'text' : 'muted'} center maxFontSizeMultiplier={1.1}>
              {show.number(pages)}
            </Text>
            <View
              style={[
                styles.bar,
                index === WEEKS - 1 && styles.thisWeek,
                pages === 0 && styles.nothing,
                { height: STUB + (TALLEST_BAR * pages) / most },
              ]}
            />
            <Text kind="small" ink="muted" center maxFontSizeMultiplier={1.1}>
              {show.shortDay(from).replace(' ', '\n')}
            </Text>
          </View>
        ))}
      </Line>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  chart: { alignItems: 'flex-end' },
  week: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  bar: { width: '80%', maxWidth: 36, borderRadius: 6, backgroundColor: NIGHT.glows[0] },
  thisWeek: { backgroundColor: palette.accent },
  nothing: { backgroundColor: palette.hairline },
}));
