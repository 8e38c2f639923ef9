import { arrearsByClass, dayText, owedOn, sumRupiah, type StudentArrears } from '@rehal/domain';
import { groupBy } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { list } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadsheetFile, type TableColumn } from '../print';
import { studentsOfBills } from './ledger';
import { overdueBills } from './queries';

async function arrearsToday({ db, today }: ServerContext): Promise<StudentArrears[]> {
  const overdue = await list(db.query(overdueBills, { open: true, due: today }));
  const billsOf = groupBy(overdue, (bill) => bill.student_id);
  return (await studentsOfBills(db, overdue)).map(({ id, name, nis, class_name, active }) => {
    const bills = (billsOf[id] ?? []).map((bill) => ({
      title: bill.title,
      due: bill.due,
      owed: owedOn(bill),
      pending: bill.status === 'pending',
    }));
    return { id, name, nis, class_name, active, bills, total: sumRupiah(bills, (bill) => bill.owed) };
  });
}

export const listArrears: Handler<'listArrears'> = (_input, context) => arrearsToday(context);

const CLASS_COLUMN: TableColumn = { header: 'Kelas', width: 14 };
const OWED_COLUMN: TableColumn = { header: 'Tunggakan (Rp)', width: 18, align: 'right' };
const STUDENT_COLUMNS: TableColumn[] = [CLASS_COLUMN, { header: 'NIS', width: 14 }, { header: 'Nama', width: 32 }];

export const exportArrears: Handler<'exportArrears'> = async (_input, context) => {
  const classes = arrearsByClass(await arrearsToday(context), 'Sudah keluar');
  const students = classes.flatMap((room) =>
    room.students.map((student) => ({ ...student, cells: [room.name, student.nis, student.name] })),
  );
  const total = sumRupiah(classes, (room) => room.total);
  const titles = [context.school.name, `Tunggakan per ${dayText(context.today)}`];
  return spreadsheetFile(
    `Tunggakan ${context.today}`,
    {
      name: 'Per kelas',
      titles,
      columns: [CLASS_COLUMN, { header: 'Siswa', width: 10, align: 'right' }, OWED_COLUMN],
      rows: classes.map((room) => [room.name, room.students.length, room.total]),
      total: ['Jumlah', students.length, total],
    },
    {
      name: 'Per siswa',
      titles,
      columns: [...STUDENT_COLUMNS, OWED_COLUMN, { header: 'Tagihan', width: 60 }],
      rows: students.map((each) => [...each.cells, each.total, each.bills.map((bill) => bill.title).join(', ')]),
      total: ['Jumlah', null, null, total, null],
    },
    {
      name: 'Per tagihan',
      titles,
      columns: [
        ...STUDENT_COLUMNS,
        { header: 'Tagihan', width: 30 },
        { header: 'Jatuh tempo', width: 13 },
        OWED_COLUMN,
        { header: 'Keterangan', width: 22 },
      ],
      rows: students.flatMap(({ cells, bills }) =>
        bills.map((bill) => [...cells, bill.title, bill.due, bill.owed, bill.pending ? 'Menunggu verifikasi' : null]),
      ),
      total: ['Jumlah', null, null, null, null, total, null],
    },
  );
};
