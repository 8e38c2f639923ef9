import { setImmediate } from 'node:timers/promises';
import { blankAgendaEntry, mediaPathOf, Problem, type AgendaContent, type Day } from '@rehal/domain';
import { attempt } from 'es-toolkit';
import { openDesk } from '../../src/services/agenda/drafts/desk';
import { isUnsent } from '../../src/services/agenda/drafts/draft';
import type { ShelfState } from '../../src/services/agenda/drafts/shelf';
import { FIQH_LESSON, memoryAgendaServer } from './agendaServer';
import { androidStore } from './androidStore';

/** `late` times out for the phone, and reaches the server afterwards. */
export const FATES = ['answered', 'dropped', 'reply-lost', 'late'] as const;
type Fate = (typeof FATES)[number];

export interface Step {
  kind: 'device' | 'upload' | 'write' | 'read';
  /** The photo's path or the record's id. */
  about: string;
  effect: () => unknown;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

let idsMade = 0;

/** The real draft code on a phone where every call to the device or the network waits until the test lets it end. */
export async function agendaPhone(server = memoryAgendaServer()) {
  const store = androidStore();
  const files = new Set<string>();
  const waiting: Step[] = [];
  const late: Step[] = [];
  const owner = FIQH_LESSON.teacher_id;

  const step = <T>(kind: Step['kind'], about: string, effect: () => T) =>
    new Promise<unknown>((resolve, reject) => waiting.push({ kind, about, effect, resolve, reject })) as Promise<T>;
  const request: typeof step = (...asked) =>
    phone.isSignedIn ? step(...asked) : Promise.reject(new Problem('signed-out'));

  async function launch(userId: string) {
    let state: ShelfState = { drafts: {}, unsaved: [] };
    const desk = await openDesk({
      userId,
      store: {
        getAllKeys: async () => [...store.rows.keys()],
        multiGet: async (keys) => keys.map((key) => [key, store.get(key)] as const),
        setItem: (key, value) => step('device', key, () => store.set(key, value)),
        removeItem: (key) => step('device', key, () => void store.rows.delete(key)),
      },
      files: {
        locate: (path) => step('device', path, () => (files.has(nameOf(path)) ? `file:///${nameOf(path)}` : null)),
        discard: (paths) => step('device', '', () => paths.forEach((path) => files.delete(nameOf(path)))),
      },
      server: {
        upload: (_uri, path) => request('upload', path, () => server.upload(path)),
        write: (entry) => request('write', entry.id, () => server.write(entry)),
        readEntry: (id) => request('read', id, () => server.entries.get(id) ?? null),
        readLesson: (id) => request('read', id, () => server.lesson),
      },
      newId: () => `id${++idsMade}`,
      clock: () => new Date('2027-01-11T02:00:00Z'),
      publish: (next) => (state = next),
    });
    return { desk, state: () => state };
  }

  const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
  const blankOn = (date: Day) => blankAgendaEntry(FIQH_LESSON, date);

  const phone = {
    ...(await launch(owner)),
    isSignedIn: true as boolean,
    server,
    store,
    files,
    waiting,
    draftsSeenBy: async (userId: string) => (await launch(userId)).state().drafts,
    draftOn: (date: Day) => phone.state().drafts[blankOn(date).id],

    /** What the lesson's page shows. */
    shownOn(date: Day) {
      const draft = phone.draftOn(date);
      return draft && isUnsent(draft) ? draft.entry : (server.entries.get(blankOn(date).id) ?? blankOn(date));
    },

    change: (date: Day, content: Partial<AgendaContent>) => phone.desk.change(phone.shownOn(date), content),

    takePhoto(date: Day) {
      const file = `photo${++idsMade}.jpg`;
      files.add(file);
      return mediaPathOf({ collection: 'agenda_entries', record: blankOn(date).id, uploader: owner, file });
    },

    loseFile: (path: string) => files.delete(nameOf(path)),

    /** Ends one waiting call. Fate applies only to the network. */
    async end(ending: Step, fate: Fate = 'answered') {
      waiting.splice(waiting.indexOf(ending), 1);
      if (fate === 'answered' || ending.kind === 'device') {
        const [error, result] = attempt(ending.effect);
        if (error) ending.reject(error);
        else ending.resolve(result);
      } else {
        if (fate === 'reply-lost') attempt(ending.effect);
        if (fate === 'late') late.push(ending);
        ending.reject(new Problem(fate === 'dropped' ? 'offline' : 'timeout'));
      }
      await setImmediate();
    },

    /** Lets calls end well until none is left, or until one matches, which it gives. */
    async run(until: (next: Step) => boolean = () => false) {
      await setImmediate();
      while (waiting[0] && !until(waiting[0])) await phone.end(waiting[0]);
      return waiting[0];
    },

    landLateRequests: () => late.splice(0).map(({ effect }) => attempt(effect)).length,

    /** The old process hears no more replies, whether or not its last calls took effect. */
    async killAndReopen(lastCallsTookEffect = false) {
      for (const { effect } of waiting.splice(0)) if (lastCallsTookEffect) attempt(effect);
      Object.assign(phone, await launch(owner));
    },
  };
  return phone;
}

export type AgendaPhone = Awaited<ReturnType<typeof agendaPhone>>;
