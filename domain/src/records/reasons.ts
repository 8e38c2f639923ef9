export const RECORDS_REASONS = ['points-out-of-range', 'entry-from-award'] as const;
