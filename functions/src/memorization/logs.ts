import {
  describeRecital,
  portionOfRecital,
  Problem,
  stampOf,
  UNHEARD_TRACK,
  unheardDayId,
  type CheckedInput,
  type Day,
  type Recital,
  type RecitalLog,
} from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { allowIf } from '../core/caller';
import type { CommandContext } from '../core/context';
import { list, need, read } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { needOwnCircle, readLearner, type Learner } from './learner';
import { replaceLog } from './replaceLog';

/** Reads a student's progress and one of their logs. A teacher may change only their own. */
async function openLog(context: CommandContext, tx: Transaction, studentId: string, id: string) {
  const [learner, stored] = await Promise.all([
    readLearner(context, studentId, tx),
    read(context.db.ref('memorization_logs', id), tx),
  ]);
  if (stored) allowIf(stored.student_id === studentId && (context.isStaff || stored.teacher_id === context.caller.id));
  return { learner, stored };
}

/** A correction keeps the log's author and circle. */
function frameOf({ caller, school, now }: CommandContext, learner: Learner, stored: RecitalLog | null, date: Day) {
  return {
    ...stampOf(learner.student, school, date),
    date,
    circle_id: (stored ?? learner.progress).circle_id,
    teacher_id: stored?.teacher_id ?? caller.id,
    teacher_name: stored?.teacher_name ?? caller.name,
    created_at: stored?.created_at ?? now,
  };
}

async function contentOf(input: CheckedInput<'saveRecital'>, { db }: CommandContext) {
  const { date, kind, material_id, grade, note } = input;
  const material = material_id ? await need(db.ref('memorization_materials', material_id)) : null;
  const [ranges, items] = material ? [[], input.items] : [input.ranges, []];
  if (material && items.some(({ to }) => to > material.item_count))
    throw new Problem('no-such-item', { name: material.name, items: material.item_count }, 'ranges');
  const { examiner, score } = kind === 'tasmi' ? input : { examiner: null, score: null };
  const content = { date, kind, material_id, ranges, items, grade, note, examiner, score };
  return { ...content, ...describeRecital(kind, portionOfRecital(content), material) };
}

export const saveRecital: Handler<'saveRecital'> = async (input, context) => {
  const { id, revision, student_id, date } = input;
  if (date > context.today) throw new Problem('future-date', {}, 'date');
  const content = await contentOf(input, context);
  return context.db.transaction(async (tx) => {
    const { learner, stored } = await openLog(context, tx, student_id, id);
    if (!stored) await needOwnCircle(context, learner.progress.circle_id);
    if (!isNewEdit(stored as Recital | null, revision, content)) return learner.progress;
    const added: Recital = { id, ...frameOf(context, learner, stored, date), ...content, revision: revision + 1 };
    return replaceLog(context, tx, learner, { removed: stored, added });
  });
};

export const markUnheard: Handler<'markUnheard'> = async ({ student_id, date, kind }, context) => {
  const { db } = context;
  if (date > context.today) throw new Problem('future-date', {}, 'date');
  const id = unheardDayId(student_id, date);
  return db.transaction(async (tx) => {
    const { learner, stored } = await openLog(context, tx, student_id, id);
    if (!stored) await needOwnCircle(context, learner.progress.circle_id);
    if (stored?.kind === kind) return learner.progress;
    const thatDay = db.all('memorization_logs').where('student_id', '==', student_id).where('date', '==', date);
    if (!stored && (await list(thatDay.limit(1), tx)).length > 0) throw new Problem('already-heard');
    const added = { id, ...frameOf(context, learner, stored, date), track: UNHEARD_TRACK, kind, grade: null };
    return replaceLog(context, tx, learner, { removed: stored, added });
  });
};

export const removeRecitalLog: Handler<'removeRecitalLog'> = ({ id, student_id }, context) =>
  context.db.transaction(async (tx) => {
    const { learner, stored } = await openLog(context, tx, student_id, id);
    return stored ? replaceLog(context, tx, learner, { removed: stored, added: null }) : learner.progress;
  });
