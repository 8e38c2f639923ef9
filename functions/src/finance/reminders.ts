import { debtOf, isBillPayable, plusDays } from '@rehal/domain';
import { chunk } from 'es-toolkit';
import { list } from '../core/database';
import type { DailyJob } from '../core/topic';
import { notifyOnce } from '../notifications/notify';
import { studentsOfBills } from './ledger';
import { dueNotice, linesByRecipient } from './notices';

const DAYS_OF_NOTICE = 3;
const ITEMS_PER_BATCH = 400;

/** A family whose proof is waiting has done its part, and is not reminded. */
export const remindOfDueBills: DailyJob = async (context) => {
  const { db, today } = context;
  const due = plusDays(today, DAYS_OF_NOTICE);
  const bills = (await list(db.all('bills').where('open', '==', true).where('due', '==', due))).filter(isBillPayable);
  const items = linesByRecipient(await studentsOfBills(db, bills), bills.map(debtOf)).map(({ to, lines }) => ({
    to,
    notice: dueNotice(due, lines),
  }));
  for (const some of chunk(items, ITEMS_PER_BATCH)) await notifyOnce(context, some);
};
