export const CLUBS_REASONS = [] as const;
