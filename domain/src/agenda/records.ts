export type AgendaCollections = Record<never, never>;
