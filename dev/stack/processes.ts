import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import which from 'which';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** A path under the ignored folder that holds emulator data, builds and logs. */
export const localPath = (...parts: string[]) => path.join(ROOT, '.local', ...parts);

/** Keeps the tools from calling out. */
const QUIET = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};

export function findProgram(names: string[], advice: string): string {
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error(`${names[0]} was not found. ${advice}`);
  return found;
}

export function launch(
  program: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): ChildProcess {
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  return spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...QUIET, PATH, ...options.env },
  });
}

export const hasEnded = (child: ChildProcess) => child.exitCode !== null || child.signalCode !== null;

export async function runToEnd(...command: Parameters<typeof launch>): Promise<void> {
  const [code] = (await once(launch(...command), 'exit')) as [number | null];
  if (code !== 0) throw new Error(`Failed: ${command[0]} ${command[1].join(' ')}`);
}

export async function interrupt(child: ChildProcess): Promise<void> {
  if (hasEnded(child)) return;
  child.kill('SIGINT');
  await once(child, 'exit');
}

type Cleanup = () => unknown;

/** Runs `main`, then the cleanups registered with `atEnd` in reverse order. They also run on a signal or a crash. */
export function script(main: (atEnd: (cleanup: Cleanup) => void) => Promise<void>): void {
  const cleanups: Cleanup[] = [];
  let isExiting = false;
  async function cleanUpAndExit(exitCode: number) {
    if (isExiting) return;
    isExiting = true;
    for (const cleanup of cleanups) {
      try {
        await cleanup();
      } catch (error) {
        console.error(error);
      }
    }
    process.exit(exitCode);
  }
  function exitWithError(error: Error) {
    if (!isExiting) console.error(error.constructor === Error ? error.message : error);
    void cleanUpAndExit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void cleanUpAndExit(130));
  process.on('uncaughtException', exitWithError);
  main((cleanup) => cleanups.unshift(cleanup)).then(() => cleanUpAndExit(0), exitWithError);
}
