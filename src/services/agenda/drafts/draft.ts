import {
  isAgendaBlank,
  mediaPathOf,
  parseMediaPath,
  type AgendaContent,
  type AgendaEntry,
  type AgendaSlot,
  type Instant,
  type ProblemData,
} from '@rehal/domain';

export type DraftStatus = 'draft' | 'sending' | 'submitted' | 'failed';

/** An entry on its way from the phone to the server. Only `entry` ever leaves the phone. */
export interface AgendaDraft {
  /** Names its row in the device's store. */
  key: string;
  entry: AgendaEntry;
  /** The photos that the server has not confirmed yet. */
  local_photo_paths: string[];
  status: DraftStatus;
  error: ProblemData | null;
  /** The stored version that made the last write stale. */
  rival: AgendaEntry | null;
  /** Edited since the last write was tried, so the next one takes a new revision. */
  edited: boolean;
  started_at: Instant;
}

export const OLD_DRAFT_DAYS = 14;

/** Whether it holds work that the server lacks. A form that was emptied before any write holds none. */
export const isUnsent = ({ status, entry }: AgendaDraft): boolean =>
  status === 'draft' ? entry.revision > 0 || !isAgendaBlank(entry) : status !== 'submitted';

export const isOldDraft = (draft: AgendaDraft, now: Date): boolean =>
  isUnsent(draft) && now.getTime() - Date.parse(draft.started_at) > OLD_DRAFT_DAYS * 24 * 3_600_000;

export const draftFrom = (base: AgendaEntry, key: string, draft_id: string, now: Instant): AgendaDraft => ({
  key,
  entry: { ...base, base_revision: base.revision, draft_id, corrected_by_name: null },
  local_photo_paths: [],
  status: 'draft',
  error: null,
  rival: null,
  edited: true,
  started_at: now,
});

/** A photo's path names its entry. */
const addressedTo = (record: string, paths: string[]) =>
  paths.flatMap((path) => parseMediaPath(path) ?? []).map((address) => mediaPathOf({ ...address, record }));

export function withChange(draft: AgendaDraft, change: Partial<AgendaContent>, now: Instant): AgendaDraft {
  // A photo that was still being shrunk when the draft moved arrives under the former lesson.
  const photo_urls = addressedTo(draft.entry.id, change.photo_urls ?? draft.entry.photo_urls);
  const entry = { ...draft.entry, ...change, photo_urls, updated_at: now };
  const isLocal = (path: string) => draft.local_photo_paths.includes(path) || !draft.entry.photo_urls.includes(path);
  const changed = { ...draft, entry, local_photo_paths: entry.photo_urls.filter(isLocal), edited: true };
  // That error names a photo by its place, which another now takes.
  const isMended =
    draft.error?.reason === 'agenda-photo-missing' && entry.photo_urls.length < draft.entry.photo_urls.length;
  return isMended ? { ...changed, status: 'draft', error: null } : changed;
}

/** The same work for another lesson, where each photo is uploaded anew. */
export function movedTo(draft: AgendaDraft, slot: AgendaSlot): AgendaDraft {
  const photo_urls = addressedTo(slot.id, draft.entry.photo_urls);
  const entry = { ...draft.entry, ...slot, photo_urls };
  return { ...draft, entry, local_photo_paths: photo_urls, status: 'draft', error: null, rival: null, edited: true };
}

/** The same work as an edit of `stored`. Its revision never goes down, so a late copy of an older write still loses. */
export function onTopOf(draft: AgendaDraft, stored: AgendaEntry): AgendaDraft {
  const { topic, material, notes, photo_urls, updated_at, draft_id } = draft.entry;
  const entry = {
    ...stored,
    ...{ topic, material, notes, photo_urls, updated_at, draft_id },
    revision: Math.max(draft.entry.revision, stored.revision),
    base_revision: stored.revision,
    corrected_by_name: null,
  };
  return { ...draft, entry, status: 'draft', error: null, rival: null, edited: true };
}

/** The version from another phone, or from staff, that sending this draft would replace unseen. */
export function rivalOf({ entry, rival }: AgendaDraft, stored: AgendaEntry | null | undefined): AgendaEntry | null {
  const isNews =
    stored && stored.draft_id !== entry.draft_id && stored.revision > (rival?.revision ?? entry.base_revision);
  return isNews ? stored : rival;
}

/** What the server holds, as far as this phone knows: a write of its own may be newer than its last read. */
export function lastSubmitted<Read extends AgendaEntry | null | undefined>(draft: AgendaDraft | undefined, read: Read) {
  return draft?.status === 'submitted' && draft.entry.revision > (read?.revision ?? 0) ? draft.entry : read;
}
