import type { documentsCommands } from '@rehal/domain/documents/commands';
import { isFamilyOf } from '../core/caller';
import type { ServerTopic } from '../core/topic';
import { letterLayout } from './letterLayout';
import { issueLetter, saveLetterTemplate, voidLetter } from './letters';

export const documents: ServerTopic<typeof documentsCommands> = {
  handlers: { issueLetter, saveLetterTemplate, voidLetter },
  layouts: { letter: letterLayout },
  media: {
    documents: {
      mayUpload: () => false,
      mayRead: ({ caller }, document) => isFamilyOf(caller, document.owner_student_id),
      pathsOf: (document) => [document.pdf_url],
    },
  },
};
