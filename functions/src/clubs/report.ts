import {
  awardLevelText,
  awardTitle,
  clubPredicateText,
  dayText,
  isInClubOn,
  MARK_LETTERS,
  MARKS,
  marksAtMeeting,
  tallyMarks,
  termText,
  timeText,
  weekdayText,
  type Club,
} from '@rehal/domain';
import type { Handler } from '../core/topic';
import {
  facts,
  gap,
  headAndAuthor,
  heading,
  keepRoom,
  paragraph,
  pdfFile,
  PRINT_COLORS,
  signatures,
  startPage,
  subheading,
  table,
  type Block,
  type TableColumn,
  type TableRow,
} from '../print';
import { readReportFacts, type ReportFacts } from './reportFacts';
import { photoBlocks } from './reportPhotos';
import { needOwnClub } from './rights';

const TITLE_AND_FIRST_ROW_HEIGHT = 160;
const MARK_LEGEND = paragraph('H: hadir, S: sakit, I: izin, A: alpa.', { size: 8.5, color: PRINT_COLORS.faint });

const section = (title: string, columns: TableColumn[], rows: TableRow[]): Block[] => [
  keepRoom(rows.length > 0 ? TITLE_AND_FIRST_ROW_HEIGHT : 0),
  subheading(title),
  rows.length > 0
    ? table({
        columns: [{ header: 'No', width: 5, align: 'center' }, ...columns],
        rows: rows.map((row, index) => [String(index + 1), ...row]),
      })
    : paragraph('Tidak ada catatan pada semester ini.'),
];

function summary(club: Club, { lines, meetings }: ReportFacts): Block {
  const rows: [string, string][] = [
    ['Pembina', club.advisor_names.join('\n')],
    ['Pelatih', club.coach_name],
    ['Jadwal', `${weekdayText(club.weekday)}, ${timeText(club.start)}–${timeText(club.end)}`],
    ['Tempat', club.place],
    ['Jumlah anggota', `${lines.length} siswa`],
    ['Pertemuan terlaksana', `${meetings.filter(({ cancelled }) => !cancelled).length} kali`],
  ];
  return facts(rows.filter(([, value]) => value));
}

const meetingSection = ({ meetings, register, lines }: ReportFacts) =>
  section(
    'Kegiatan',
    [
      { header: 'Tanggal', width: 18 },
      { header: 'Materi dan catatan', width: 45 },
      ...MARKS.map((mark) => ({ header: MARK_LETTERS[mark], width: 6, align: 'center' as const })),
    ],
    meetings.map(({ id, date, topic, notes, cancelled, cancel_reason }) => {
      if (cancelled) return [dayText(date), `Dibatalkan: ${cancel_reason}`];
      const marks = marksAtMeeting(register, id);
      const tally = tallyMarks(lines.filter((line) => isInClubOn(line, date)).flatMap((line) => marks[line.id] ?? []));
      return [dayText(date), `${topic}\n${notes}`.trim(), ...MARKS.map((mark) => tally[mark])];
    }),
  );

const awardSection = ({ awards }: ReportFacts) =>
  section(
    'Prestasi',
    [
      { header: 'Tanggal', width: 18 },
      { header: 'Prestasi dan penyelenggara', width: 29 },
      { header: 'Tingkat', width: 16 },
      { header: 'Peraih', width: 24 },
    ],
    awards.map((award) => [
      dayText(award.date),
      `${awardTitle(award)}\n${award.organizer}`,
      awardLevelText(award.level),
      award.winners.map(({ name }) => name).join('\n'),
    ]),
  );

const memberSection = ({ lines, grades }: ReportFacts) =>
  section(
    'Lampiran: anggota dan nilai',
    [
      { header: 'Nama', width: 30 },
      { header: 'Kelas', width: 16 },
      { header: 'Jabatan', width: 14 },
      { header: 'Hadir', width: 11, align: 'center' },
      { header: 'Predikat', width: 16 },
    ],
    lines.map(({ id, name, class_name, office, present, total }) => {
      const predicate = grades[id]?.predicate;
      return [name, class_name, office, `${present} dari ${total}`, predicate ? clubPredicateText(predicate) : '–'];
    }),
  );

export const printClubReport: Handler<'printClubReport'> = async ({ club_id, term }, context) => {
  const club = await needOwnClub(context, club_id);
  const semester = await readReportFacts(context, club, term);
  return pdfFile(context, {
    title: `Laporan ${club.name} · ${termText(term)}`,
    blocks: [
      heading('LAPORAN KEGIATAN EKSTRAKURIKULER', club.name, termText(term)),
      summary(club, semester),
      ...meetingSection(semester),
      ...(semester.meetings.length > 0 ? [MARK_LEGEND] : []),
      ...awardSection(semester),
      gap(8),
      signatures(...headAndAuthor(context, 'Pembina', club.advisor_names[0] ?? '')),
      startPage,
      ...memberSection(semester),
      ...(await photoBlocks(context.blobs, semester.meetings)),
    ],
  });
};
