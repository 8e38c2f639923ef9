import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { lockDirectory, reservePort } from '../../dev/stack/locks';

const host = '127.0.0.1';

function createTempDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'rehal-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

test('a directory locked by a running process is refused', () => {
  const directory = createTempDirectory();
  lockDirectory(directory);
  expect(() => lockDirectory(directory)).toThrow(`already running as process ${process.pid}`);
});

test('the lock of a process that has exited is replaced', () => {
  const directory = createTempDirectory();
  const lockFile = path.join(directory, 'dev.pid');
  writeFileSync(lockFile, String(spawnSync(process.execPath, ['--version']).pid));
  lockDirectory(directory);
  expect(readFileSync(lockFile, 'utf8')).toBe(String(process.pid));
});

test('a busy port is reported with an alternative', async () => {
  const port = await getPort({ host });
  onTestFinished(await reservePort(host, port));
  await expect(reservePort(host, port)).rejects.toThrow(`npm run dev -- --port ${port + 1}`);
});
