import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import type { GeneratedFile } from '../core/media';
import { agendaContent } from './content';
import type { AgendaEntry } from './records';

/** A teacher's own entry needs no command: the phone writes it, under firestore.rules. */
export const agendaCommands = {
  correctAgendaEntry: command(
    ['staff'],
    agendaContent.extend({ id: field.id, revision: field.revision }),
  ).returns<AgendaEntry>(),
  printAgendaJournal: command(
    ['teacher', 'staff'],
    z.object({ teacher_id: field.id, month: field.month }),
  ).returns<GeneratedFile>(),
};
