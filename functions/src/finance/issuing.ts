import {
  billedMonthsText,
  billingPeriods,
  byName,
  isBillWithdrawn,
  lastBilledMonth,
  MOST_ALTERNATIVES,
  plusMonths,
  Problem,
  rupiahText,
  type BillChange,
  type CheckedInput,
  type Student,
} from '@rehal/domain';
import { groupBy, keyBy, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { audit } from '../core/audit';
import type { CommandContext } from '../core/context';
import { list, listAmong, readMany, type Database } from '../core/database';
import { advanceRun } from '../core/runs';
import type { Handler } from '../core/topic';
import { familyOf, notify } from '../notifications/notify';
import { changeBill } from './ledger';
import { billIdOf, blankBill, feeKeyOf, shortDigest } from './newRecords';
import { issueNotice } from './notices';
import { billsOfFee, billsOfFeeAndStudents } from './queries';

type Billing = CheckedInput<'issueBills'>;

const WRITES_PER_TRANSACTION = 450;
const INBOX_ITEMS_PER_STUDENT = 2;

async function studentsToBill(db: Database, { class_ids, student_ids }: Billing): Promise<Student[]> {
  const found = await Promise.all([
    listAmong(class_ids, (ids) => db.all('students').where('class_id', 'in', ids)),
    readMany(student_ids.map((id) => db.ref('students', id))),
  ]);
  const students = uniqBy(found.flat(), ({ id }) => id).filter((student) => student.active);
  if (students.length === 0) throw new Problem('nobody-to-bill', {}, 'class_ids');
  return students;
}

/** The fee's bills from the month before `first_month` to the last billed month. May include other students' bills. */
function listFeeBills(db: Database, input: Billing, students: Student[]) {
  const fee_key = feeKeyOf(input.fee);
  const period = [plusMonths(input.first_month, -1), lastBilledMonth(input)] as const;
  // One school-wide query is much faster than one `in` query per 30 students.
  if (students.length > MOST_ALTERNATIVES) return list(db.query(billsOfFee, { fee_key, period }));
  return list(db.query(billsOfFeeAndStudents, { student_id: students.map(({ id }) => id), fee_key, period }));
}

export const previewBills: Handler<'previewBills'> = async (input, { db }) => {
  const students = await studentsToBill(db, input);
  const feeBills = await listFeeBills(db, input, students);
  const billsByStudent = groupBy(sortBy(feeBills, ['period']), (bill) => bill.student_id);
  return students
    .sort((a, b) => byName({ name: a.class_name }, { name: b.class_name }) || byName(a, b))
    .map(({ id, name, class_name }) => {
      const bills = billsByStudent[id] ?? [];
      const existingBills = bills.filter((bill) => bill.period >= input.first_month && !isBillWithdrawn(bill));
      // A withdrawn run may have dropped a concession by mistake, so it cannot end one.
      const latestBill = bills.filter((bill) => !isBillWithdrawn(bill) || bill.concession !== null).at(-1);
      const concession = latestBill?.concession ?? input.amount;
      return {
        id,
        name,
        class_name,
        new_bills: input.months - existingBills.length,
        concession: concession < input.amount ? concession : null,
      };
    });
};

/** A waiver is stored as a bill too, so that issuing the fee again passes over that student. */
function billStudents(context: CommandContext, input: Billing, students: Student[]): Promise<void> {
  const { db, school } = context;
  const { id: issue_id, fee } = input;
  const periods = billingPeriods(input);
  const concessions = keyBy(input.concessions, (each) => each.student_id);
  const refs = students.flatMap(({ id }) => periods.map(({ period }) => db.ref('bills', billIdOf(id, fee, period))));

  return db.transaction(async (tx) => {
    const stored = keyBy(await readMany(refs, tx), (bill) => bill.id);
    const issued = students.flatMap((student) => {
      const concession = concessions[student.id]?.amount ?? null;
      const amount = concession ?? input.amount;
      const change: BillChange = amount > 0 ? { kind: 'issued', amount } : { kind: 'waived' };
      return periods.flatMap((dates) => {
        const blank = blankBill(student, school, { ...dates, issue_id, fee, concession });
        const earlier = stored[blank.id];
        if (earlier && !isBillWithdrawn(earlier)) return [];
        const { history, revision } = earlier ?? blank;
        return changeBill(context, tx, { ...blank, history, revision }, change);
      });
    });
    if (issued.length === 0) return;

    const owing = new Set(issued.filter((bill) => bill.open).map((bill) => bill.student_id));
    const families = students.filter(({ id }) => owing.has(id)).flatMap(familyOf);
    const recipients = uniqBy(families, (each) => each.user_id);
    notify(context, tx, recipients, issueNotice(input));
    const total = sumBy(issued, (bill) => bill.amount);
    audit(context, tx, { type: 'bills', id: issue_id }, { fee, bills: issued.length, total });
  });
}

export const issueBills: Handler<'issueBills'> = async (input, context) => {
  if (input.concessions.some(({ amount }) => amount > input.amount))
    throw new Problem('concession-too-high', { max: rupiahText(input.amount) });
  return advanceRun(context, {
    // A form that is changed after a cut is other work, and must not inherit the first run's progress.
    id: `${input.id}_${shortDigest(JSON.stringify(input))}`,
    label: `${input.fee} ${billedMonthsText(input)}`,
    items: () => studentsToBill(context.db, input),
    keyOf: (student) => student.id,
    chunkSize: Math.floor(WRITES_PER_TRANSACTION / (input.months + INBOX_ITEMS_PER_STUDENT)),
    work: (students) => billStudents(context, input, students),
  });
};
