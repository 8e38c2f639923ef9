export const ASSIGNMENTS_REASONS = [
  'work-empty',
  'work-graded',
  'work-would-be-late',
  'work-resubmitted',
  'submitted-in-future',
  'not-assigned',
  'assignment-has-new-submissions',
  'assignment-already-set',
] as const;
