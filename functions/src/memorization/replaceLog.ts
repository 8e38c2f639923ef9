import {
  isRecital,
  latestOnTrack,
  summaryBlanking,
  summaryWith,
  UNHEARD_TRACK,
  unheardDayId,
  type HifzProgress,
  type RecitalLog,
} from '@rehal/domain';
import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CommandContext } from '../core/context';
import { list, listAmong, read, type Database } from '../core/database';
import { certificatesLost, LOST_TASMI } from './certificate';
import type { Learner, LogChange } from './learner';
import { tellOfFinishedJuz, tellOfTasmi, withdrawJuzNews } from './news';
import { latestOfTrack } from './queries';

/** The logs that fill what `summaryBlanking` empties. The rest of the history is not read. */
async function neighboursOf(db: Database, tx: Transaction, log: RecitalLog): Promise<RecitalLog[]> {
  const { student_id, track } = log;
  const ofStudent = db.all('memorization_logs').where('student_id', '==', student_id);
  const found = await Promise.all([
    list(db.query(latestOfTrack, { student_id, track }), tx),
    listAmong(
      isRecital(log) ? log.overlap_keys : [],
      (keys) => ofStudent.where('overlap_keys', 'array-contains-any', keys),
      tx,
    ),
  ]);
  return found.flat();
}

/** A student who recites after all is no longer marked as not heard that day. */
async function markOutdatedBy(db: Database, tx: Transaction, { summary }: HifzProgress, log: RecitalLog) {
  const mayExist = isRecital(log) && log.date <= (latestOnTrack(summary, UNHEARD_TRACK)?.date ?? '');
  return mayExist ? read(db.ref('memorization_logs', unheardDayId(log.student_id, log.date)), tx) : null;
}

/** Adds, corrects or deletes a log, together with the summary, the parents' news and any certificate that rested on it. */
export async function replaceLog(
  context: CommandContext,
  tx: Transaction,
  learner: Learner,
  change: LogChange,
): Promise<HifzProgress> {
  const { db } = context;
  const { student, progress } = learner;
  const { removed, added } = change;
  const gone = compact([removed, added && (await markOutdatedBy(db, tx, progress, added))]);
  const neighbours = (await Promise.all(gone.map((log) => neighboursOf(db, tx, log)))).flat();
  const standing = neighbours.filter((log) => !gone.some(({ id }) => id === log.id));
  const summary = summaryWith(gone.reduce(summaryBlanking, progress.summary), compact([...standing, added]));
  const changed = { ...progress, summary };
  const certificates = await certificatesLost(db, tx, change);

  for (const { id } of gone) if (id !== added?.id) tx.delete(db.ref('memorization_logs', id));
  if (added) tx.set(db.ref('memorization_logs', added.id), added);
  tx.set(db.ref('memorization_progress', student.id), changed);
  for (const { id } of certificates) tx.update(db.ref('documents', id), { void_reason: LOST_TASMI });
  withdrawJuzNews(context, tx, learner, changed);
  tellOfFinishedJuz(context, tx, learner, changed);
  tellOfTasmi(context, tx, student, change);
  return changed;
}
