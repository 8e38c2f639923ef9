export const DOCUMENTS_REASONS = [] as const;
