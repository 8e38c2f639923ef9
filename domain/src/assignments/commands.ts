import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import { courseworkFields, scoreOrBlank } from '../grades/commands';
import { MOST_SUBMISSION_FILES, type ClassAssignment, type WorkSubmission } from './records';

const submissionFields = { assignment_id: field.id, student_id: field.id, revision: field.revision };

export const assignmentsCommands = {
  assignWork: command(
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
  withdrawAssignment: command(['teacher', 'staff'], z.object({ id: field.id })),
  handInWork: command(
    ['student'],
    z
      .object({
        ...submissionFields,
        text: field.optionalText(10_000),
        file_urls: z.array(field.mediaPath).max(MOST_SUBMISSION_FILES),
        /** The student has agreed that this turns on-time work into late work. */
        accepts_late: z.boolean(),
      })
      .refine(({ text, file_urls }) => text !== '' || file_urls.length > 0, field.because('work-empty', 'text')),
  ).returns<WorkSubmission>(),
  /** With no score, the student gets the comment and may resubmit. */
  gradeWork: command(
    ['teacher', 'staff'],
    z.object({ ...submissionFields, score: scoreOrBlank, comment: field.blankOr(field.text(1000)) }),
  ).returns<WorkSubmission>(),
};
