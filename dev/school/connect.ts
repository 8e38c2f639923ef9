import { randomUUID } from 'node:crypto';
import path from 'node:path';
import {
  mediaPathOf,
  schoolDate,
  type CommandInput,
  type CommandName,
  type CommandResult,
  type MediaCollection,
} from '@rehal/domain';
import type { CallerToken } from '@rehal/functions/core/caller';
import { need, typedDatabase } from '@rehal/functions/core/database';
import type { MailMessage, ServerParts } from '@rehal/functions/core/parts';
import { createServer } from '@rehal/functions/server';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { aimAdminSdk, type EmulatorAddresses } from '../stack/addresses';
import { folderBlobs } from '../standIns/folderBlobs';
import { CAST, type CastName } from './cast';

/** The real server, run in this process against one project of the emulators, with a clock that can be set. */
export function connectSchool(emulators: EmulatorAddresses, projectId: string, replaced: Partial<ServerParts> = {}) {
  aimAdminSdk(emulators);
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  const db = typedDatabase(firestore);
  const outbox: MailMessage[] = [];
  let fixedTime: Date | null = null;
  const parts: ServerParts = {
    app,
    blobs: folderBlobs(path.join(emulators.folder, 'blobs')),
    mail: { send: (message) => Promise.resolve(void outbox.push(message)) },
    clock: () => fixedTime ?? new Date(),
    linkSecret: projectId,
    ...replaced,
  };

  /** Acts as a member of the cast, or as any user id. `at` sets the clock for these calls alone. */
  function as(who: CastName | (string & {}), at?: Date | string) {
    const uid = who in CAST ? CAST[who as CastName].id : who;
    const server = createServer(at ? { ...parts, clock: () => new Date(at) } : parts);
    async function token(): Promise<CallerToken> {
      const { roles, active } = await need(db.ref('users', uid));
      return { uid, roles, active, auth_time: Math.floor(server.parts.clock().getTime() / 1000) };
    }
    return {
      uid,
      token,
      run: async <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
        (await server.command(await token(), { name, input })) as CommandResult<Name>,
      async upload(
        collection: MediaCollection,
        record: string,
        bytes: Uint8Array,
        type: 'png' | 'jpg' | 'pdf' = 'png',
      ) {
        const stored = mediaPathOf({ collection, record, uploader: uid, file: `${randomUUID()}.${type}` });
        await server.media.upload(await token(), stored, bytes);
        return stored;
      },
      download: async (stored: string) => server.media.download(await server.media.link(await token(), stored)),
    };
  }

  const erase = (url: string) => fetch(url, { method: 'DELETE', headers: { authorization: 'Bearer owner' } });

  return {
    projectId,
    db,
    firestore,
    auth: getAuth(app),
    server: createServer(parts),
    outbox,
    as,
    today: () => schoolDate(parts.clock(), 'WIB'),
    setClock(instant: Date | string) {
      fixedTime = new Date(instant);
    },
    wipe: () =>
      Promise.all([
        erase(`http://${emulators.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`),
        erase(`http://${emulators.auth}/emulator/v1/projects/${projectId}/accounts`),
      ]),
    close: () => firestore.terminate().then(() => deleteApp(app)),
  };
}

export type School = ReturnType<typeof connectSchool>;
