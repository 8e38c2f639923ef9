import { schoolInstant, type Day, type Instant, type TimeOfDay, type Zone } from '../core/days';

const REST_OF_MINUTE_MS = 59_999;

/** Work due at 23:59 is on time until that minute is over. */
export const deadlineAt = (day: Day, time: TimeOfDay, zone: Zone): Instant =>
  new Date(schoolInstant(day, time, zone).getTime() + REST_OF_MINUTE_MS).toISOString();

export const isPastDeadline = ({ due_at }: { due_at: Instant }, at: Instant): boolean => at > due_at;

/** The fields of a submission that depend on its assignment's deadline. */
export const getDeadlineFields = ({ due_at }: { due_at: Instant }, submittedAt: Instant) => ({
  due_at,
  late: isPastDeadline({ due_at }, submittedAt),
});
