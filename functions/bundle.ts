import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { context } from 'esbuild';

interface Lockfile {
  packages: Record<string, { version: string; dependencies?: Record<string, string> }>;
}

const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The server's libraries at the versions that the tests ran with. */
async function pinnedLibraries() {
  const { packages } = JSON.parse(await readFile(path.join(ROOT, 'package-lock.json'), 'utf8')) as Lockfile;
  const names = Object.keys(packages.functions?.dependencies ?? {}).filter((name) => !name.startsWith('@rehal/'));
  const installed = (name: string) => packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];
  return Object.fromEntries(names.map((name) => [name, installed(name)?.version]));
}

/** A deploy uploads one folder, so `domain/` goes inside the bundle and the libraries into its own package.json. */
export async function bundleServer(entry: string, folder: string) {
  const dependencies = await pinnedLibraries();
  const manifest = { name: 'rehal-functions', private: true, type: 'module', main: 'index.js', dependencies };
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  const bundler = await context({
    entryPoints: [path.join(ROOT, entry)],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await bundler.rebuild();
  return bundler;
}
