export const FINANCE_REASONS = [] as const;
