import {
  holdingsOf,
  isRecital,
  numberText,
  recitalText,
  wholeJuzIn,
  type HifzProgress,
  type RecitalLog,
  type Student,
} from '@rehal/domain';
import { difference, isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { inboxItemRef, notify, parentsOf, type Notice } from '../notifications/notify';
import type { Learner, LogChange } from './learner';

const targetOf = (student: Student) => ({ type: 'memorization', id: student.id });
const juzKey = (student: Student, juz: number) => `juz_${student.id}_${juz}`;
const juzKnown = ({ school }: ServerContext, progress: HifzProgress) =>
  wholeJuzIn(holdingsOf(progress).known, school.juz_division);

function withdraw(context: ServerContext, tx: Transaction, student: Student, key: string) {
  for (const parentId of student.parent_ids) tx.delete(inboxItemRef(context, parentId, key));
}

/** A correction takes back news that is no longer true. */
export function withdrawJuzNews(context: ServerContext, tx: Transaction, before: Learner, after: HifzProgress): void {
  for (const juz of difference(juzKnown(context, before.progress), juzKnown(context, after)))
    withdraw(context, tx, before.student, juzKey(before.student, juz));
}

export function tellOfFinishedJuz(context: ServerContext, tx: Transaction, before: Learner, after: HifzProgress): void {
  const { student } = before;
  for (const juz of difference(juzKnown(context, after), juzKnown(context, before.progress))) {
    notify(context, tx, parentsOf(student), {
      key: juzKey(student, juz),
      target: targetOf(student),
      words: {
        id: {
          title: `Juz ${juz} selesai dihafal`,
          body: `Alhamdulillah, ${student.name} telah menyelesaikan hafalan juz ${juz}.`,
        },
        en: {
          title: `Juz ${juz} is memorized`,
          body: `Alhamdulillah, ${student.name} has finished memorizing juz ${juz}.`,
        },
      },
    });
  }
}

function tasmiNotice({ school }: ServerContext, student: Student, log: RecitalLog | null): Notice | null {
  if (!log || !isRecital(log) || log.kind !== 'tasmi') return null;
  const { grade, score, examiner } = log;
  const what = `${student.name}, ${recitalText(log, school.juz_division)}`;
  const [hasil, result] =
    grade === 'repeat'
      ? ['perlu mengulang', 'to be repeated']
      : [`lulus dengan nilai ${grade}`, `passed with grade ${grade}`];
  const [skor, points] = score === null ? ['', ''] : [` (skor ${numberText(score)})`, ` (score ${score})`];
  return {
    key: `tasmi_${log.id}`,
    target: targetOf(student),
    words: {
      id: { title: "Hasil tasmi'", body: `${what}: ${hasil}${skor}. Penguji: ${examiner}` },
      en: { title: "Tasmi' result", body: `${what}: ${result}${points}. Examiner: ${examiner}` },
    },
  };
}

export function tellOfTasmi(
  context: ServerContext,
  tx: Transaction,
  student: Student,
  { removed, added }: LogChange,
): void {
  const [before, after] = [tasmiNotice(context, student, removed), tasmiNotice(context, student, added)];
  if (after && !isEqual(before, after)) notify(context, tx, parentsOf(student), after);
  if (before && !after) withdraw(context, tx, student, before.key);
}
