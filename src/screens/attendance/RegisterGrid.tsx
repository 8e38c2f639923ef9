import { MARK_LETTERS, MARKS, type RegisterLine } from '@rehal/domain';
import { useRef, type ReactNode } from 'react';
import { Text as NativeText, Platform, ScrollView, View } from 'react-native';
import { DeferredList, dotted, Stack, usePageScrolling } from '../../components';
import { useWords } from '../../hooks/useWords';
import { CORNER, SPACE, themed } from '../../theme';

const UNBREAKABLE = '\u00a0';
const FIRST_FRAME_ROW_COUNT = 16;
const LARGEST_TEXT = 1.3;

/** `text` in the middle of a cell that is `width` letters wide. */
const cellOf = (text: string, width: number) =>
  text.padStart(Math.floor((width + text.length) / 2), UNBREAKABLE).padEnd(width, UNBREAKABLE);

interface Props {
  lines: RegisterLine[];
  /** False leaves only the totals. */
  showsDays: boolean;
  /** Under the grid. */
  children: ReactNode;
}

/**
 * Student by date. The names and the dates stay in view while the rest scrolls. A row is one line of fixed-width
 * text in which only an absence is an element of its own, since a view for each of 1,400 cells stalls a cheap phone.
 */
export function RegisterGrid({ lines, showsDays, children }: Props) {
  const styles = useStyles();
  const { t } = useWords('common');
  const dates = useRef<ScrollView>(null);
  const dayCount = showsDays ? (lines[0]?.marks.length ?? 0) : 0;
  const width = showsDays ? 3 : 4;
  // The narrower name column lets all four totals fit a 320 dp screen without scrolling.
  const nameColumnStyle = [styles.names, { width: showsDays ? 140 : 136 }];
  const headers = [
    ...Array.from({ length: dayCount }, (_, index) => index + 1),
    ...MARKS.map((mark) => MARK_LETTERS[mark]),
  ];
  const markLabels = MARKS.map((mark) => [mark, t(`marks.${mark}`)] as const);

  function renderDayCells({ marks }: RegisterLine) {
    const runs: ReactNode[] = [];
    let plain = '';
    marks.slice(0, dayCount).forEach((mark, dayIndex) => {
      const cell = cellOf(mark ? MARK_LETTERS[mark] : '', width);
      if (!mark || mark === 'present') plain += cell;
      else {
        runs.push(
          plain,
          <NativeText key={dayIndex} style={styles[mark]}>
            {cell}
          </NativeText>,
        );
        plain = '';
      }
    });
    return [...runs, plain];
  }

  return (
    <ScrollView {...usePageScrolling(showsDays)} stickyHeaderIndices={[0]}>
      <View style={styles.backdrop}>
        <View aria-hidden style={[styles.band, styles.head]}>
          <View style={nameColumnStyle}>
            <NativeText maxFontSizeMultiplier={LARGEST_TEXT} style={[styles.header, styles.nameHeader]}>
              {t('name')}
            </NativeText>
          </View>
          <ScrollView
            ref={dates}
            horizontal
            scrollEnabled={false}
            showsHorizontalScrollIndicator={false}
            style={styles.cells}
          >
            <View>
              <View style={styles.band}>
                {headers.map((header) => (
                  <NativeText
                    key={header}
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    style={[styles.header, styles.dateHeader]}
                  >
                    {header}
                  </NativeText>
                ))}
              </View>
              {/* Makes the header exactly as wide as a row, whatever the device's fixed-width font. */}
              <NativeText numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT} style={[styles.letters, styles.ruler]}>
                {'0'.repeat(headers.length * width)}
              </NativeText>
            </View>
          </ScrollView>
        </View>
      </View>
      <View style={[styles.band, styles.body]}>
        <View style={nameColumnStyle}>
          <DeferredList initialCount={FIRST_FRAME_ROW_COUNT}>
            {lines.map(({ id, name }) => (
              <NativeText
                key={id}
                numberOfLines={1}
                maxFontSizeMultiplier={LARGEST_TEXT}
                style={[styles.row, styles.name]}
              >
                {name}
              </NativeText>
            ))}
          </DeferredList>
        </View>
        <ScrollView
          horizontal
          tabIndex={0}
          bounces={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => dates.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })}
          style={styles.cells}
        >
          <View>
            <DeferredList initialCount={FIRST_FRAME_ROW_COUNT}>
              {lines.map((line) => (
                <NativeText
                  key={line.id}
                  role="img"
                  aria-label={dotted(line.name, ...markLabels.map(([mark, label]) => `${label} ${line.tally[mark]}`))}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LARGEST_TEXT}
                  style={[styles.row, styles.letters]}
                >
                  {renderDayCells(line)}
                  <NativeText style={styles.totals}>
                    {MARKS.map((mark) => cellOf(String(line.tally[mark]), width)).join('')}
                  </NativeText>
                </NativeText>
              ))}
            </DeferredList>
          </View>
        </ScrollView>
      </View>
      <Stack gap="lg">{children}</Stack>
    </ScrollView>
  );
}

const useStyles = themed(({ page, card, soft, hairline, text, accent, tones }) => ({
  backdrop: { backgroundColor: page },
  band: { flexDirection: 'row' },
  head: { backgroundColor: soft, borderTopLeftRadius: CORNER.control, borderTopRightRadius: CORNER.control },
  body: { backgroundColor: card, marginBottom: SPACE.lg },
  names: { flexGrow: 1, flexShrink: 0 },
  cells: { flexGrow: 0, flexShrink: 1 },
  header: { paddingVertical: 10, fontSize: 12, fontWeight: '700', color: accent },
  nameHeader: { paddingHorizontal: SPACE.md },
  dateHeader: { flex: 1, textAlign: 'center' },
  ruler: { height: 0, opacity: 0 },
  row: { lineHeight: 20, paddingVertical: 7, borderBottomWidth: 1, borderColor: hairline, textAlign: 'left' },
  name: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, fontSize: 13, fontWeight: '600', color: text },
  letters: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 15, color: accent },
  totals: { color: text, backgroundColor: soft },
  sick: { color: tones.waiting.ink, backgroundColor: tones.waiting.ground },
  permitted: { color: tones.neutral.ink, backgroundColor: tones.neutral.ground },
  absent: { color: tones.bad.ink, backgroundColor: tones.bad.ground },
}));
