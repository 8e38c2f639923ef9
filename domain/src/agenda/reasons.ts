export const AGENDA_REASONS = [
  'agenda-interrupted',
  'agenda-incomplete',
  'agenda-photo-missing',
  'agenda-lesson-gone',
  'agenda-too-early',
  'agenda-month-empty',
] as const;
