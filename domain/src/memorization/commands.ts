import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import type { GeneratedFile } from '../core/media';
import { scoreOrBlank } from '../grades/commands';
import { ayahRangeProblem, MUSHAF } from './mushaf';
import {
  LEARNING_ORDERS,
  MOST_IN_CIRCLE,
  RECITAL_GRADES,
  RECITAL_KINDS,
  UNHEARD_KINDS,
  type HifzProgress,
} from './records';

const STAFF = ['staff'] as const;
const LISTENERS = ['teacher', 'staff'] as const;
const MOST_RANGES = 300;
const MOST_ITEMS = 2000;

// With no `_`, it cannot take the id of a day's mark.
const ownId = field.id.regex(/^[^_]+$/);
const ayahPlace = z.tuple([z.int(), z.int()]);
const ayahRange = z.object({ from: ayahPlace, to: ayahPlace }).superRefine((range, context) => {
  const problem = ayahRangeProblem(range);
  if (problem) context.addIssue({ code: 'custom', message: problem.reason, params: problem.facts });
});
const ayahRanges = z.array(ayahRange).max(MOST_RANGES);
const item = z.int().min(1).max(MOST_ITEMS);
const itemRange = z
  .object({ from: item, to: item })
  .refine(({ from, to }) => from <= to, field.because('range-reversed'));
const targetPages = field.blankOr(field.wholeNumber(0, MUSHAF.pages));
const term = { academic_year: z.string().regex(/^20\d\d\/20\d\d$/), semester: z.literal([1, 2]) };

export const memorizationCommands = {
  /** `class_id` brings that whole class into a new circle. */
  saveCircle: command(
    STAFF,
    z.object({
      id: ownId,
      revision: field.revision,
      name: field.text(60),
      teacher_ids: z.array(field.id).min(1).max(6),
      class_id: field.id.nullable(),
    }),
  ),
  /** Out of whichever circles they are in, and into this one or none. */
  moveToCircle: command(
    STAFF,
    z.object({ circle_id: field.id.nullable(), student_ids: z.array(field.id).min(1).max(MOST_IN_CIRCLE) }),
  ),
  closeCircle: command(STAFF, z.object({ id: field.id })),
  saveOtherMaterial: command(
    STAFF,
    z.object({
      id: ownId.refine((id) => id !== 'quran'),
      name: field.text(60),
      item_count: field.wholeNumber(1, MOST_ITEMS),
      archived: z.boolean(),
    }),
  ),

  saveHifzTargets: command(
    STAFF,
    z.object({
      ...term,
      grades: z.array(z.object({ level: z.int().min(1).max(12), pages: targetPages })).max(12),
      due_on: field.day,
    }),
  ),
  /** Names only what changes, so that an old copy on a phone undoes nobody's work. */
  changeHifzPlan: command(
    LISTENERS,
    z.object({
      student_id: field.id,
      order: z.enum(LEARNING_ORDERS).optional(),
      /** For the current semester. Null returns to the grade's target. */
      target_pages: targetPages.optional(),
      opening_added: ayahRanges.default([]),
      opening_removed: ayahRanges.default([]),
    }),
  ).returns<HifzProgress>(),
  saveRecital: command(
    LISTENERS,
    z
      .object({
        id: ownId,
        revision: field.revision,
        student_id: field.id,
        date: field.day,
        kind: z.enum(RECITAL_KINDS),
        material_id: field.id.nullable(),
        ranges: ayahRanges,
        items: z.array(itemRange).max(MOST_RANGES),
        grade: z.enum(RECITAL_GRADES),
        note: field.optionalText(500),
        examiner: field.optionalText(100),
        score: scoreOrBlank,
      })
      .refine(({ kind, examiner }) => kind !== 'tasmi' || examiner !== '', field.because('required', 'examiner'))
      .refine(
        ({ material_id, ranges, items }) => (material_id === null ? ranges : items).length > 0,
        field.because('portion-empty', 'ranges'),
      ),
  ).returns<HifzProgress>(),
  markUnheard: command(
    LISTENERS,
    z.object({ student_id: field.id, date: field.day, kind: z.enum(UNHEARD_KINDS) }),
  ).returns<HifzProgress>(),
  removeRecitalLog: command(LISTENERS, z.object({ id: field.id, student_id: field.id })).returns<HifzProgress>(),
  /** These two also reply with the PDF, since a teacher cannot open a family's Documents. */
  issueHifzReport: command(LISTENERS, z.object({ student_id: field.id, ...term })).returns<GeneratedFile>(),
  issueJuzCertificate: command(
    LISTENERS,
    z.object({ student_id: field.id, juz: z.int().min(1).max(MUSHAF.juz) }),
  ).returns<GeneratedFile>(),
  exportCircleMonth: command(LISTENERS, z.object({ circle_id: field.id, month: field.month })).returns<GeneratedFile>(),
};
