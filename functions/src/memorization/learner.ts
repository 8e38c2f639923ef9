import { blankHifzProgress, type HifzProgress, type RecitalLog, type Student, type StudyCircle } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { need, read } from '../core/database';

export interface Learner {
  student: Student;
  progress: HifzProgress;
}

/** A correction removes one version and adds another. */
export type LogChange = Record<'removed' | 'added', RecitalLog | null>;

/** Every change to a student's logs reads their progress first, which puts concurrent changes in a line. */
export async function readLearner({ db }: CallerContext, studentId: string, tx?: Transaction): Promise<Learner> {
  const [progress, student] = await Promise.all([
    read(db.ref('memorization_progress', studentId), tx),
    need(db.ref('students', studentId)),
  ]);
  return { student, progress: progress ?? blankHifzProgress(studentId) };
}

/** Refuses all but staff and the circle's teachers. */
export async function needOwnCircle(context: CallerContext, circleId: string | null): Promise<StudyCircle | null> {
  const circle = circleId ? await read(context.db.ref('circles', circleId)) : null;
  allowIf(context.isStaff || Boolean(circle?.teacher_ids.includes(context.caller.id)));
  return circle;
}
