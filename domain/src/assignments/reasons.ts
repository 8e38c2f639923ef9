export const ASSIGNMENTS_REASONS = [
  'work-empty',
  'work-graded',
  'work-would-be-late',
  'work-resubmitted',
  'assignment-has-work',
  'assignment-already-set',
] as const;
