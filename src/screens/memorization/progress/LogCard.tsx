import { isRecital, mushafPagesIn, portionOfRecital, recitalText, type RecitalLog } from '@rehal/domain';
import { dotted, ItemCard, Text, type Press } from '../../../components';
import { CORNER, SPACE, themed } from '../../../theme';
import { useHifzWords } from '../useHifzWords';

export function LogCard({ log, onPress }: { log: RecitalLog; onPress?: Press }) {
  const { t, show, division, pages, outcome } = useHifzWords();
  const styles = useStyles();
  const day = show.day(log.date);
  if (!isRecital(log))
    return (
      <ItemCard
        title={t('log.unheard')}
        facts={dotted(day, log.teacher_name)}
        status={outcome(log)}
        onPress={onPress}
      />
    );

  const facts = dotted(
    day,
    log.material_id === null && pages(mushafPagesIn(portionOfRecital(log))),
    log.score !== null && t('log.score', { score: show.number(log.score) }),
    log.examiner ? t('log.examiner', { name: log.examiner }) : log.teacher_name,
  );
  return (
    <ItemCard title={recitalText(log, division)} facts={facts} status={outcome(log)} onPress={onPress}>
      {log.note ? <Text style={styles.note}>{log.note}</Text> : null}
    </ItemCard>
  );
}

const useStyles = themed((palette) => ({
  note: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
    backgroundColor: palette.soft,
  },
}));
