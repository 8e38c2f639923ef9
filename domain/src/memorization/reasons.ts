export const MEMORIZATION_REASONS = [
  'no-such-surah',
  'no-such-ayah',
  'no-such-item',
  'range-reversed',
  'portion-empty',
  'already-heard',
  'circle-full',
  'circle-teacher-gone',
  'juz-not-passed',
  'due-before-semester',
] as const;
