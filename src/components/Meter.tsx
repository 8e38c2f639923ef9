import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { CORNER, usePalette, type Tone } from '../theme';
import { Line, Stack } from './layout';
import { Text } from './Text';

interface MeterProps {
  label: string;
  done: number;
  total: number;
  /** "3 of 10" unless given. */
  amount?: string;
  tone?: Tone;
}

/** A labelled progress bar. */
export function Meter({ label, done, total, amount, tone = 'accent' }: MeterProps) {
  const { tones, hairline } = usePalette();
  const { t } = useWords('common');
  const percent = total > 0 ? Math.round(Math.min(1, done / total) * 100) : 0;
  return (
    <Stack gap="xs">
      <Line>
        <Text kind="label" grow>
          {label}
        </Text>
        <Text kind="small" ink="muted">
          {amount ?? t('progress', { done, total })}
        </Text>
      </Line>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: hairline }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
      </View>
    </Stack>
  );
}

/** Tinted counts side by side. */
export function Figures({ items }: { items: { label: string; value: string | number; tone: Tone }[] }) {
  const { tones } = usePalette();
  return (
    <Line gap="xs">
      {items.map(({ label, value, tone }) => (
        <View key={label} style={[styles.figure, { backgroundColor: tones[tone].ground }]}>
          <Text kind="title" ink={tone} center>
            {value}
          </Text>
          <Text kind="small" ink={tone} center>
            {label}
          </Text>
        </View>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: CORNER.pill },
  figure: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: 10,
    borderRadius: CORNER.control,
  },
});
