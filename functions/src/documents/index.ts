import type { documentsCommands } from '@rehal/domain/documents/commands';
import { isFamilyOf } from '../core/caller';
import type { ServerTopic } from '../core/topic';

export const documents: ServerTopic<typeof documentsCommands> = {
  handlers: {},
  media: {
    documents: {
      mayUpload: () => false,
      mayRead: ({ caller }, document) => isFamilyOf(caller, document.owner_student_id),
      pathsOf: (document) => [document.pdf_url],
    },
  },
};
