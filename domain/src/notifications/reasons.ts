export const NOTIFICATIONS_REASONS = [] as const;
