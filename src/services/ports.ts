import type { InboxItem, InboxWords, Mime } from '@rehal/domain';
import type { Firebase } from './firebase';

export interface MediaStore {
  upload(localUri: string, path: string, mime: Mime): Promise<{ url: string }>;
  /** A link that works for a few minutes. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}

export interface Alert {
  /** The item whose notification was tapped; null when items have only arrived. */
  opened: InboxItem | null;
}

export interface Notifier {
  /** Null when permission is refused. */
  register(): Promise<string | null>;
  /** Gives a function that stops listening. */
  onReceive(handler: (alert: Alert) => void): () => void;
  /** Sending the same `id` again delivers nothing more. */
  send(userId: string, payload: InboxWords & { id?: string }): Promise<void>;
}

/** What an entry point hands to the app. */
export interface Services {
  firebase: Firebase;
  media: MediaStore;
  notifier: Notifier;
}
