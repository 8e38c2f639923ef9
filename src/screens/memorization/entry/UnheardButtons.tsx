import { UNHEARD_KINDS, unheardDayId, type Day, type RecitalLog, type Student, type UnheardKind } from '@rehal/domain';
import { Button, toast } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useMarkUnheard, useRemoveRecitalLog } from '../../../services/memorization/progress';

interface UnheardProps {
  student: Student;
  date: Day;
  /** The mark that the day already has. */
  marked?: RecitalLog['kind'];
  onDone: () => void;
}

/** Absent, or udzur with no reason asked. */
export function UnheardButtons({ student, date, marked, onDone }: UnheardProps) {
  const { t } = useWords('memorization');
  const mark = useMarkUnheard();
  const remove = useRemoveRecitalLog();
  const unmark = () => remove.run({ id: unheardDayId(student.id, date), student_id: student.id });

  async function markAs(kind: UnheardKind) {
    await mark.run({ student_id: student.id, date, kind });
    onDone();
    toast(`${student.name}: ${t(`kinds.${kind}`)}`, marked ? undefined : { label: t('common:undo'), onPress: unmark });
  }

  return UNHEARD_KINDS.map((kind) => (
    <Button
      key={kind}
      kind="quiet"
      size="share"
      label={kind === marked ? t('entry.unmark') : t(`kinds.${kind}`)}
      disabled={mark.busy || remove.busy}
      needsNetwork
      onPress={() => (kind === marked ? unmark().then(onDone) : markAs(kind))}
    />
  ));
}
