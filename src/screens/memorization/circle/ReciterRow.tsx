import {
  ayahText,
  hearingToday,
  nextPortion,
  usualRecitalKind,
  type Day,
  type HifzProgress,
  type RecitalKind,
  type Student,
} from '@rehal/domain';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { memo } from 'react';
import { dotted, Line, Pill, RoundButton, Text, Touch } from '../../../components';
import { getHoldings } from '../../../services/memorization/holdings';
import { CORNER, LIFT, SPACE, themed } from '../../../theme';
import { useHifzWords } from '../useHifzWords';

interface Props {
  student: Student;
  progress: HifzProgress;
  today: Day;
  round?: RecitalKind;
  /** Keep these stable, so that an entry redraws one row. */
  onListen?: (studentId: string) => void;
  onOpen: (student: Student, progress: HifzProgress) => void;
}

/** Where a student stopped, what comes next, and whether they were heard today. */
export const ReciterRow = memo(function ReciterRow({ student, progress, today, round, onListen, onOpen }: Props) {
  const { t, show, division, portion, outcome } = useHifzWords();
  const styles = useStyles();
  const holdings = getHoldings(progress);
  const kind = round ?? usualRecitalKind(holdings);
  const last = holdings.latest(kind);
  const stopped = last?.portion.at(-1)?.to;
  const heard = hearingToday(progress, today, round);
  const mustRepeat = last?.grade === 'repeat';
  const openProgress = () => onOpen(student, progress);
  return (
    <Line gap="none" style={[styles.row, heard && styles.settled]}>
      <Touch onPress={onListen ? () => onListen(student.id) : openProgress} style={styles.main}>
        <Line wrap style={styles.heading}>
          <Text kind="strong" style={styles.name}>
            {student.name}
          </Text>
          {heard && <Pill {...outcome(heard)} />}
        </Line>
        <Text kind="label" ink={mustRepeat ? 'bad' : 'accent'}>
          {t(mustRepeat ? 'repeatNext' : 'next', { portion: portion(nextPortion(holdings, kind, division)) || '–' })}
        </Text>
        <Text kind="small" ink="muted">
          {last && stopped
            ? dotted(t('day.stopped', { ayah: ayahText(stopped) }), show.shortDay(last.date))
            : t('day.notStarted')}
        </Text>
      </Touch>
      <RoundButton
        kind="quiet"
        icon={ChartNoAxesColumn}
        label={t('day.progressOf', { name: student.name })}
        onPress={openProgress}
      />
    </Line>
  );
});

const useStyles = themed((palette) => ({
  row: {
    paddingRight: SPACE.xs,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.card,
    boxShadow: LIFT.row,
  },
  // Those still to be heard stand out from the page.
  settled: { borderColor: palette.hairline, backgroundColor: palette.page, boxShadow: 'none' },
  heading: { justifyContent: 'space-between', rowGap: 2 },
  name: { flexShrink: 1 },
  main: { flex: 1, gap: 2, paddingVertical: 10, paddingLeft: SPACE.lg },
}));
