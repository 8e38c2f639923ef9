import type { WeightedAssessment } from '@rehal/domain';
import { read, type Database } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { mustTeach, newCoursework } from './courses';

const gradesOf = (db: Database, id: string) => db.all('grades').where('assessment_id', '==', id);

export const defineAssessment: Handler<'defineAssessment'> = ({ id, revision, name, weight, ...course }, context) =>
  context.db.transaction(async (tx) => {
    const ref = context.db.ref('assessments', id);
    const stored = await read(ref, tx);
    await mustTeach(context, stored ?? course);
    if (!isNewEdit(stored, revision, { name, weight }) && stored) return stored;

    const assessment: WeightedAssessment = {
      ...(stored ?? { ...(await newCoursework(context, id, course)), scored_count: 0 }),
      name,
      weight,
      revision: revision + 1,
    };
    if (stored)
      for (const grade of (await tx.get(gradesOf(context.db, id))).docs) tx.update(grade.ref, { name, weight });
    tx.set(ref, assessment);
    return assessment;
  });

export const discardAssessment: Handler<'discardAssessment'> = ({ id }, context) =>
  context.db.transaction(async (tx) => {
    const ref = context.db.ref('assessments', id);
    const stored = await read(ref, tx);
    if (!stored) return;
    await mustTeach(context, stored);
    for (const grade of (await tx.get(gradesOf(context.db, id))).docs) tx.delete(grade.ref);
    tx.delete(ref);
  });
