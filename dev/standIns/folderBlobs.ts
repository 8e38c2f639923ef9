import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore } from '@rehal/functions/core/parts';

export const folderBlobs = (folder: string): BlobStore => ({
  async put(path, bytes) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), bytes);
  },
  get: async (path) => (existsSync(join(folder, path)) ? readFile(join(folder, path)) : null),
  remove: (path) => rm(join(folder, path), { force: true }),
});
