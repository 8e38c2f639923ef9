import {
  agendaSlotOf,
  checkInput,
  isTimetabledOn,
  Problem,
  sameAgendaContent,
  type AgendaEntry,
  type AgendaSlot,
  type Lesson,
} from '@rehal/domain';
import { agendaContent } from '@rehal/domain/agenda/content';
import { onTopOf, type AgendaDraft } from './draft';
import type { Shelf } from './shelf';

/** The device's copies of picked photos, by media path. */
export interface DraftFiles {
  locate(path: string): Promise<string | null>;
  discard(paths: string[]): Promise<void>;
}

/** Each of these rejects with a Problem. */
export interface AgendaServer {
  upload(localUri: string, path: string): Promise<unknown>;
  write(entry: AgendaEntry): Promise<void>;
  readEntry(id: string): Promise<AgendaEntry | null>;
  readLesson(id: string): Promise<Lesson | null>;
}

const agrees = (entry: AgendaEntry, slot: AgendaSlot) =>
  Object.entries(slot).every(([name, value]) => entry[name as keyof AgendaSlot] === value);

/** One attempt to submit: the photos, then the entry. It never rejects; the draft's status tells how it went. */
export async function deliver(
  start: AgendaDraft,
  { shelf, files, server }: { shelf: Shelf; files: DraftFiles; server: AgendaServer },
): Promise<void> {
  // The teacher may go on editing, so every step starts from the draft as it is now.
  const current = () => shelf.get(start.entry.id) ?? start;
  // A full device does not stop a send, which is then the only way to keep the work.
  const note = (change: Partial<AgendaDraft>) =>
    shelf.put({ ...current(), ...change }).then(
      () => true,
      () => false,
    );

  /** The media endpoint returns `not-authorized` when the entry's lesson was deleted or reassigned. */
  async function mapUploadError(error: unknown): Promise<unknown> {
    if (!(error instanceof Problem) || error.reason !== 'not-authorized') return error;
    const { session_id, teacher_id } = current().entry;
    const lesson = await server.readLesson(session_id);
    return lesson?.teacher_id === teacher_id ? error : new Problem('agenda-lesson-gone');
  }

  async function uploadPhoto(path: string) {
    try {
      const uri = await files.locate(path);
      if (!uri) throw new Problem('agenda-photo-missing', { number: current().entry.photo_urls.indexOf(path) + 1 });
      await server.upload(uri, path);
    } catch (error) {
      const isStillAttached = current().local_photo_paths.includes(path);
      if (isStillAttached) throw await mapUploadError(error);
    }
    await note({ local_photo_paths: current().local_photo_paths.filter((other) => other !== path) });
  }

  /** The rules give no reason for a refusal, so it is worked out from what the server holds. */
  async function afterRefusal(sent: AgendaEntry): Promise<AgendaEntry> {
    const [stored, lesson] = await Promise.all([server.readEntry(sent.id), server.readLesson(sent.session_id)]);
    if (stored?.teacher_id === sent.teacher_id) {
      if (sameAgendaContent(stored, sent)) return stored;
      await note({ rival: stored });
      throw new Problem('stale');
    }
    if (stored || lesson?.teacher_id !== sent.teacher_id || !isTimetabledOn(lesson, sent.date))
      throw new Problem('agenda-lesson-gone');
    const slot = agendaSlotOf(lesson, sent.date);
    if (agrees(sent, slot)) throw new Problem('agenda-too-early');
    // A name or an hour was changed on the timetable after the draft was begun.
    await note({ entry: { ...current().entry, ...slot }, edited: true });
    return sendRest();
  }

  async function sendRest(): Promise<AgendaEntry> {
    const { entry, edited, local_photo_paths } = current();
    const [photo] = local_photo_paths;
    if (photo) return uploadPhoto(photo).then(sendRest);

    const content = checkInput(agendaContent, entry);
    if (!content.ok) throw new Problem('agenda-incomplete');
    const numbered = { ...entry, revision: entry.revision + Number(edited) };
    await note({ entry: numbered, edited: false });
    const sent = { ...numbered, ...content.value };
    return server.write(sent).then(
      () => sent,
      (problem: Problem) => (problem.reason === 'not-authorized' ? afterRefusal(sent) : Promise.reject(problem)),
    );
  }

  try {
    await note({ status: 'sending', error: null });
    const stored = await sendRest();
    const isAllThere = sameAgendaContent(stored, current().entry);
    const isNoted = await note(
      isAllThere ? { entry: stored, status: 'submitted', rival: null } : onTopOf(current(), stored),
    );
    if (isNoted) await files.discard(stored.photo_urls);
  } catch (error) {
    await note({ status: 'failed', error: (error instanceof Problem ? error : new Problem('app-fault')).toJSON() });
  }
}
