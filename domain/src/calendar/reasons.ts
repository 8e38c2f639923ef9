export const CALENDAR_REASONS = ['event-too-long'] as const;
