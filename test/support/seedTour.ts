import { writeFile } from 'node:fs/promises';
import { DEV_PROJECT } from '../../dev/project';
import { connectSchool } from '../../dev/school/connect';
import { seedDemoSchool } from '../../dev/school/demo';
import { script } from '../../dev/stack/processes';
import { tourLinks } from '../tour/links';
import { runningEmulators, TOUR_FILE } from './stack';

script(async () => {
  const school = connectSchool(runningEmulators(), DEV_PROJECT);
  await school.wipe();
  await seedDemoSchool(school);
  await writeFile(TOUR_FILE, JSON.stringify(await tourLinks(school)));
});
