import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import type { GradeCell, WeightedAssessment } from './records';
import { parseScore } from './scores';

export const scoreOrBlank = field.blankOr(field.typedNumber(parseScore, 'bad-score'));

/** The class and the subject are fixed by the first save. */
export const courseworkFields = {
  id: z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/),
  revision: field.revision,
  class_id: field.id,
  subject: field.text(100),
};

export const gradesCommands = {
  defineAssessment: command(
    ['teacher', 'staff'],
    z.object({
      ...courseworkFields,
      academic_year: z.string().regex(/^\d{4}\/\d{4}$/),
      semester: z.literal([1, 2]),
      name: field.text(80),
      weight: field.typedNumber((typed) => parseScore(typed.replace(/%$/, '')), 'bad-weight'),
    }),
  ).returns<WeightedAssessment>(),
  discardAssessment: command(['teacher', 'staff'], z.object({ id: field.id })),
  /** Only the cells that were typed in, each with the revision that it started from. */
  enterScores: command(
    ['teacher', 'staff'],
    z.object({
      assessment_id: field.id,
      cells: z
        .array(z.object({ student_id: field.id, revision: field.revision, score: scoreOrBlank }))
        .max(200)
        .refine((cells) => new Set(cells.map((cell) => cell.student_id)).size === cells.length),
    }),
  ).returns<GradeCell[]>(),
};
