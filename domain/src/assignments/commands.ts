import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import { courseworkFields, scoreOrBlank } from '../grades/commands';
import { MAX_SUBMISSION_FILES, type ClassAssignment, type WorkSubmission } from './records';

const submissionFields = { assignment_id: field.id, student_id: field.id, revision: field.revision };

const contentFields = {
  text: field.optionalText(10_000),
  file_urls: z.array(field.mediaPath).max(MAX_SUBMISSION_FILES),
};

const hasContent = ({ text, file_urls }: Pick<WorkSubmission, 'text' | 'file_urls'>) =>
  text !== '' || file_urls.length > 0;

export const assignmentsCommands = {
  saveAssignment: command(
    ['teacher', 'staff'],
    z.object({
      ...courseworkFields,
      title: field.text(120),
      instructions: field.optionalText(5000),
      due_day: field.day,
      due_time: field.time,
      attachment_url: field.mediaPath.nullable(),
    }),
  ).returns<ClassAssignment>(),
  /** Also deletes the submissions, unless there are more than the `confirmed_submission_count` shown to the user. */
  deleteAssignment: command(
    ['teacher', 'staff'],
    z.object({ id: field.id, confirmed_submission_count: z.int().min(0) }),
  ),
  submitAnswer: command(
    ['student'],
    z
      .object({
        ...submissionFields,
        ...contentFields,
        /** The student has confirmed that this makes an on-time submission late. */
        accepts_late: z.boolean(),
      })
      .refine(hasContent, field.because('work-empty', 'text')),
  ).returns<WorkSubmission>(),
  /** With a null `score`, the student receives `comment` and may resubmit. */
  gradeAnswer: command(
    ['teacher', 'staff'],
    z.object({ ...submissionFields, score: scoreOrBlank, comment: field.blankOr(field.text(1000)) }),
  ).returns<WorkSubmission>(),
  /** Edits a submission, or with `revision` 0 creates one, such as for an answer delivered on paper. */
  correctAnswer: command(
    ['staff'],
    z
      .object({ ...submissionFields, ...contentFields, submitted_day: field.day, submitted_time: field.time })
      .refine(hasContent, field.because('work-empty', 'text')),
  ).returns<WorkSubmission>(),
  deleteAnswer: command(['staff'], z.object(submissionFields)),
};
