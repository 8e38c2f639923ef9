import {
  classOn,
  countInStretches,
  everyJuz,
  gainedDuring,
  holdingsOf,
  isRecital,
  juzStretch,
  knownThrough,
  mushafPagesIn,
  percentOfPages,
  Problem,
  RECITAL_GRADES,
  RECITAL_KINDS,
  recitalText,
  sameTerm,
  targetPagesOf,
  termKey,
  termSpan,
  termText,
  byName,
} from '@rehal/domain';
import { list, read } from '../core/database';
import type { Handler } from '../core/topic';
import { fileOnce, printFiled } from './filing';
import { needOwnCircle, readLearner } from './learner';
import { studentsLogsBetween } from './queries';
import { reportLayout, type ReportFacts } from './reportLayout';

const NOTES_PRINTED = 3;

/** A past semester's report shows the student as they stood at its end. */
export const issueHifzReport: Handler<'issueHifzReport'> = async ({ student_id, ...term }, context) => {
  const { db, school, today } = context;
  const { student, progress } = await readLearner(context, student_id);
  const circle = await needOwnCircle(context, progress.circle_id);
  if (!school.terms.some((each) => sameTerm(each, term))) throw new Problem('not-found');

  const span = termSpan(school, term);
  const lastDay = span.to ?? today;
  const [logs, room, targets, materials] = await Promise.all([
    list(db.query(studentsLogsBetween, { student_id: [student_id], date: [span.from, lastDay] })),
    read(db.ref('classes', classOn(student, lastDay) ?? student.class_id)),
    read(db.ref('memorization_targets', termKey(term))),
    list(db.all('memorization_materials')),
  ]);
  const formerCircleId = span.to === null ? null : logs[0]?.circle_id;
  const shownCircle = formerCircleId ? await read(db.ref('circles', formerCircleId)) : circle;
  const recitals = logs.filter(isRecital).reverse();
  const holdings = holdingsOf(progress);
  const known = knownThrough(holdings, lastDay);

  const facts: ReportFacts = {
    term,
    nis: student.nis,
    class_name: room?.name ?? student.class_name,
    circle_name: shownCircle?.name ?? null,
    teacher_names: shownCircle?.teacher_names ?? [],
    known_pages: mushafPagesIn(known),
    gained_pages: mushafPagesIn(gainedDuring(holdings, span)),
    target_pages: targetPagesOf(progress, term, targets, room?.grade_level),
    juz_percents: everyJuz().map((juz) => percentOfPages(known, juzStretch(juz, school.juz_division))),
    tallies: RECITAL_KINDS.map((kind) => ({
      kind,
      by_grade: RECITAL_GRADES.map(
        (grade) => recitals.filter((log) => log.kind === kind && log.grade === grade).length,
      ),
    })),
    days_unheard: logs.length - recitals.length,
    tests: recitals
      .filter((log) => log.kind === 'tasmi')
      .map((log) => ({
        date: log.date,
        portion: recitalText(log, school.juz_division),
        examiner: log.examiner,
        grade: log.grade,
        score: log.score,
      })),
    materials: materials
      .sort(byName)
      .map((material) => ({
        name: material.name,
        known: countInStretches(knownThrough(holdingsOf(progress, material), lastDay)),
        total: material.item_count,
      }))
      .filter((material) => material.known > 0),
    notes: recitals
      .filter((log) => log.note)
      .slice(-NOTES_PRINTED)
      .map(({ date, note }) => ({ date, note })),
  };
  const title = `Laporan Tahfidz ${termText(term)}`;
  const document = await db.transaction((tx) =>
    fileOnce(context, tx, student, { layout: 'memorization_report', title, facts }),
  );
  return printFiled(context, reportLayout, document);
};
