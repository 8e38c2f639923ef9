import type { RecitalLog } from '@rehal/domain';
import { askUser, toast } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useRemoveRecitalLog } from '../../../services/memorization/progress';

/** Gives a function that asks, deletes the log, and tells whether it did. */
export function useConfirmedRemoval() {
  const { t } = useWords('memorization');
  const remove = useRemoveRecitalLog();
  return async ({ id, student_id }: RecitalLog) => {
    const question = { title: t('entry.removeTitle'), body: t('entry.removeBody'), confirm: t('common:remove') };
    if (!(await askUser({ ...question, danger: true }))) return false;
    await remove.run({ id, student_id });
    toast(t('common:removed'));
    return true;
  };
}
