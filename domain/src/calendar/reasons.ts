export const CALENDAR_REASONS = [] as const;
