import type { CommandName, Run, RunProgress } from '@rehal/domain';
import { chunk, sortBy } from 'es-toolkit';
import type { CommandContext } from './context';
import { read, type Database } from './database';

// Well inside the app's 15 s limit for a call, so that progress is reported and a cut costs little.
const REPLY_AFTER_MS = 4000;
const CHUNKS_AT_ONCE = 4;
const LARGEST_KEPT_INPUT = 300_000;

interface RunPlan<Item> {
  id: string;
  label: string;
  /** All of the work, done or not. Asked for again at every call until the run ends. */
  items: () => Promise<Item[]> | Item[];
  /** Unique, and the same at every call. */
  keyOf: (item: Item) => string;
  chunkSize: number;
  /** Must be repeatable: a cut run does its last chunks again. */
  work: (items: Item[]) => Promise<void>;
}

export const runRef = (db: Database, command: CommandName, id: string) => db.ref('runs', `${command}_${id}`);

const progressOf = ({ done, total, finished }: Run): RunProgress => ({ done, total, finished });

/** Does a few seconds of a long job. The app sends the same command until `finished`; nothing runs after a reply. */
export async function advanceRun<Item>(context: CommandContext, plan: RunPlan<Item>): Promise<RunProgress> {
  const { db, command, caller, now } = context;
  const replyAt = performance.now() + REPLY_AFTER_MS;
  const ref = runRef(db, command.name, plan.id);
  const stored = await read(ref);
  if (stored?.finished) return progressOf(stored);

  const keyed = (await plan.items()).map((item) => ({ item, key: plan.keyOf(item) }));
  const cursor = stored?.cursor ?? '';
  const left = sortBy(keyed, ['key']).filter(({ key }) => key > cursor);
  const input = JSON.stringify(command.input);
  const run: Run = {
    id: ref.id,
    command: command.name,
    input: input.length <= LARGEST_KEPT_INPUT ? input : null,
    label: plan.label,
    by: caller.id,
    started_at: stored?.started_at ?? now,
    cursor,
    done: keyed.length - left.length,
    total: keyed.length,
    finished: left.length === 0,
  };
  const save = () => ref.set(run.finished ? { ...run, input: null } : run);
  await save();

  for (const wave of chunk(left, plan.chunkSize * CHUNKS_AT_ONCE)) {
    const chunks = chunk(wave, plan.chunkSize).map((some) => plan.work(some.map(({ item }) => item)));
    await Promise.allSettled(chunks);
    await Promise.all(chunks);
    run.cursor = wave.at(-1)?.key ?? run.cursor;
    run.done += wave.length;
    run.finished = run.done === run.total;
    await save();
    if (performance.now() > replyAt) break;
  }
  return progressOf(run);
}
