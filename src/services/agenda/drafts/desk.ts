import {
  AGENDA_LIMITS,
  AGENDA_TEXTS,
  Problem,
  type AgendaContent,
  type AgendaEntry,
  type AgendaSlot,
} from '@rehal/domain';
import { deliver, type AgendaServer, type DraftFiles } from './delivery';
import { draftFrom, isUnsent, lastSubmitted, movedTo, onTopOf, withChange, type DraftStatus } from './draft';
import { openShelf, type DraftStore, type ShelfState } from './shelf';

export interface DeskParts {
  userId: string;
  store: DraftStore;
  files: DraftFiles;
  server: AgendaServer;
  newId: () => string;
  clock: () => Date;
  publish: (state: ShelfState) => void;
}

// A draft keeps text past an entry's limit for the teacher to shorten, but never so much that Android cannot read its row.
const LONGEST_KEPT_TEXT = 50_000;

/** All that a teacher does to their drafts. */
export async function openDesk({ userId, store, files, server, newId, clock, publish }: DeskParts) {
  const shelf = await openShelf(store, userId, publish);
  const attempts = new Map<string, Promise<void>>();

  function unsent(id: string) {
    const draft = shelf.get(id);
    return draft && isUnsent(draft) ? draft : null;
  }

  function atRest(id: string) {
    const draft = unsent(id);
    return draft?.status === 'sending' ? null : draft;
  }

  /** A second call joins the attempt that is running. */
  async function submit(id: string): Promise<DraftStatus | undefined> {
    const draft = atRest(id);
    if (draft && !draft.rival) attempts.set(id, deliver(draft, { shelf, files, server }));
    await attempts.get(id);
    return shelf.get(id)?.status;
  }

  return {
    submit,

    /** `base` is what the form showed: the stored entry, or a blank one. It resolves once the device has the change. */
    async change(base: AgendaEntry, change: Partial<AgendaContent>): Promise<void> {
      const flooded = AGENDA_TEXTS.find((name) => (change[name]?.length ?? 0) > LONGEST_KEPT_TEXT);
      if (flooded) throw new Problem('too-long', { max: AGENDA_LIMITS[flooded] }, flooded);
      const now = clock().toISOString();
      const held = shelf.get(base.id);
      const draft = unsent(base.id) ?? draftFrom(lastSubmitted(held, base), held?.key ?? newId(), newId(), now);
      await shelf.put(withChange(draft, change, now));
    },

    /** Sends the draft in place of a version that the teacher has now seen. */
    async overrule(rival: AgendaEntry): Promise<DraftStatus | undefined> {
      const draft = atRest(rival.id);
      if (draft) await shelf.put(onTopOf(draft, rival)).catch(() => undefined);
      return submit(rival.id);
    },

    /** For a draft that was begun under the wrong lesson. */
    async move(id: string, slot: AgendaSlot): Promise<void> {
      const draft = atRest(id);
      if (draft?.entry.base_revision === 0 && !unsent(slot.id)) await shelf.put(movedTo(draft, slot));
    },

    async discard(id: string): Promise<void> {
      const draft = atRest(id);
      if (!draft) return;
      await shelf.drop(draft);
      await files.discard(draft.entry.photo_urls);
    },
  };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;
