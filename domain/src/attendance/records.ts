export type AttendanceCollections = Record<never, never>;
