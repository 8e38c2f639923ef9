import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { EmulatorAddresses } from '../../dev/stack/addresses';
import type { TourLink } from '../tour/stop';

export const TEST_FOLDER = path.resolve('.local/test');
export const ADDRESS_FILE = path.join(TEST_FOLDER, 'addresses.json');
export const TOUR_FILE = path.join(TEST_FOLDER, 'tour.json');
export const WEB_BUILD = path.resolve('dev/dist');

export function runningEmulators(): EmulatorAddresses {
  if (!existsSync(ADDRESS_FILE))
    throw new Error('No test emulators are running. Run npm test, or npm run emulators first.');
  return JSON.parse(readFileSync(ADDRESS_FILE, 'utf8')) as EmulatorAddresses;
}

/** The links that `seedTour.ts` saved with the demo school. */
export const savedTour = () => JSON.parse(readFileSync(TOUR_FILE, 'utf8')) as TourLink[];
