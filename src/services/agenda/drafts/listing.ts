import type { AgendaEntry } from '@rehal/domain';
import { isUnsent, lastSubmitted, type AgendaDraft, type DraftStatus } from './draft';

export interface AgendaItem {
  id: string;
  entry: AgendaEntry;
  status: DraftStatus;
  /** While it is unsent. */
  draft?: AgendaDraft;
}

export const submittedItem = (entry: AgendaEntry): AgendaItem => ({ id: entry.id, entry, status: 'submitted' });

const newestFirst = (a: AgendaItem, b: AgendaItem) => (a.entry.taught_at < b.entry.taught_at ? 1 : -1);

/** One item per lesson and date, with unsent work first. */
export function listAgenda(drafts: readonly AgendaDraft[], read: readonly AgendaEntry[]): AgendaItem[] {
  const submitted = new Map(read.map((entry) => [entry.id, entry]));
  const unsent: AgendaItem[] = [];
  for (const draft of drafts) {
    const { entry, status } = draft;
    const known = lastSubmitted(draft, submitted.get(entry.id));
    submitted.delete(entry.id);
    if (isUnsent(draft)) unsent.push({ id: entry.id, entry, status, draft });
    else if (known) submitted.set(entry.id, known);
  }
  return [...unsent.sort(newestFirst), ...[...submitted.values()].map(submittedItem).sort(newestFirst)];
}
