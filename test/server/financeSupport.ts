import { randomUUID } from 'node:crypto';
import type { CommandInput, IssuedDocument, ReceiptFacts } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { billIdOf } from '@rehal/functions/finance/newRecords';
import { sortBy } from 'es-toolkit';
import { CAST, studentId, type CastName } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';

/** The three children of the cast's parent. The first is the cast's student. */
export const [AISYAH, MARYAM, KHADIJAH] = [studentId(1, 1), studentId(2, 1), studentId(3, 1)];

export const sppOf = (student = AISYAH, period = '2027-01') => billIdOf(student, 'SPP', period);

/** Rp500.000 for January, for Aisyah alone, unless changed. */
export const billing = (changes: Partial<CommandInput<'issueBills'>> = {}): CommandInput<'issueBills'> => ({
  id: randomUUID(),
  fee: 'SPP',
  amount: 500_000,
  first_month: '2027-01',
  months: 1,
  due: '2027-01-20',
  class_ids: [],
  student_ids: [AISYAH],
  ...changes,
});

export const issue = (school: School, changes?: Parameters<typeof billing>[0]) =>
  school.as('staff').run('issueBills', billing(changes));

export const storedBill = ({ db }: School, id = sppOf()) => need(db.ref('bills', id));
export const storedPayment = ({ db }: School, id: string) => need(db.ref('payment_proofs', id));

export const storedReceipts = async ({ db }: School) =>
  sortBy((await list(db.all('documents'))) as IssuedDocument<ReceiptFacts>[], ['number']);

export const inboxOf = ({ db }: School, who: CastName) =>
  list(db.all('notifications').where('user_id', '==', CAST[who].id));
