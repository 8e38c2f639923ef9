export const SCHOOL_REASONS = [] as const;
