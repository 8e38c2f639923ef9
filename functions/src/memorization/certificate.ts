import {
  dayText,
  isRecital,
  juzStretch,
  numberText,
  portionOfRecital,
  portionText,
  Problem,
  recitalMoment,
  recitalTrack,
  stretchesCover,
  stretchesInside,
  type Day,
  type RecitalLog,
  type Stretch,
} from '@rehal/domain';
import { compact, isEqual, pick, sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { list, type Database } from '../core/database';
import type { Handler, LayoutOf } from '../core/topic';
import {
  gap,
  headSigner,
  paragraph,
  placeAndDate,
  PRINT_COLORS,
  signatures,
  type Block,
  type Lettering,
} from '../print';
import { fileOnce, printFiled, validDocuments, type Dated } from './filing';
import { needOwnCircle, readLearner, type LogChange } from './learner';

export const LOST_TASMI = "Tasmi' yang menjadi dasarnya telah diubah atau dihapus.";

interface CertificateFacts {
  juz: number;
  stretch: Stretch;
  log_ids: string[];
  nis: string | null;
  passed_on: Day;
  examiner: string | null;
  /** Null when the juz was passed in several sittings. */
  grade: string | null;
  score: number | null;
}

export const issueJuzCertificate: Handler<'issueJuzCertificate'> = async ({ student_id, juz }, context) => {
  const document = await context.db.transaction(async (tx) => {
    const { db, school } = context;
    const { student, progress } = await readLearner(context, student_id, tx);
    await needOwnCircle(context, progress.circle_id);

    const stretch = juzStretch(juz, school.juz_division);
    const ofStudent = db.all('memorization_logs').where('student_id', '==', student_id);
    const tests = await list(ofStudent.where('track', '==', recitalTrack(null, 'tasmi')), tx);
    const passes = sortBy(tests.filter(isRecital), [recitalMoment]).filter(
      (log) => log.grade !== 'repeat' && stretchesInside(portionOfRecital(log), [stretch]).length > 0,
    );
    const whole = passes.findLast((log) => stretchesCover(portionOfRecital(log), [stretch]));
    const last = whole ?? passes.at(-1);
    if (!last || !stretchesCover(passes.flatMap(portionOfRecital), [stretch]))
      throw new Problem('juz-not-passed', { juz });

    const facts: CertificateFacts = {
      juz,
      stretch,
      log_ids: (whole ? [whole] : passes).map(({ id }) => id),
      nis: student.nis,
      passed_on: last.date,
      examiner: last.examiner,
      grade: whole?.grade ?? null,
      score: whole?.score ?? null,
    };
    return fileOnce(context, tx, student, { layout: 'juz_certificate', title: `Syahadah Tahfidz Juz ${juz}`, facts });
  });
  return printFiled(context, certificateLayout, document);
};

const substanceOf = (log: RecitalLog | null) =>
  log && isRecital(log) && pick(log, ['track', 'date', 'ranges', 'grade', 'score', 'examiner']);

/** The certificates that would say something untrue once this log is corrected or deleted. */
export async function certificatesLost(db: Database, tx: Transaction, { removed, added }: LogChange) {
  if (removed?.kind !== 'tasmi' || isEqual(substanceOf(removed), substanceOf(added))) return [];
  const issued = await validDocuments<CertificateFacts>(db, tx, removed.student_id, 'juz_certificate');
  return issued.filter(({ facts }) => facts.log_ids.includes(removed.id));
}

const doubleBorder: Block = (pdf) => {
  const { width, height } = pdf.page;
  for (const [inset, thickness] of [
    [14, 3],
    [20, 0.75],
  ] as const)
    pdf
      .lineWidth(thickness)
      .rect(inset, inset, width - 2 * inset, height - 2 * inset)
      .stroke(PRINT_COLORS.accent);
};

const centred = (text: string, style: Lettering, spaceAfter: number) =>
  paragraph(text, { ...style, align: 'center' }, spaceAfter);

export const certificateLayout: LayoutOf<Dated<CertificateFacts>> = (document) => {
  const { juz, stretch, nis, passed_on, examiner, grade, score } = document.facts;
  const { accent, faint } = PRINT_COLORS;
  const result = grade ? ` dengan nilai ${grade}${score === null ? '' : ` (skor ${numberText(score)})`}` : '';
  return {
    landscape: true,
    blocks: [
      doubleBorder,
      gap(10),
      centred('SYAHADAH TAHFIDZ', { size: 26, bold: true, color: accent }, 0),
      centred(`Nomor ${document.number}`, { color: faint }, 24),
      centred('Diberikan kepada', { size: 12 }, 0),
      centred(document.student_name, { size: document.student_name.length > 42 ? 17 : 28, bold: true }, 0),
      centred(compact([nis && `NIS ${nis}`, `Kelas ${document.class_name}`]).join(' · '), { color: faint }, 20),
      centred("yang telah lulus tasmi' hafalan Al-Qur'an", { size: 12 }, 0),
      centred(`Juz ${juz}`, { size: 24, bold: true, color: accent }, 0),
      centred(`${portionText([stretch])}, pada ${dayText(passed_on)}${result}`, { size: 12 }, 34),
      signatures(
        { above: ['Penguji'], name: examiner ?? '' },
        headSigner(document.letterhead, placeAndDate(document.letterhead, document.facts.issued_on)),
      ),
    ],
  };
};
