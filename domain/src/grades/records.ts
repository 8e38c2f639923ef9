export type GradesCollections = Record<never, never>;
