import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sumBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { localPath, runToEnd } from '../../dev/stack/processes';
import { DEV_TRACES } from './devTraces';

const PLATFORMS = ['android', 'ios', 'web'];
const BUILD_ENV = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release-check',
};

const getOutputDirectory = (platform: string) => localPath('release', platform);

function readBundleFiles(platform: string, extension: string): string[] {
  const directory = path.join(getOutputDirectory(platform), '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

beforeAll(async () => {
  for (const platform of PLATFORMS) {
    // Minifying is slow, and only the web bundle's size is asserted.
    const platformFlags = platform === 'web' ? [] : ['--no-minify', '--no-bytecode'];
    const flags = ['--platform', platform, '--source-maps', '--output-dir', getOutputDirectory(platform)];
    await runToEnd('expo', ['export', ...flags, ...platformFlags], {
      env: BUILD_ENV,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
});

test.each(PLATFORMS)('the production entry bundles for %s, with nothing from dev/', (platform) => {
  const sourceMaps = readBundleFiles(platform, '.map').map((json) => JSON.parse(json) as { sources: string[] });
  const projectSources = sourceMaps.flatMap((map) => map.sources).filter((source) => !source.includes('node_modules'));
  const code = readBundleFiles(platform, '.js').join('\n');

  expect(projectSources).toEqual(expect.arrayContaining(['/index.ts', '/adapters/httpMediaStore.ts']));
  expect(projectSources.filter((source) => /^\/(dev|test|functions)\//.test(source))).toEqual([]);
  expect(DEV_TRACES.filter((trace) => code.includes(trace))).toEqual([]);
});

test('the web entry bundle is under 750 KB gzipped', () => {
  const readWebFile = (file: string) => readFileSync(path.join(getOutputDirectory('web'), file), 'utf8');
  const scriptTags = [...readWebFile('index.html').matchAll(/<script src="([^"]+)"/g)];
  const byteCount = sumBy(scriptTags, ([, source = '']) => gzipSync(readWebFile(source)).length);

  console.log(`Web entry: ${Math.round(byteCount / 1000)} KB gzipped`);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(750_000);
});
