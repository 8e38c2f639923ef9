export const ATTENDANCE_REASONS = [] as const;
