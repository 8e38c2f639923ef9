export const ANNOUNCEMENTS_REASONS = [] as const;
