import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { localPath, runToEnd } from '../../dev/stack/processes';
import { DEV_TRACES } from './devTraces';

const folder = localPath('release');
const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release-check',
};

function exported(platform: string, ending: string): string[] {
  const bundles = path.join(folder, '_expo/static/js', platform);
  return readdirSync(bundles)
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(path.join(bundles, name), 'utf8'));
}

beforeAll(() =>
  runToEnd('expo', ['export', '--no-bytecode', '--source-maps', '--output-dir', folder], {
    env: { ...settings, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  }),
);

test.each(['android', 'ios', 'web'])('the production entry bundles for %s, with nothing from dev/', (platform) => {
  const sources = exported(platform, '.map').flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources);
  const own = sources.filter((source) => !source.includes('node_modules'));
  const code = exported(platform, '.js').join('\n');

  expect(own).toEqual(expect.arrayContaining(['/index.ts', '/adapters/httpMediaStore.ts']));
  expect(own.filter((source) => /^\/(dev|test|functions)\//.test(source))).toEqual([]);
  expect(DEV_TRACES.filter((trace) => code.includes(trace))).toEqual([]);
});

test('the scripts that the web page starts with stay under 750 KB gzipped', () => {
  const scripts = [...readFileSync(path.join(folder, 'index.html'), 'utf8').matchAll(/<script src="([^"]+)"/g)];
  const bytes = scripts.reduce(
    (sum, [, source = '']) => sum + gzipSync(readFileSync(path.join(folder, source))).length,
    0,
  );
  console.log(`Web entry: ${Math.round(bytes / 1000)} KB gzipped`);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(750_000);
});
