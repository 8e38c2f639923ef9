export const DOCUMENTS_REASONS = ['letter-fact-missing', 'letter-for-leaver', 'unknown-placeholder'] as const;
