import { hasMetBy, isTimetabledOn, plusDays, schoolTime, type Lesson } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';

const LESSON_RECORDS = ['attendance_sheets', 'agenda_entries'] as const;

/** Today's meeting is history once it is recorded or over. One entered today may still be corrected. */
async function isHistoryToday({ db, today, now, school }: ServerContext, tx: Transaction, lesson: Lesson) {
  if (!isTimetabledOn(lesson, today)) return false;
  if (lesson.from < today && lesson.end <= schoolTime(new Date(now), school.zone)) return true;
  const records = await Promise.all(
    LESSON_RECORDS.map((name) =>
      tx.get(db.all(name).where('session_id', '==', lesson.id).where('date', '==', today).limit(1)),
    ),
  );
  return records.some((found) => !found.empty);
}

/** How a lesson leaves the timetable without touching the past. One that never met leaves no trace. */
export async function planEnding(context: ServerContext, tx: Transaction, lesson: Lesson) {
  const { db, today } = context;
  const to = (await isHistoryToday(context, tx, lesson)) ? today : plusDays(today, -1);
  const hasMet = hasMetBy(lesson, to);
  const ref = db.ref('sessions', lesson.id);
  return {
    hasMet,
    successorFrom: plusDays(to, 1) < lesson.from ? lesson.from : plusDays(to, 1),
    write: () => void (hasMet ? tx.update(ref, { to }) : tx.delete(ref)),
  };
}
