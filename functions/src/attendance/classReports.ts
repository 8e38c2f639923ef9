import {
  classesSharedWith,
  classRegisterId,
  daysFromTo,
  MARK_LETTERS,
  MARKS,
  monthSpan,
  monthsTouched,
  monthText,
  Problem,
  registerLines,
  sameTerm,
  termSoFar,
  termText,
  type Classroom,
  type Day,
  type RegisterLine,
} from '@rehal/domain';
import { sumBy } from 'es-toolkit';
import { allowIf } from '../core/caller';
import type { CommandContext } from '../core/context';
import { list, need, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import type { Table, TableColumn } from '../print';
import { everInClass } from './queries';
import { signedReport } from './signedReport';

const KEY =
  'H = Hadir, S = Sakit, I = Izin, A = Alpa, dalam hari. Satu hari dihitung H jika ada pelajaran yang diikuti.';

async function openClass({ db, caller, isStaff }: CommandContext, classId: string) {
  const room = await need(db.ref('classes', classId));
  allowIf(isStaff || room.homeroom_teacher_id === caller.id);
  return { room, students: await list(db.query(everInClass, { class_ids: classId })) };
}

const homeroomOf = (room: Classroom) => ({ office: 'Wali Kelas', name: room.homeroom_teacher_name ?? '' });
const centred = (header: string, width: number): TableColumn => ({ header, width, align: 'center' });

/** With no days given, the totals stand alone. */
function registerTable(lines: RegisterLine[], days: Day[]): Table {
  const letters = ({ marks }: RegisterLine) => marks.slice(0, days.length).map((mark) => mark && MARK_LETTERS[mark]);
  return {
    columns: [
      centred('No', 4.5),
      { header: 'Nama', width: 34 },
      { header: 'NIS', width: 12 },
      ...days.map((_, index) => centred(String(index + 1), 3.8)),
      ...MARKS.map((mark) => centred(MARK_LETTERS[mark], 6.5)),
    ],
    rows: lines.map((line, index) => [
      index + 1,
      line.name,
      line.nis,
      ...letters(line),
      ...MARKS.map((mark) => line.tally[mark]),
    ]),
    total: [
      null,
      'Jumlah',
      null,
      ...days.map(() => null),
      ...MARKS.map((mark) => sumBy(lines, ({ tally }) => tally[mark])),
    ],
  };
}

export const exportClassMonth: Handler<'exportClassMonth'> = async ({ class_id, month, format }, context) => {
  const [{ room, students }, registers] = await Promise.all([
    openClass(context, class_id),
    readMany([context.db.ref('attendance_registers', classRegisterId(class_id, month))]),
  ]);
  const period = monthSpan(month);
  const lines = registerLines(students, registers, class_id, period);
  return signedReport(context, format, {
    title: 'Daftar Hadir Siswa',
    about: `Kelas ${room.name} · ${monthText(month)}`,
    tables: [{ name: room.name, ...registerTable(lines, daysFromTo(...period)) }],
    key: `${KEY} Kosong = tidak dicatat.`,
    author: homeroomOf(room),
  });
};

export const exportClassSemester: Handler<'exportClassSemester'> = async ({ class_id, format, ...term }, context) => {
  const { db, school, today } = context;
  const { room, students } = await openClass(context, class_id);
  if (!school.terms.some((each) => sameTerm(each, term))) throw new Problem('not-found');
  const period = termSoFar(school, term, today);
  const registers = await readMany(
    [class_id, ...classesSharedWith(students, class_id, period)].flatMap((id) =>
      monthsTouched(...period).map((month) => db.ref('attendance_registers', classRegisterId(id, month))),
    ),
  );
  return signedReport(context, format, {
    title: 'Rekap Kehadiran Siswa',
    about: `Kelas ${room.name} · ${termText(term)}`,
    tables: [{ name: room.name, ...registerTable(registerLines(students, registers, class_id, period), []) }],
    key: KEY,
    author: homeroomOf(room),
  });
};
