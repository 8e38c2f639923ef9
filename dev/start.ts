import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { DEV_PROJECT } from './project';
import { CAST, TEST_PASSWORD } from './school/cast';
import { connectSchool } from './school/connect';
import { seedDemoSchool } from './school/demo';
import { writeEmptySchool } from './school/people';
import { startEmulators } from './stack/emulators';
import { startGateway } from './stack/gateway';
import { hasEnded, interrupt, launch, localPath, ROOT, script } from './stack/processes';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new Error('This computer is on no network. Join the same Wi-Fi as the phone, or leave out --lan.');
  return found.address;
}

script(async (atEnd) => {
  const { values } = parseArgs({
    options: { empty: { type: 'boolean' }, lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  });
  const port = Number(values.port);
  const host = values.lan ? '0.0.0.0' : '127.0.0.1';
  const address = `${values.lan ? lanAddress() : 'localhost'}:${port}`;
  if ((await getPort({ host, port })) !== port) {
    throw new Error(`Port ${port} is busy. Stop what is using it, or run: npm run dev -- --port ${port + 1}`);
  }

  console.log('Starting the emulators…');
  const folder = localPath(values.empty ? 'empty' : 'demo');
  const emulators = await startEmulators({ folder, keepData: true, atEnd });

  const metroPort = await getPort();
  const metro = launch('expo', ['start', 'dev', '--localhost', '--port', String(metroPort)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PACKAGER_PROXY_URL: `http://${address}` },
  });
  atEnd(() => interrupt(metro));

  const school = connectSchool(emulators, DEV_PROJECT);
  if ((await school.db.all('users').limit(1).get()).empty) {
    console.log('Setting up the school…');
    await (values.empty ? writeEmptySchool(school) : seedDemoSchool(school));
  }
  // The emulator fires no schedule.
  await school.server.daily();

  const metroAnswers = () =>
    fetch(`http://localhost:${metroPort}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!hasEnded(metro) && !(await metroAnswers())) await pause(300);
  if (hasEnded(metro)) throw new Error('Expo did not start. Run npm ci, then try again.');
  atEnd((await startGateway({ emulators, app: `localhost:${metroPort}`, host, port })).stop);

  console.log(`\nRehal is at http://${address}${values.lan ? `, and in Expo Go at exp://${address}` : ''}`);
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const { login, about } of values.empty ? [CAST.staff] : Object.values(CAST))
    console.log(`  ${login.padEnd(22)}${about}`);
  console.log(
    `\nData, uploads and mail are kept in ${path.relative(ROOT, folder)}. Delete it to start afresh. Ctrl-C stops everything.`,
  );
  await once(metro, 'exit');
});
