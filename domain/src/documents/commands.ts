import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import { unknownPlaceholder } from './letters';
import { LETTER_KINDS, type IssuedDocument, type LetterTemplate } from './records';

const wording = field.text(4000).superRefine((typed, context) => {
  const placeholder = unknownPlaceholder(typed.slice(0, 4000));
  if (placeholder) context.addIssue({ code: 'custom', message: 'unknown-placeholder', params: { placeholder } });
});

export const documentsCommands = {
  issueLetter: command(
    ['staff'],
    z.object({ id: field.id, student_id: field.id, kind: z.enum(LETTER_KINDS), purpose: field.optionalText(200) }),
  ).returns<IssuedDocument>(),
  voidLetter: command(['staff'], z.object({ id: field.id, reason: field.text(200) })),
  saveLetterTemplate: command(
    ['staff'],
    z.object({
      id: z.enum(LETTER_KINDS),
      title: field.text(80),
      code: field.text(40),
      wording,
      revision: field.revision,
    }),
  ).returns<LetterTemplate>(),
};
