import { attendanceMonthId, summarizeAttendance, type Student } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { billIdOf } from '@rehal/functions/finance/newRecords';
import { range, uniqBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { classId, parentId, studentId } from '../../dev/school/cast';
import { slipPicture } from '../../dev/school/pictures';
import { fetchRecord } from '../../src/services/firestoreReads';
import { clientOf } from '../rules/client';
import { testSchool } from '../support/school';
import { MONDAY, rosterInput } from './attendanceInput';

const CLASSES = 36;
const SEATS = 32;
const PROOFS = 6;
const transfer = { amount: 150_000, transfer_date: MONDAY };

test('the morning rush: 36 teachers submit while 300 parents read and staff approve', async () => {
  const school = await testSchool({ classSizes: Array<number>(CLASSES).fill(SEATS) });
  const { db, plan } = school;
  await school.as('staff').run('issueBills', {
    id: 'january',
    fee: 'SPP',
    amount: transfer.amount,
    first_month: '2027-01',
    months: 1,
    due: '2027-01-20',
    class_ids: [classId(1)],
    student_ids: [],
  });
  const slip = slipPicture();
  const proofIds = await Promise.all(
    range(1, PROOFS + 1).map(async (seat) => {
      const parent = school.as(parentId(1, seat));
      const id = `proof-${seat}`;
      const image_url = await parent.upload('payment_proofs', id, slip);
      const bill_ids = [billIdOf(studentId(1, seat), 'SPP', '2027-01')];
      await parent.run('submitProof', { id, bill_ids, image_url, sender_bank: 'BSI', ...transfer });
      return id;
    }),
  );
  const parentToken = await school.as('parent').token();
  const children = plan.students.filter(({ parent_ids }) => parent_ids[0]?.startsWith('parent'));
  const watched = uniqBy(children, ({ parent_ids }) => parent_ids[0]).slice(0, 300);

  const readMonth = async ({ id, parent_ids: [uid = ''] }: Student) =>
    summarizeAttendance(
      await fetchRecord(
        clientOf(school, { ...parentToken, uid }),
        'attendance_months',
        attendanceMonthId(id, '2027-01'),
      ),
    );
  async function approve(staff: string, ids: string[]) {
    for (const id of ids) await school.as(staff).run('approveProof', { id, ...transfer });
  }
  const [seen] = await Promise.all([
    Promise.all(watched.map(readMonth)),
    ...plan.classes.map(({ homeroom_teacher_id }, index) =>
      school
        .as(homeroom_teacher_id ?? '')
        .run('recordAttendance', rosterInput(school, { room: index + 1, away: { 3: 'absent', 4: 'sick' } })),
    ),
    approve('staff', proofIds.slice(0, PROOFS / 2)),
    approve('otherStaff', proofIds.slice(PROOFS / 2)),
  ]);

  expect(seen.filter(({ total }) => total <= 1)).toHaveLength(300);
  const sheets = await list(db.all('attendance_sheets'));
  expect(sheets).toMatchObject(Array(CLASSES).fill({ revision: 1, tally: { present: 30, sick: 1, absent: 1 } }));
  expect((await db.all('student_attendance').count().get()).data().count).toBe(CLASSES * SEATS);
  const months = (await list(db.all('attendance_months'))).map(summarizeAttendance);
  expect(months.map(({ total }) => total)).toEqual(Array(CLASSES * SEATS).fill(1));
  expect(months.filter(({ rate }) => rate === 0)).toHaveLength(2 * CLASSES);
  const registers = await list(db.all('attendance_registers'));
  expect(registers.map(({ letters }) => Object.keys(letters).length)).toEqual(Array(CLASSES).fill(SEATS));
  expect(await list(db.all('notifications').where('target_type', '==', 'attendance_day'))).toHaveLength(2 * CLASSES);
  expect(await list(db.all('bills').where('status', '==', 'paid'))).toHaveLength(PROOFS);
  expect((await list(db.all('documents'))).map(({ number }) => number).sort()).toEqual(
    range(1, PROOFS + 1).map((n) => `RCP/2027/0000${n}`),
  );
});
