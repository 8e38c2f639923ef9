export const DOCUMENTS_REASONS = [
  'letter-already-issued',
  'letter-fact-missing',
  'letter-for-leaver',
  'unknown-placeholder',
] as const;
