import {
  ayahPlace,
  ayahText,
  countInStretches,
  endsAlong,
  pageOfAyah,
  startOfPath,
  surahName,
  type Stretch,
} from '@rehal/domain';
import { useState } from 'react';
import { Button, Line, Stack, Text, Touch } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { CORNER, themed } from '../../../theme';

const CELLS_ACROSS = 5;
const CELLS = 15;
/** No surah is longer, so the next end of a page or surah lies within it. */
const LOOKAHEAD = 286;

interface Props {
  path: readonly Stretch[];
  /** How much of the path was recited. */
  count: number;
  onChange: (count: number) => void;
  isQuran: boolean;
}

/** Where the student stopped, in one tap: the ayahs around the suggested end, and the nearest ends of page and surah. */
export function EndNudge({ path, count, onChange, isQuran }: Props) {
  const { t } = useWords('memorization');
  const styles = useStyles();
  const [heldCentre, holdCentre] = useState<number | null>(null);
  const total = countInStretches(path);
  const centre = heldCentre ?? count;
  const first = Math.max(1, Math.min(centre - Math.floor(CELLS / 2), total - CELLS + 1));
  const cells = Array.from({ length: Math.min(CELLS, total) }, (_, index) => first + index);
  const serialAt = (length: number) => startOfPath(path, length).at(-1)?.to ?? 1;
  const surahAt = (length: number) => surahName(ayahPlace(serialAt(length))[0]);

  function endAt(length: number) {
    // The cells stay under the thumb until one at an edge is chosen.
    holdCentre(length > first && length < first + CELLS - 1 ? centre : length);
    onChange(length);
  }

  const near = isQuran ? startOfPath(path, count + LOOKAHEAD) : [];
  const pageEnds = endsAlong(near, 'page');
  const toPage = (length?: number) => ({
    length,
    label: t('entry.toPage', { page: pageOfAyah(serialAt(length ?? 1)) }),
  });
  const toSurah = (length?: number) => ({ length, label: t('entry.toSurahEnd', { surah: surahAt(length ?? 1) }) });
  const leaps = [
    toPage(pageEnds.filter((end) => end < count).at(-1)),
    toPage(pageEnds.find((end) => end > count)),
    toSurah(endsAlong(near, 'surah').find((end) => end > count)),
  ];

  return (
    <Stack gap="sm">
      <Text kind="group" ink="muted">
        {t(isQuran ? 'entry.stoppedAt' : 'range.to.item')}
      </Text>
      <Line wrap gap="none" role="radiogroup" aria-label={t('entry.end')} style={styles.cells}>
        {cells.map((length) => {
          const serial = serialAt(length);
          const number = isQuran ? ayahPlace(serial)[1] : serial;
          const ink = length === count ? 'onSolid' : length < count ? 'good' : 'muted';
          return (
            <Touch
              key={length}
              role="radio"
              aria-checked={length === count}
              aria-label={isQuran ? ayahText(serial) : t('itemNumbers', { numbers: serial })}
              onPress={() => endAt(length)}
              style={[styles.cell, length < count && styles.recited, length === count && styles.end]}
            >
              <Text kind="strong" ink={ink} center maxFontSizeMultiplier={1.4}>
                {number}
              </Text>
              {isQuran && number === 1 && length > 1 && (
                <Text
                  kind="label"
                  ink={ink}
                  center
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.newSurah}
                >
                  {surahAt(length)}
                </Text>
              )}
            </Touch>
          );
        })}
      </Line>
      {isQuran && (
        <Line gap="xs">
          {leaps.map(({ length, label }, index) =>
            length ? <Button key={index} kind="soft" size="share" label={label} onPress={() => endAt(length)} /> : null,
          )}
        </Line>
      )}
    </Stack>
  );
}

const useStyles = themed(({ tones, card, solid }) => ({
  cells: { margin: -2 },
  cell: {
    width: `${100 / CELLS_ACROSS}%`,
    minHeight: 46,
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: card,
    backgroundColor: tones.plain.ground,
  },
  recited: { backgroundColor: tones.good.ground },
  end: { backgroundColor: solid },
  newSurah: { fontSize: 10 },
}));
