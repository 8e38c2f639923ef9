import {
  blankSchool,
  SCHOOL_ID,
  schoolDate,
  type Account,
  type CommandName,
  type Day,
  type Instant,
  type SchoolSettings,
} from '@rehal/domain';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { admit, type CallerToken } from './caller';
import { read, typedDatabase, type Database } from './database';
import type { BlobStore, Mailer, ServerParts } from './parts';

export interface ServerContext {
  db: Database;
  auth: Auth;
  blobs: BlobStore;
  mail: Mailer;
  school: SchoolSettings;
  /** When the request arrived, by the server's clock. */
  now: Instant;
  today: Day;
}

export interface CallerContext extends ServerContext {
  /** With only the roles that both the token and the live account hold. */
  caller: Account;
  isStaff: boolean;
  /** Seconds: when the caller last typed their password. */
  signedInAt: number;
}

export interface CommandContext extends CallerContext {
  command: { name: CommandName; input: unknown };
}

const databaseOf = (parts: ServerParts) => typedDatabase(getFirestore(parts.app));

export async function openContext(parts: ServerParts): Promise<ServerContext> {
  const { app, blobs, mail } = parts;
  const db = databaseOf(parts);
  const moment = parts.clock();
  const school = (await read(db.ref('school', SCHOOL_ID))) ?? blankSchool(schoolDate(moment, 'WIB'));
  const today = schoolDate(moment, school.zone);
  return { db, auth: getAuth(app), blobs, mail, school, now: moment.toISOString(), today };
}

export async function openCallerContext(parts: ServerParts, token: CallerToken | undefined): Promise<CallerContext> {
  const [context, account] = await Promise.all([
    openContext(parts),
    token ? read(databaseOf(parts).ref('users', token.uid)) : null,
  ]);
  const caller = admit(token, account);
  return { ...context, caller, isStaff: caller.roles.includes('staff'), signedInAt: token?.auth_time ?? 0 };
}
