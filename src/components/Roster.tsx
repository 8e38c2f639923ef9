import { MARK_LETTERS, MARKS, type Mark, type MarkTally } from '@rehal/domain';
import { memo } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { CORNER, SPACE, themed, THUMB, useIsNarrow, type Tone } from '../theme';
import { Line } from './layout';
import { Pill } from './symbols';
import { Text } from './Text';
import { Touch } from './Touch';

export const MARK_TONES = { present: 'good', sick: 'waiting', permitted: 'neutral', absent: 'bad' } satisfies Record<
  Mark,
  Tone
>;

interface RowProps {
  id: string;
  name: string;
  /** A grey line under the name. */
  note?: string;
  mark: Mark;
  /** Keep it stable, so that a tap redraws one row. */
  onMark: (id: string, mark: Mark) => void;
  locked?: boolean;
}

/** One student and the four letters. */
export const RosterLine = memo(function RosterLine({ id, name, note, mark, onMark, locked }: RowProps) {
  const styles = useStyles();
  const { t } = useWords('common');
  return (
    <View role="radiogroup" aria-label={name} style={styles.row}>
      <View style={styles.who}>
        <Text kind="label" numberOfLines={3}>
          {name}
        </Text>
        {note ? (
          <Text kind="small" ink="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {MARKS.map((each) => (
        <Touch
          key={each}
          role="radio"
          aria-label={t(`marks.${each}`)}
          aria-checked={each === mark}
          disabled={locked}
          onPress={() => onMark(id, each)}
          style={[styles.cell, each === mark && styles[each]]}
        >
          <NativeText maxFontSizeMultiplier={1.4} style={each === mark ? styles.chosenLetter : styles.letter}>
            {MARK_LETTERS[each]}
          </NativeText>
        </Touch>
      ))}
    </View>
  );
});

/** The running tally in a roster's footer. */
export function RosterTally({ tally }: { tally: MarkTally }) {
  const { t } = useWords('common');
  const isNarrow = useIsNarrow();
  return (
    <Line wrap gap="xs" aria-live="polite" style={useStyles().tally}>
      {MARKS.map((mark) => (
        <Pill
          key={mark}
          label={`${isNarrow ? MARK_LETTERS[mark] : t(`marks.${mark}`)} ${tally[mark]}`}
          tone={tally[mark] > 0 ? MARK_TONES[mark] : 'plain'}
        />
      ))}
    </Line>
  );
}

const useStyles = themed(({ tones, hairline, muted, page }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: hairline,
  },
  who: { flex: 1, paddingRight: SPACE.xs },
  cell: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: page,
    backgroundColor: tones.plain.ground,
  },
  letter: { fontSize: 15, fontWeight: '600', color: muted },
  chosenLetter: { fontSize: 15, fontWeight: '800', color: page },
  present: { backgroundColor: tones.accent.ink },
  sick: { backgroundColor: tones.waiting.ink },
  permitted: { backgroundColor: tones.neutral.ink },
  absent: { backgroundColor: tones.bad.ink },
  tally: { justifyContent: 'center' },
}));
