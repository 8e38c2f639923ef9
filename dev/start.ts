import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { DEV_PROJECT } from './project';
import { CAST, TEST_PASSWORD } from './school/cast';
import { connectSchool } from './school/connect';
import { seedDemoSchool } from './school/demo';
import { writeEmptySchool } from './school/people';
import { startEmulators } from './stack/emulators';
import { startGateway } from './stack/gateway';
import { lockDirectory, reservePort } from './stack/locks';
import { startMetro } from './stack/metro';
import { parseDevOptions } from './stack/options';
import { interrupt, localPath, ROOT, script } from './stack/processes';
import { seedOnce } from './stack/seedOnce';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!lanInterface) throw new Error("No LAN address was found. Join the phone's Wi-Fi network, or omit --lan.");
  return lanInterface.address;
}

script(async (atEnd) => {
  const { empty, lan, port } = parseDevOptions(process.argv.slice(2));
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  const address = `${lan ? findLanAddress() : 'localhost'}:${port}`;
  const dataDirectory = localPath(empty ? 'empty' : 'demo');
  process.on('exit', lockDirectory(dataDirectory));
  const releasePort = await reservePort(host, port);

  console.log('Starting the emulators…');
  const emulators = await startEmulators({ folder: dataDirectory, keepData: true, atEnd });
  const metro = await startMetro(`http://${address}`);
  atEnd(() => interrupt(metro.child));
  atEnd(() => console.log('\nSaving the data and stopping…'));

  const school = connectSchool(emulators, DEV_PROJECT);
  await seedOnce(school, () => {
    console.log('Seeding the school…');
    return empty ? writeEmptySchool(school) : seedDemoSchool(school);
  });
  // The emulator does not run scheduled functions.
  await school.server.daily();

  await metro.waitUntilReady();
  await releasePort();
  const gateway = await startGateway({ emulators, app: metro.address, host, port });
  atEnd(gateway.stop);

  console.log(`\nRehal is at http://${address}`);
  if (lan) console.log(`In Expo Go, open exp://${address}. Anyone on this network can read and change the data.`);
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const { login, about } of empty ? [CAST.staff] : Object.values(CAST))
    console.log(`  ${login.padEnd(24)}${about}`);
  console.log(`\nData, uploads and mail are stored in ${path.relative(ROOT, dataDirectory)}. Delete it to reset them.`);
  console.log('Ctrl-C saves the data and stops everything.');
  await once(metro.child, 'exit');
});
