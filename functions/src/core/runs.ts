import type { CommandName, Run, RunProgress } from '@rehal/domain';
import { chunk, sortBy } from 'es-toolkit';
import type { CommandContext } from './context';
import { read, type Database } from './database';

// Well under the client's 15 s timeout, so that it gets progress and an interruption loses little work.
const TIME_BUDGET_MS = 4000;
const DEFAULT_CONCURRENCY = 4;
const MAX_STORED_INPUT_LENGTH = 300_000;

interface RunPlan<Item> {
  id: string;
  label: string;
  /** All of the work, done or not. Asked for again at every call until the run ends. */
  items: () => Promise<Item[]> | Item[];
  /** Unique, and the same at every call. */
  keyOf: (item: Item) => string;
  chunkSize: number;
  /** How many chunks run in parallel. */
  concurrency?: number;
  /** Must be repeatable: a cut run does its last chunks again. */
  work: (items: Item[]) => Promise<void>;
}

export const runRef = (db: Database, command: CommandName, id: string) => db.ref('runs', `${command}_${id}`);

const getProgress = ({ done, total, finished }: Run): RunProgress => ({ done, total, finished });

/** Does a few seconds of a long job. The app sends the same command until `finished`; nothing runs after a reply. */
export async function advanceRun<Item>(context: CommandContext, plan: RunPlan<Item>): Promise<RunProgress> {
  const { db, command, caller, now } = context;
  const deadline = performance.now() + TIME_BUDGET_MS;
  const ref = runRef(db, command.name, plan.id);
  const stored = await read(ref);
  if (stored?.finished) return getProgress(stored);

  const keyed = (await plan.items()).map((item) => ({ item, key: plan.keyOf(item) }));
  const cursor = stored?.cursor ?? '';
  const remaining = sortBy(keyed, ['key']).filter(({ key }) => key > cursor);
  const input = JSON.stringify(command.input);
  const run: Run = {
    id: ref.id,
    command: command.name,
    input: input.length <= MAX_STORED_INPUT_LENGTH ? input : null,
    label: plan.label,
    by: caller.id,
    started_at: stored?.started_at ?? now,
    cursor,
    done: keyed.length - remaining.length,
    total: keyed.length,
    finished: remaining.length === 0,
  };
  const saveRun = () => ref.set(run.finished ? { ...run, input: null } : run);
  await saveRun();

  for (const batch of chunk(remaining, plan.chunkSize * (plan.concurrency ?? DEFAULT_CONCURRENCY))) {
    const chunks = chunk(batch, plan.chunkSize).map((entries) => plan.work(entries.map(({ item }) => item)));
    // No chunk may still be running when a failure is thrown and the function replies.
    await Promise.allSettled(chunks);
    await Promise.all(chunks);
    run.cursor = batch.at(-1)?.key ?? run.cursor;
    run.done += batch.length;
    run.finished = run.done === run.total;
    await saveRun();
    if (performance.now() > deadline) break;
  }
  return getProgress(run);
}
