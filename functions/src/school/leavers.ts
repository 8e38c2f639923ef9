import { monthOf, type Student } from '@rehal/domain';
import type { CommandContext } from '../core/context';
import { listAmong } from '../core/database';
import { withdrawBillsAfterLeaving } from '../finance/corrections';

/** Few leavers were billed ahead, so one query finds them and spares the rest a transaction each. */
export async function withdrawLaterBills(context: CommandContext, leavers: Student[]): Promise<void> {
  const open = await listAmong(
    leavers.map(({ id }) => id),
    (ids) => context.db.all('bills').where('student_id', 'in', ids).where('open', '==', true),
  );
  for (const { id, class_history } of leavers) {
    const lastDay = class_history.at(-1)?.to;
    if (lastDay && open.some((bill) => bill.student_id === id && bill.period > monthOf(lastDay)))
      await withdrawBillsAfterLeaving(context, id, lastDay);
  }
}
