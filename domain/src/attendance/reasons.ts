export const ATTENDANCE_REASONS = [
  'attendance-locked',
  'attendance-wrong-day',
  'attendance-on-holiday',
  'attendance-roster-changed',
] as const;
