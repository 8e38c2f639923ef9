import { byName, Problem, type Account, type Student } from '@rehal/domain';
import { compact, difference, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { worksAtSchool } from '../core/caller';
import { list, read, readMany, type Database } from '../core/database';
import { failAs } from '../core/failures';
import type { Handler } from '../core/topic';
import { pdfFile } from '../print';
import { temporaryPassword } from '../accounts/passwords';
import { needOpenClass } from '../school/lookups';
import { throttleAuthUpdates } from './authThrottle';
import { slipBlocks, type Slip } from './slipLayout';

// A pupil carries the slip home, so it never opens a teacher's or the office's account.
const needsSlip = (account: Account) => account.active && !account.has_signed_in && !worksAtSchool(account);

/** Who gets a slip with this class, and the parents whose slip went out with a sibling's class. */
async function slipsFor(db: Database, tx: Transaction, classId: string) {
  const roster = (await list(db.all('students').where('class_id', '==', classId).where('active', '==', true), tx)).sort(
    byName,
  );
  const userIds = uniq(roster.flatMap(({ user_id, parent_ids }) => [user_id, ...parent_ids]));
  const accounts = (
    await readMany(
      userIds.map((id) => db.ref('users', id)),
      tx,
    )
  ).filter(needsSlip);
  const siblingIds = difference(
    uniq(accounts.flatMap(({ student_ids }) => student_ids)),
    roster.map(({ id }) => id),
  );
  const siblings = (
    await readMany(
      siblingIds.map((id) => db.ref('students', id)),
      tx,
    )
  ).filter(({ active }) => active);
  const prints = await readMany(
    uniq(siblings.map(({ class_id }) => class_id)).map((id) => db.ref('slip_prints', id)),
    tx,
  );

  const among = (students: Student[], account: Account) =>
    students.filter(({ id }) => account.student_ids.includes(id));
  return accounts.map((account) => ({
    account,
    children: among([...roster, ...siblings], account),
    carrier: among(siblings, account).find(({ class_id }) =>
      prints.some((print) => print.id === class_id && print.user_ids.includes(account.id)),
    ),
  }));
}

/** Passwords exist only in the reply, so a request sent again makes new ones and changes nothing else. */
export const printSlips: Handler<'printSlips'> = async ({ id, class_id, is_reprint }, context) => {
  const { db, auth, now, school } = context;
  const ref = db.ref('slip_prints', class_id);
  const { room, recipients } = await db.transaction(async (tx) => {
    const [room, previousPrint, recipients] = await Promise.all([
      needOpenClass(context, tx, class_id),
      read(ref, tx),
      slipsFor(db, tx, class_id),
    ]);
    const user_ids = recipients.filter(({ carrier }) => !carrier).map(({ account }) => account.id);
    if (user_ids.length === 0) throw new Problem('no-slips-needed');
    if (previousPrint?.request_id !== id) {
      if (previousPrint && !is_reprint) throw new Problem('slips-already-printed');
      tx.set(ref, { id: class_id, request_id: id, academic_year: room.academic_year, printed_at: now, user_ids });
      const reset = { must_change_password: true, valid_after: Math.floor(Date.parse(now) / 1000) };
      for (const userId of user_ids) tx.update(db.ref('users', userId), reset);
    }
    return { room, recipients };
  });

  const slips = recipients.flatMap(({ carrier, ...owner }): Slip[] =>
    carrier ? [] : [{ ...owner, password: temporaryPassword() }],
  );
  const elsewhere = compact(recipients.map(({ account, carrier }) => carrier && { account, carrier }));
  const file = await pdfFile(context, {
    title: `Slip masuk ${room.name}`,
    letterhead: null,
    blocks: slipBlocks({ school: school.name, room: room.name, day: context.today, slips, elsewhere }),
  });
  await throttleAuthUpdates(slips, ({ account, password }) => auth.updateUser(account.id, { password })).catch(
    failAs('server-busy'),
  );
  return file;
};
