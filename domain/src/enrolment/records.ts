export type EnrolmentCollections = Record<never, never>;
