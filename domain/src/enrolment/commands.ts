import { z } from 'zod';
import { madeId } from '../accounts/fields';
import { command } from '../core/command';
import * as field from '../core/fields';
import type { GeneratedFile } from '../core/media';
import type { RunProgress } from '../core/records';
import { APP_LANGUAGES } from '../core/wording';
import { STUDENT_LIST_LIMITS, type ImportPreview } from './records';

// The file travels with the command and is never stored, since it holds NIK, income and the like.
const listFile = { file: z.instanceof(Blob), file_name: field.text(255) };

export const enrolmentCommands = {
  makeImportTemplate: command(['staff'], z.object({})).returns<GeneratedFile>(),
  previewImport: command(
    ['staff'],
    z.object({ ...listFile, language: z.enum(APP_LANGUAGES) }),
  ).returns<ImportPreview>(),
  /** Makes the classes and sets the students aside for `runImport`. */
  confirmImport: command(
    ['staff'],
    z.object({
      id: madeId,
      ...listFile,
      fingerprint: field.text(64),
      sibling_phones: z.array(field.text(20)).max(STUDENT_LIST_LIMITS.rows),
    }),
  ),
  runImport: command(['staff'], z.object({ id: madeId, file_name: field.text(255) })).returns<RunProgress>(),
  printSlips: command(
    ['staff'],
    z.object({ id: madeId, class_id: field.id, is_reprint: z.boolean() }),
  ).returns<GeneratedFile>(),
};
