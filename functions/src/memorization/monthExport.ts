import {
  byName,
  daysFromTo,
  gainedDuring,
  holdingsOf,
  isRecital,
  knownThrough,
  monthSpan,
  monthText,
  mushafPagesIn,
  portionOfRecital,
  Problem,
  RECITAL_KINDS,
  recitalMoment,
  UNHEARD_KINDS,
  wholeJuzIn,
  type Day,
  type Holdings,
  type JuzDivision,
  type RecitalLog,
  type Student,
} from '@rehal/domain';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { list, listAmong, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadsheetFile, type Table } from '../print';
import { needOwnCircle } from './learner';
import { gradeWord, KIND_WORDS } from './printedWords';
import { circleLogsBetween, studentsLogsBetween } from './queries';

interface Member {
  student: Student;
  holdings: Holdings;
  logs: RecitalLog[];
}

const columnsOf = (widths: Record<string, number>) =>
  Object.entries(widths).map(([header, width]) => ({ header, width }));

function totalsOf(members: Member[], [from, to]: [Day, Day], division: JuzDivision): Table {
  const kinds = [...RECITAL_KINDS, ...UNHEARD_KINDS];
  return {
    columns: [
      ...columnsOf({ Nama: 30, NIS: 12, Kelas: 9 }),
      ...kinds.map((kind) => ({ header: KIND_WORDS[kind], width: 11 })),
      ...columnsOf({ 'Halaman baru': 14, 'Jumlah halaman': 16, 'Juz selesai': 12 }),
    ],
    rows: members.map(({ student, holdings, logs }) => [
      student.name,
      student.nis,
      student.class_name,
      ...kinds.map((kind) => logs.filter((log) => log.kind === kind).length),
      mushafPagesIn(gainedDuring(holdings, { from, to })),
      mushafPagesIn(knownThrough(holdings, to)),
      wholeJuzIn(knownThrough(holdings, to), division).length,
    ]),
  };
}

const initialOf = (log: RecitalLog) => (log.kind === 'absent' ? 'X' : KIND_WORDS[log.kind].charAt(0));

const registerOf = (members: Member[], days: Day[]): Table => ({
  columns: [
    { header: 'Nama', width: 30 },
    ...days.map((day) => ({ header: day.slice(8), width: 5, align: 'center' as const })),
  ],
  rows: members.map(({ student, logs }) => [
    student.name,
    ...days.map((day) => uniq(logs.filter((log) => log.date === day).map(initialOf)).join('') || null),
  ]),
});

function detailsOf(log: RecitalLog) {
  if (!isRecital(log)) return Array<null>(7).fill(null);
  const pages = log.material_id === null ? mushafPagesIn(portionOfRecital(log)) : null;
  return [log.unit, log.range, pages, gradeWord(log.grade), log.score, log.examiner, log.note];
}

const entriesOf = (members: Member[]): Table => ({
  columns: columnsOf({
    Nama: 30,
    Tanggal: 12,
    Guru: 22,
    Jenis: 12,
    'Surah/materi': 24,
    Rentang: 28,
    Halaman: 9,
    Nilai: 7,
    Skor: 7,
    Penguji: 22,
    Catatan: 40,
  }),
  rows: members.flatMap(({ student, logs }) =>
    logs.map((log) => [student.name, log.date, log.teacher_name, KIND_WORDS[log.kind], ...detailsOf(log)]),
  ),
});

/** Its members' whole month, wherever it was heard, and what was heard here from those who have since gone. */
export const exportCircleMonth: Handler<'exportCircleMonth'> = async ({ circle_id, month }, context) => {
  const { db, school } = context;
  const circle = await needOwnCircle(context, circle_id);
  if (!circle) throw new Problem('not-found');
  const date = monthSpan(month);
  const found = await Promise.all([
    list(db.query(circleLogsBetween, { circle_id, date })),
    listAmong(circle.student_ids, (student_id) => db.query(studentsLogsBetween, { student_id, date })),
  ]);
  const everyLog = sortBy(
    uniqBy(found.flat(), (log) => log.id),
    [recitalMoment],
  );
  const ids = uniq([...circle.student_ids, ...everyLog.map((log) => log.student_id)]);
  const [students, progresses] = await Promise.all([
    readMany(ids.map((id) => db.ref('students', id))),
    readMany(ids.map((id) => db.ref('memorization_progress', id))),
  ]);
  const members = students.sort(byName).flatMap((student): Member[] => {
    const progress = progresses.find(({ id }) => id === student.id);
    const logs = everyLog.filter((log) => log.student_id === student.id);
    return progress && (student.active || logs.length > 0) ? [{ student, holdings: holdingsOf(progress), logs }] : [];
  });

  const title = `Tahfidz ${circle.name} ${monthText(month)}`;
  const titles = [school.name, title, `Guru: ${circle.teacher_names.join(', ')}`];
  const key = "Z ziyadah, M murojaah, T tasmi', X tidak hadir, U udzur";
  return spreadsheetFile(
    title,
    { name: 'Rekap', titles, ...totalsOf(members, date, school.juz_division) },
    { name: 'Harian', titles, ...registerOf(members, daysFromTo(...date)), footer: [[key]] },
    { name: 'Setoran', titles, ...entriesOf(members) },
  );
};
