export const ENROLMENT_REASONS = [
  'nothing-to-import',
  'preview-outdated',
  'slips-already-printed',
  'no-slips-needed',
  'import-unfinished',
  'year-too-early',
] as const;
