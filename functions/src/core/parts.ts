import type { App } from 'firebase-admin/app';

export interface BlobStore {
  put(path: string, bytes: Uint8Array, mime: string): Promise<void>;
  /** Null when nothing is stored there. */
  get(path: string): Promise<Uint8Array | null>;
  remove(path: string): Promise<void>;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

/** What an entry point hands to the server. */
export interface ServerParts {
  /** The Firebase project that holds the database and the accounts. */
  app: App;
  blobs: BlobStore;
  mail: Mailer;
  clock: () => Date;
  /** Signs the short-lived media links. */
  linkSecret: string;
}
