import { rm, writeFile } from 'node:fs/promises';
import { startEmulators } from '../../dev/stack/emulators';
import { runToEnd } from '../../dev/stack/processes';
import { ADDRESS_FILE, TEST_FOLDER, WEB_BUILD } from './stack';

export async function startTestEmulators(atEnd: (cleanup: () => unknown) => void) {
  const addresses = await startEmulators({ folder: TEST_FOLDER, atEnd });
  await writeFile(ADDRESS_FILE, JSON.stringify(addresses));
  atEnd(() => rm(ADDRESS_FILE, { force: true }));
}

/** The minified build of the dev entry. */
export const buildWebApp = () =>
  runToEnd('expo', ['export', '--platform', 'web', '--output-dir', WEB_BUILD], { cwd: 'dev' });
