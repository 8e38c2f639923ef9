export const ENROLMENT_REASONS = [
  'nothing-to-import',
  'preview-outdated',
  'slips-already-printed',
  'no-slips-needed',
] as const;
