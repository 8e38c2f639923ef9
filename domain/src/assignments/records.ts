export type AssignmentsCollections = Record<never, never>;
