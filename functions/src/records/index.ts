import type { recordsCommands } from '@rehal/domain/records/commands';
import type { ServerTopic } from '../core/topic';
import { removeDisciplineEntry, saveDisciplineEntry } from './entries';
import { portraitPolicy, saveStudentPortrait } from './portrait';

export const records: ServerTopic<typeof recordsCommands> = {
  handlers: { saveDisciplineEntry, removeDisciplineEntry, saveStudentPortrait },
  media: { students: portraitPolicy },
};
