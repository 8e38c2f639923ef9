export const MEMORIZATION_REASONS = [] as const;
