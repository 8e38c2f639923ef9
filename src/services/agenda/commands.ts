import { useCommand, useReport } from '../commands';

export const useCorrectAgendaEntry = () =>
  useCommand('correctAgendaEntry', ['agenda_entries'], (cache, entry) =>
    cache.putRecord('agenda_entries', entry.id, entry),
  );

export const useAgendaJournal = () => useReport('printAgendaJournal');
