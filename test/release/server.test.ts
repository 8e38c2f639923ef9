import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runToEnd } from '../../dev/stack/processes';
import { DEV_TRACES } from './devTraces';

const folder = mkdtempSync(path.join(tmpdir(), 'rehal-functions-'));

beforeAll(() => runToEnd('tsx', ['functions/build.ts', folder]));
afterAll(() => rmSync(folder, { recursive: true }));

test('the functions bundle holds nothing from dev/', () => {
  const code = readFileSync(path.join(folder, 'index.js'), 'utf8');
  const folders = new Set([...code.matchAll(/^\/\/ (\w+)\/\S+\.ts$/gm)].map((match) => match[1]));
  expect([...folders].sort()).toEqual(['domain', 'functions']);
  expect(DEV_TRACES.filter((trace) => code.includes(trace))).toEqual([]);
});

// Installing reaches the package registry, and nothing else in `npm test` leaves the machine.
describe.runIf(process.env.CI)('installed outside the checkout (runs when CI is set)', () => {
  let seen: Record<string, unknown>;

  beforeAll(async () => {
    await runToEnd('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', '--loglevel', 'error'], {
      cwd: folder,
    });
    copyFileSync('test/release/probe.mjs', path.join(folder, 'probe.mjs'));
    const env = { NODE_ENV: 'production', METADATA_SERVER_DETECTION: 'none' } as const;
    const output = execFileSync(process.execPath, ['probe.mjs'], { cwd: folder, env, encoding: 'utf8', stdio: 'pipe' });
    seen = JSON.parse(output.trim().split('\n').at(-1) ?? '') as typeof seen;
  });

  test('it loads and gives the four functions', () => {
    expect(seen.names).toEqual(['command', 'dailyReminders', 'media', 'signInHelp']);
  });

  test("the media function answers a browser's preflight without the emulator's help", () => {
    expect(seen.preflight).toMatchObject({
      'access-control-allow-origin': 'https://rehal.example',
      'access-control-allow-methods': expect.stringContaining('PUT'),
      'access-control-allow-headers': 'authorization',
    });
  });

  test('missing settings are named', () => {
    expect(seen.log).toContain(
      'Set S3_BUCKET_URL, S3_REGION, S3_ACCESS_KEY_ID, MAIL_FROM, S3_SECRET_ACCESS_KEY, SMTP_URL, MEDIA_LINK_SECRET',
    );
  });
});
