export type RecordsCollections = Record<never, never>;
