import {
  daySerial,
  packDated,
  Problem,
  stampDated,
  stretchesOutside,
  stretchOfRange,
  termKey,
  termSpan,
  unpackDated,
} from '@rehal/domain';
import { omit } from 'es-toolkit';
import type { Handler } from '../core/topic';
import { needOwnCircle, readLearner } from './learner';
import { withdrawJuzNews } from './news';

export const saveOtherMaterial: Handler<'saveOtherMaterial'> = async (material, { db }) => {
  await db.ref('memorization_materials', material.id).set(material);
};

export const saveHifzTargets: Handler<'saveHifzTargets'> = async (targets, { db, school }) => {
  if (targets.due_on < termSpan(school, targets).from) throw new Problem('due-before-semester', {}, 'due_on');
  const ref = db.ref('memorization_targets', termKey(targets));
  await ref.set({ ...targets, id: ref.id });
};

export const changeHifzPlan: Handler<'changeHifzPlan'> = (change, context) =>
  context.db.transaction(async (tx) => {
    const { db, school, today } = context;
    const learner = await readLearner(context, change.student_id, tx);
    const { progress } = learner;
    await needOwnCircle(context, progress.circle_id);

    const term = termKey(school);
    const { order = progress.order, target_pages = progress.own_targets[term] ?? null } = change;
    const kept = stretchesOutside(unpackDated(progress.opening), change.opening_removed.map(stretchOfRange));
    const changed = {
      ...progress,
      order,
      opening: packDated(stampDated(kept, change.opening_added.map(stretchOfRange), daySerial(today), 'first')),
      own_targets: { ...omit(progress.own_targets, [term]), ...(target_pages !== null && { [term]: target_pages }) },
    };
    tx.set(db.ref('memorization_progress', changed.id), changed);
    withdrawJuzNews(context, tx, learner, changed);
    return changed;
  });
