import {
  MARK_LETTERS,
  MARKS,
  monthSpan,
  monthText,
  Problem,
  shortDayText,
  timeText,
  weekdayOf,
  weekdayText,
  type AgendaEntry,
  type MarkTally,
} from '@rehal/domain';
import { allowIf } from '../core/caller';
import { list, need, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import {
  headAndAuthor,
  heading,
  paragraph,
  pdfFile,
  PRINT_COLORS,
  signatures,
  table,
  type TableColumn,
  type TableRow,
} from '../print';
import { teacherAgendaBetween } from './queries';

const COLUMNS: TableColumn[] = [
  { header: 'No', width: 4, align: 'center' },
  { header: 'Waktu', width: 11 },
  { header: 'Kelas', width: 10 },
  { header: 'Mata pelajaran', width: 13 },
  { header: 'Topik', width: 19 },
  { header: 'Materi', width: 34 },
  { header: 'Catatan', width: 19 },
  ...MARKS.map((mark): TableColumn => ({ header: MARK_LETTERS[mark], width: 3.5, align: 'center' })),
];

const rowOf = (entry: AgendaEntry, tally: MarkTally | undefined): TableRow => [
  `${weekdayText(weekdayOf(entry.date))}, ${shortDayText(entry.date)}\n${timeText(entry.start)}–${timeText(entry.end)}`,
  entry.class_name,
  entry.subject,
  entry.topic,
  entry.material,
  entry.notes,
  ...MARKS.map((mark) => tally?.[mark] ?? null),
];

export const printAgendaJournal: Handler<'printAgendaJournal'> = async ({ teacher_id, month }, context) => {
  const { db, caller, isStaff } = context;
  allowIf(isStaff || teacher_id === caller.id);
  const [first, last] = monthSpan(month);
  const [teacher, newestFirst] = await Promise.all([
    need(db.ref('users', teacher_id)),
    list(db.query(teacherAgendaBetween, { teacher_id, taught_at: [first, `${last}T24:00`] })),
  ]);
  if (newestFirst.length === 0) throw new Problem('agenda-month-empty');
  const sheets = await readMany(newestFirst.map(({ id }) => db.ref('attendance_sheets', id)));
  const tallies = new Map(sheets.map(({ id, tally }) => [id, tally]));
  const rows = newestFirst.toReversed().map((entry, index) => [index + 1, ...rowOf(entry, tallies.get(entry.id))]);

  return pdfFile(context, {
    title: `Jurnal mengajar ${monthText(month)} · ${teacher.name}`,
    landscape: true,
    blocks: [
      heading('JURNAL MENGAJAR', `${teacher.name} · ${monthText(month)}`),
      table({ columns: COLUMNS, rows }, 8.5),
      paragraph('H: hadir, S: sakit, I: izin, A: alpa. Kosong: presensi belum dicatat.', {
        size: 8.5,
        color: PRINT_COLORS.faint,
      }),
      signatures(...headAndAuthor(context, 'Guru mata pelajaran', teacher.name)),
    ],
  });
};
