export const RECORDS_REASONS = [] as const;
