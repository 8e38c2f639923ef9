export type MemorizationCollections = Record<never, never>;
