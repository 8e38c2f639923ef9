import { Problem } from '@rehal/domain';
import { isUnsent, type AgendaDraft } from './draft';

/** The part of AsyncStorage that drafts need. */
export interface DraftStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ShelfState {
  /** By entry id. Submitted ones stay until the app closes, so that lists show them before they are read again. */
  drafts: Readonly<Record<string, AgendaDraft>>;
  /** The entries whose last change the device could not keep. */
  unsaved: readonly string[];
}

const reopened = (draft: AgendaDraft): AgendaDraft =>
  draft.status === 'sending' ? { ...draft, status: 'failed', error: { reason: 'agenda-interrupted' } } : draft;

/** One user's drafts: in memory at once, and on the device in the order that they changed. */
export async function openShelf(store: DraftStore, userId: string, publish: (state: ShelfState) => void) {
  // A row each, since Android cannot read back a row of more than 2 MB.
  const prefix = `rehal/agenda/${userId}/`;
  const rows = await store.multiGet((await store.getAllKeys()).filter((key) => key.startsWith(prefix)));
  const drafts = new Map(
    rows
      .flatMap(([, json]) => (json ? [reopened(JSON.parse(json) as AgendaDraft)] : []))
      .sort((a, b) => Date.parse(a.entry.updated_at) - Date.parse(b.entry.updated_at))
      .map((draft) => [draft.entry.id, draft]),
  );
  const unsaved = new Set<string>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  const announce = () => publish({ drafts: Object.fromEntries(drafts), unsaved: [...unsaved] });

  function inTurn(write: () => Promise<void>): Promise<void> {
    const written = lastWrite.then(write).catch(() => Promise.reject(new Problem('device-full')));
    lastWrite = written.catch(() => undefined);
    return written;
  }

  /** Rejects when the device is full. The draft is then still here, and can still be sent. */
  async function put(draft: AgendaDraft): Promise<void> {
    const { id } = draft.entry;
    for (const [formerId, { key }] of drafts) if (key === draft.key) drafts.delete(formerId);
    drafts.set(id, draft);
    announce();
    try {
      const row = prefix + draft.key;
      await inTurn(() => (isUnsent(draft) ? store.setItem(row, JSON.stringify(draft)) : store.removeItem(row)));
      if (unsaved.delete(id)) announce();
    } catch (problem) {
      unsaved.add(id);
      announce();
      throw problem;
    }
  }

  async function drop({ key, entry }: AgendaDraft): Promise<void> {
    await inTurn(() => store.removeItem(prefix + key));
    drafts.delete(entry.id);
    unsaved.delete(entry.id);
    announce();
  }

  announce();
  return { get: (id: string) => drafts.get(id), put, drop };
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;
