import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { bundleServer } from '@rehal/functions/bundle';
import getPort from 'get-port';
import { DEV_PROJECT } from '../project';
import type { EmulatorAddresses } from './addresses';
import { findProgram, interrupt, launch, ROOT } from './processes';

const host = '127.0.0.1';

/** Each run has its own config and free ports, so tests can run beside `npm run dev`. */
async function writeConfig(folder: string) {
  const free = async () => ({ host, port: await getPort({ host }) });
  const emulators = {
    auth: await free(),
    firestore: { ...(await free()), websocketPort: (await free()).port },
    functions: await free(),
    hub: await free(),
    logging: await free(),
    eventarc: await free(),
    tasks: await free(),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators,
  };
  await mkdir(path.join(folder, 'cli/configstore'), { recursive: true });
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(config));
  // With a fresh message of the day on file, the CLI does not fetch one.
  await writeFile(
    path.join(folder, 'cli/configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  // The CLI refuses paths outside its config's folder.
  await rm(path.join(folder, 'firestore.rules'), { force: true });
  await symlink(path.join(ROOT, 'firestore.rules'), path.join(folder, 'firestore.rules'));
  return emulators;
}

/** Real projects hide whether an address exists, and the app must work that way here too. */
const hideUnknownAddresses = (auth: string) =>
  fetch(`http://${auth}/emulator/v1/projects/${DEV_PROJECT}/config`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });

interface EmulatorOptions {
  folder: string;
  keepData?: boolean;
  atEnd: (cleanup: () => unknown) => void;
}

/** Starts Auth, Firestore and Functions on loopback. The server is rebuilt whenever its source changes. */
export async function startEmulators({ folder, keepData = false, atEnd }: EmulatorOptions): Promise<EmulatorAddresses> {
  findProgram(['java'], 'Install Java 17 or newer: the Firestore emulator needs it.');
  const cli = findProgram(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools@14');
  const saved = path.join(folder, 'data');
  if (!keepData) await rm(folder, { recursive: true, force: true });
  const ports = await writeConfig(folder);
  const bundler = await bundleServer('dev/server.ts', path.join(folder, 'functions'));
  atEnd(() => bundler.dispose());
  await bundler.watch();

  const dataArguments = keepData ? ['--export-on-exit', saved, ...(existsSync(saved) ? ['--import', saved] : [])] : [];
  const child = launch(
    cli,
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT, ...dataArguments],
    {
      cwd: folder,
      // In its own process group it hears Ctrl-C once, from us. A second would make it quit without saving.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        XDG_CONFIG_HOME: path.join(folder, 'cli'),
        TMPDIR: path.join(folder, 'cli'),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  atEnd(() => interrupt(child));

  const log = path.join(folder, 'emulators.log');
  await new Promise((resolve, reject) => {
    if (!child.stdout) return;
    child.stdout.pipe(createWriteStream(log));
    createInterface(child.stdout).on('line', (line) => line.includes('All emulators ready') && resolve(line));
    child.on('exit', () => reject(new Error(`The emulators did not start. See ${path.relative(ROOT, log)}.`)));
  });

  const at = ({ port }: { port: number }) => `${host}:${port}`;
  await hideUnknownAddresses(at(ports.auth));
  return { auth: at(ports.auth), firestore: at(ports.firestore), functions: at(ports.functions), folder };
}
