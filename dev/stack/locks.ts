import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { ROOT } from './processes';

function isProcessRunning(pid: number): boolean {
  try {
    // Signal 0 only tests that the process exists.
    return pid > 0 && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Two runs on one directory would overwrite each other's data on exit. Returns the unlock function. */
export function lockDirectory(directory: string): () => void {
  const lockFile = path.join(directory, 'dev.pid');
  const ownerPid = existsSync(lockFile) ? Number(readFileSync(lockFile, 'utf8')) : 0;
  if (isProcessRunning(ownerPid))
    throw new Error(
      `Rehal is already running as process ${ownerPid} (${path.relative(ROOT, lockFile)}). Stop it first.`,
    );
  const unlock = () => rmSync(lockFile, { force: true });
  unlock();
  mkdirSync(directory, { recursive: true });
  writeFileSync(lockFile, String(process.pid), { flag: 'wx' });
  return unlock;
}

/** Binds `port` during startup, so that a conflict is reported at once. Returns the release function. */
export async function reservePort(host: string, port: number): Promise<() => Promise<void>> {
  const server = createServer((_request, response) => {
    response.writeHead(503, { 'content-type': 'text/plain', refresh: '3' }).end('Rehal is starting.');
  });
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    const action = `Stop what is using it, or run: npm run dev -- --port ${port + 1}`;
    throw new Error(`Port ${port} is busy. ${action}`, { cause });
  }
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
