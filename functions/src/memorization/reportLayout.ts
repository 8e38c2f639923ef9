import {
  numberText,
  RECITAL_GRADES,
  shortDayText,
  termText,
  type Day,
  type Recital,
  type RecitalKind,
  type Term,
} from '@rehal/domain';
import { chunk, sum } from 'es-toolkit';
import type { LayoutOf } from '../core/topic';
import {
  contentBox,
  drawLines,
  facts,
  heading,
  headSigner,
  makeRoom,
  placeAndDate,
  PRINT_COLORS,
  signatures,
  subheading,
  table,
  type Block,
  type TableColumn,
} from '../print';
import type { Dated } from './filing';
import { gradeWord, KIND_WORDS } from './printedWords';

export interface ReportFacts {
  term: Term;
  nis: string | null;
  class_name: string;
  circle_name: string | null;
  teacher_names: string[];
  known_pages: number;
  gained_pages: number;
  target_pages: number | null;
  juz_percents: number[];
  tallies: { kind: RecitalKind; by_grade: number[] }[];
  days_unheard: number;
  tests: (Pick<Recital, 'date' | 'examiner' | 'grade' | 'score'> & { portion: string })[];
  materials: { name: string; known: number; total: number }[];
  notes: { date: Day; note: string }[];
}

const JUZ_PER_ROW = 15;
const JUZ_BOX_HEIGHT = 29;

const juzBoxes =
  (percents: number[]): Block =>
  (pdf) => {
    const content = contentBox(pdf);
    const step = content.width / JUZ_PER_ROW;
    chunk(percents, JUZ_PER_ROW).forEach((row, rowIndex) => {
      makeRoom(pdf, JUZ_BOX_HEIGHT);
      row.forEach((percent, index) => {
        const box = { x: content.x + index * step, y: pdf.y, width: step - 3 };
        const ground = percent === 100 ? PRINT_COLORS.accent : percent > 0 ? PRINT_COLORS.shade : 'white';
        const style = { color: percent === 100 ? 'white' : PRINT_COLORS.text, align: 'center' } as const;
        pdf
          .lineWidth(0.5)
          .roundedRect(box.x, box.y, box.width, JUZ_BOX_HEIGHT, 4)
          .fillAndStroke(ground, PRINT_COLORS.rule);
        drawLines(
          pdf,
          [String(rowIndex * JUZ_PER_ROW + index + 1)],
          { ...box, y: box.y + 2 },
          { ...style, bold: true },
        );
        drawLines(pdf, [percent > 0 ? `${percent}%` : ''], { ...box, y: box.y + 16 }, { ...style, size: 7 });
      });
      pdf.y += JUZ_BOX_HEIGHT + 3;
    });
    pdf.y += 8;
  };

const pagesText = (pages: number) => `${numberText(pages)} halaman`;
const figure = (header: string): TableColumn => ({ header, width: 8, align: 'center' });
const ifAny = (rows: unknown[], ...blocks: Block[]) => (rows.length > 0 ? blocks : []);

function targetText({ target_pages, gained_pages }: ReportFacts) {
  if (!target_pages) return 'Tidak ditetapkan';
  return `${pagesText(target_pages)}\n(${gained_pages >= target_pages ? 'tercapai' : 'belum tercapai'})`;
}

export const reportLayout: LayoutOf<Dated<ReportFacts>> = (document) => {
  const report = document.facts;
  const { tests, materials, notes } = report;
  const wholeJuz = report.juz_percents.filter((percent) => percent === 100);
  return {
    blocks: [
      heading("LAPORAN TAHFIDZ AL-QUR'AN", `${termText(report.term)} · Nomor ${document.number}`),
      facts([
        ['Nama', document.student_name],
        ['NIS / Kelas', `${report.nis ?? '–'} / ${report.class_name}`],
        ['Halaqah', report.circle_name ?? '–'],
      ]),
      table(
        {
          columns: ['Jumlah hafalan', 'Juz selesai', 'Tambahan semester', 'Target semester', 'Tidak setor'].map(figure),
          rows: [
            [
              pagesText(report.known_pages),
              `${wholeJuz.length} juz`,
              pagesText(report.gained_pages),
              targetText(report),
              `${report.days_unheard} hari`,
            ],
          ],
        },
        9,
      ),
      juzBoxes(report.juz_percents),
      ...ifAny(
        materials,
        facts([
          ['Hafalan lain', materials.map(({ name, known, total }) => `${name} ${known} dari ${total}`).join('; ')],
        ]),
      ),
      table({
        columns: [{ header: 'Setoran', width: 20 }, ...[...RECITAL_GRADES.map(gradeWord), 'Jumlah'].map(figure)],
        rows: report.tallies.map(({ kind, by_grade }) => [KIND_WORDS[kind], ...by_grade, sum(by_grade)]),
      }),
      ...ifAny(
        tests,
        subheading("Tasmi'"),
        table({
          columns: [
            { header: 'Tanggal', width: 10 },
            { header: 'Hafalan', width: 30 },
            { header: 'Penguji', width: 26 },
            ...['Nilai', 'Skor'].map(figure),
          ],
          rows: tests.map((test) => [
            shortDayText(test.date),
            test.portion,
            test.examiner,
            gradeWord(test.grade),
            test.score,
          ]),
        }),
      ),
      ...ifAny(
        notes,
        subheading('Catatan guru'),
        facts(
          notes.map(({ date, note }) => [shortDayText(date), note]),
          44,
        ),
      ),
      signatures(
        { above: ['Orang tua/wali'], name: '' },
        { above: ['Guru halaqah'], name: report.teacher_names[0] ?? '' },
        headSigner(document.letterhead, placeAndDate(document.letterhead, document.facts.issued_on)),
      ),
    ],
  };
};
