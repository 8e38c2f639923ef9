import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { EmulatorAddresses } from '../../dev/stack/addresses';

export const TEST_FOLDER = path.resolve('.local/test');
export const ADDRESS_FILE = path.join(TEST_FOLDER, 'addresses.json');
export const WEB_BUILD = path.resolve('dev/dist');

export function runningEmulators(): EmulatorAddresses {
  if (!existsSync(ADDRESS_FILE))
    throw new Error('No test emulators are running. Run npm test, or npm run emulators first.');
  return JSON.parse(readFileSync(ADDRESS_FILE, 'utf8')) as EmulatorAddresses;
}
