import { weekdayOf, type Day, type Mark } from '@rehal/domain';
import { classId, lessonId } from '../../dev/school/cast';
import type { SchoolPlan } from '../../dev/school/plan';

export const MONDAY = '2027-01-11';

export interface RosterChoice {
  room?: number;
  period?: number;
  date?: Day;
  revision?: number;
  /** By seat. Everyone else is present. */
  away?: Record<number, Mark>;
}

/** The input of `recordAttendance` for a class as it was first seated. */
export function rosterInput(
  { plan }: { plan: SchoolPlan },
  { room = 1, period = 1, date = MONDAY, revision = 0, away = {} }: RosterChoice = {},
) {
  const seated = plan.students.filter((student) => student.class_id === classId(room));
  const marks = Object.fromEntries(seated.map(({ id }, index): [string, Mark] => [id, away[index + 1] ?? 'present']));
  return { session_id: lessonId(room, weekdayOf(date), period), date, revision, marks };
}
