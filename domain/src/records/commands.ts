import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import { parseRecordPoints } from './points';
import { DISCIPLINE_CATEGORIES } from './records';

const RECORDERS = ['teacher', 'staff'] as const;

export const recordPoints = field.typedNumber(parseRecordPoints, 'points-out-of-range');

export const recordsCommands = {
  saveDisciplineEntry: command(
    RECORDERS,
    z.object({
      id: field.id,
      revision: field.revision,
      student_id: field.id,
      date: field.day,
      category: z.enum(DISCIPLINE_CATEGORIES),
      points: recordPoints,
      description: field.text(500),
    }),
  ),
  removeDisciplineEntry: command(RECORDERS, z.object({ id: field.id })),
  saveStudentPortrait: command(RECORDERS, z.object({ student_id: field.id, photo_url: field.mediaPath.nullable() })),
};
