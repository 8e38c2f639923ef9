export type FinanceCollections = Record<never, never>;
