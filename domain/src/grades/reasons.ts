export const GRADES_REASONS = [] as const;
