import {
  DAYS_OF_WEEK,
  EVENT_KINDS,
  eventCovers,
  holidayOn,
  monthOf,
  weekdayOf,
  weeksOfMonth,
  type Day,
  type Month,
  type SchoolEvent,
} from '@rehal/domain';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Card, Line, Text, Touch, type Ink } from '../../components';
import { useSchool, useToday } from '../../context/school';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWords } from '../../hooks/useWords';
import { CORNER, SPACE, themed, THUMB, usePalette } from '../../theme';
import { EVENT_TONES } from './kinds';

interface Props {
  month: Month;
  /** Undefined while they load. */
  events: readonly SchoolEvent[] | undefined;
  chosen: Day | null;
  onChoose: (day: Day) => void;
}

const abbreviateWeekday = (name: string) => (name === 'Ahad' ? name : name.slice(0, 3));

interface DayCellProps {
  day: Day;
  label: string;
  ink: Ink;
  /** Undefined on a day with no events, so that loading them does not re-render it. */
  kinds?: SchoolEvent['type'][];
  isToday: boolean;
  isChosen: boolean;
  onPress: (day: Day) => void;
}

const DayCell = memo(function DayCell({ day, label, ink, kinds, isToday, isChosen, onPress }: DayCellProps) {
  const styles = useStyles();
  const { tones, onSolid } = usePalette();
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress(day)}
      style={[styles.square, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text kind="label" ink={ink} maxFontSizeMultiplier={1.4}>
        {Number(day.slice(8))}
      </Text>
      {kinds && (
        <Line gap="none" style={styles.dots}>
          {kinds.map((kind) => (
            <View
              key={kind}
              style={[styles.dot, { backgroundColor: isChosen ? onSolid : tones[EVENT_TONES[kind]].ink }]}
            />
          ))}
        </Line>
      )}
    </Touch>
  );
});

/** A month's days, with a dot for each kind of event and holidays in red. */
export function WallCalendar({ month, events: loadedEvents, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { t, show } = useWords('common');
  const { school_days } = useSchool();
  const today = useToday();
  const chooseDay = useStableCallback(onChoose);
  // A request starts only after the first commit, so uncached events load while the days render.
  const isLoaded = loadedEvents !== undefined;
  const showsDays = useDeferredValue(true, isLoaded) || isLoaded;
  const events = loadedEvents ?? [];

  function inkOf(day: Day): Ink {
    if (day === chosen) return 'onSolid';
    if (holidayOn(events, day, null)) return 'bad';
    return school_days.includes(weekdayOf(day)) ? 'text' : 'muted';
  }

  function renderDay(day: Day) {
    if (monthOf(day) !== month) return <View key={day} style={styles.square} />;
    const held = events.filter((event) => eventCovers(event, day));
    const spoken = [show.fullDay(day), ...(day === today ? [t('today')] : []), ...held.map(({ title }) => title)];
    const kinds = held.length > 0 ? EVENT_KINDS.filter((kind) => held.some(({ type }) => type === kind)) : undefined;
    return (
      <DayCell
        key={day}
        day={day}
        label={spoken.join(', ')}
        ink={inkOf(day)}
        kinds={kinds}
        isToday={day === today}
        isChosen={day === chosen}
        onPress={chooseDay}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Line gap="none" aria-hidden style={styles.weekdays}>
        {DAYS_OF_WEEK.map((weekday) => (
          <Text key={weekday} kind="small" ink="muted" maxFontSizeMultiplier={1.2} center grow>
            {abbreviateWeekday(show.weekday(weekday))}
          </Text>
        ))}
      </Line>
      {weeksOfMonth(month).map((week) => (
        <Line key={week[0]} gap="none" style={styles.week}>
          {showsDays && week.map(renderDay)}
        </Line>
      ))}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  // On the narrowest phones it reaches into the page's margins, so that each day stays a thumb wide.
  card: {
    width: '100%',
    minWidth: 7 * THUMB,
    alignSelf: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingBottom: SPACE.sm,
  },
  weekdays: { paddingBottom: SPACE.xs },
  week: { minHeight: THUMB, justifyContent: 'space-around' },
  square: {
    width: THUMB,
    height: THUMB,
    paddingBottom: 4,
    borderRadius: CORNER.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.soft },
  chosen: { backgroundColor: palette.solid },
  dots: { position: 'absolute', bottom: 6, gap: 2 },
  dot: { width: 6, height: 6, borderRadius: CORNER.pill },
}));
