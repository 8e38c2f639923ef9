import type { Role } from '../accounts/records';
import type { Instant } from '../core/days';
import type { Language } from '../core/wording';

export interface InboxWords {
  title: string;
  body: string;
}

/** `title` and `body` are Indonesian. Both languages are stored, so the inbox follows a change of language. */
export interface InboxItem extends InboxWords {
  id: string;
  user_id: string;
  en: InboxWords;
  target_type: string;
  target_id: string;
  /** The role and the child that the app switches to when the item is opened. */
  role: Role | null;
  student_id: string | null;
  read: boolean;
  created_at: Instant;
}

export const inboxWords = (item: InboxItem, language: Language): InboxWords =>
  language === 'en' ? item.en : { title: item.title, body: item.body };

export interface NotificationsCollections {
  notifications: InboxItem;
}
