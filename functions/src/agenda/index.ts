import type { AgendaEntry } from '@rehal/domain';
import type { agendaCommands } from '@rehal/domain/agenda/commands';
import { worksAtSchool } from '../core/caller';
import { read } from '../core/database';
import type { MediaPolicy, ServerTopic } from '../core/topic';
import { correctAgendaEntry } from './correct';
import { printAgendaJournal } from './journal';

const photos: MediaPolicy<AgendaEntry> = {
  async mayUpload({ db, caller, isStaff }, entry, entryId) {
    if (entry && isStaff) return true;
    // Photos are sent before their entry, whose id names its lesson.
    const [, sessionId] = /^(.+)_\d{4}-\d\d-\d\d$/.exec(entryId) ?? [];
    const owned = entry ?? (sessionId ? await read(db.ref('sessions', sessionId)) : null);
    return caller.roles.includes('teacher') && owned?.teacher_id === caller.id;
  },
  mayRead: ({ caller }) => worksAtSchool(caller),
  pathsOf: (entry) => entry.photo_urls,
};

export const agenda: ServerTopic<typeof agendaCommands> = {
  handlers: { correctAgendaEntry, printAgendaJournal },
  media: { agenda_entries: photos },
};
