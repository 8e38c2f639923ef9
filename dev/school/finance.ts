import { monthOf, plusDays, plusMonths } from '@rehal/domain';
import { billIdOf } from '@rehal/functions/finance/newRecords';
import { range } from 'es-toolkit';
import { classId, parentId, studentId } from './cast';
import { payCash, sendSlip } from './financeActs';
import { MONTHLY_FEE, writePastBooks } from './financeBooks';
import type { History } from './history';

const BOOK_FEE = { fee: 'Uang kitab', amount: 450_000 };
const THIRD_CHILD = studentId(3, 1);
/** In the first three classes these seats owe this month alone, so that the scenes below can use their bills. */
const isInAScene = (id: string) => /^student-[1-3]-[1-6]$/.test(id);

export const financeHistory: History = async (school, plan, { large }) => {
  const today = school.today();
  const month = monthOf(today);
  const months = range(large ? -5 : -2, 1).map((offset) => plusMonths(month, offset));
  await writePastBooks(school, plan, months, ({ id }, index) => ({
    concession: id === THIRD_CHILD ? 150_000 : !isInAScene(id) && index % 29 === 11 ? 0 : null,
    behind: isInAScene(id) ? 1 : index % 23 === 7 ? 3 : index % 9 === 8 ? 2 : Number(index % 5 === 0),
    monthsAtOnce: large ? 2 : 1,
    dayOfMonth: 1 + (index % 9),
  }));

  const staff = school.as('staff');
  await staff.run('issueBills', {
    ...BOOK_FEE,
    id: 'kitab',
    first_month: month,
    months: 1,
    due: plusDays(today, 14),
    class_ids: [classId(1)],
    student_ids: [],
  });
  const monthly = (room: number, seat: number) => billIdOf(studentId(room, seat), MONTHLY_FEE.fee, month);
  const books = (seat: number) => billIdOf(studentId(1, seat), BOOK_FEE.fee, month);

  await payCash(school, [books(1)], 200_000, { remaining: 250_000 });
  const mistaken = await payCash(school, [monthly(3, 3)], 300_000);
  await staff.run('voidPayment', { id: mistaken.id, reason: 'Salah pilih siswa' });

  await staff.run('approveProof', await sendSlip(school, parentId(1, 5), [monthly(1, 5)], 300_000, 1));
  const blurred = await sendSlip(school, 'teacherParent', [monthly(3, 2)], 300_000, 2);
  await staff.run('rejectProof', { id: blurred.id, reason: 'Gambar tidak terbaca' });

  // Waiting in the queue: a plain one, one for two bills, a short one, and a slip that was sent before.
  await sendSlip(school, 'otherParent', [monthly(2, 2)], 300_000, 3);
  await sendSlip(school, parentId(1, 3), [monthly(1, 3), books(3)], 750_000, 4);
  await sendSlip(school, parentId(1, 4), [monthly(1, 4), books(4)], 500_000, 5);
  await sendSlip(school, parentId(1, 5), [books(5)], 300_000, 1);
  if (large)
    for (const room of [2, 3])
      for (const seat of [4, 5, 6])
        await sendSlip(school, parentId(room, seat), [monthly(room, seat)], 300_000, room * 10 + seat);
};
