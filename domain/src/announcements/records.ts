import type { Role } from '../accounts/records';
import type { Instant } from '../core/days';

export interface SchoolAnnouncement {
  id: string;
  title: string;
  body: string;
  audience_roles: Role[];
  /** Empty for the whole school. */
  class_ids: string[];
  /** In the order of `class_ids`. */
  class_names: string[];
  audience_keys: string[];
  pinned: boolean;
  attachment_url: string | null;
  author_id: string;
  author_name: string;
  published_at: Instant;
  revision: number;
  /** The last revision that changed the words or the audience, and so the inboxes. */
  inbox_revision: number;
}

export interface AnnouncementsCollections {
  announcements: SchoolAnnouncement;
}
