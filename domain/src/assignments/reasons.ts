export const ASSIGNMENTS_REASONS = [] as const;
