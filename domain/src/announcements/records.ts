export type AnnouncementsCollections = Record<never, never>;
