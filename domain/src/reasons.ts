import { CORE_REASONS } from './core/reasons';
import { ACCOUNTS_REASONS } from './accounts/reasons';
import { AGENDA_REASONS } from './agenda/reasons';
import { ANNOUNCEMENTS_REASONS } from './announcements/reasons';
import { ASSIGNMENTS_REASONS } from './assignments/reasons';
import { ATTENDANCE_REASONS } from './attendance/reasons';
import { CALENDAR_REASONS } from './calendar/reasons';
import { CLUBS_REASONS } from './clubs/reasons';
import { DOCUMENTS_REASONS } from './documents/reasons';
import { ENROLMENT_REASONS } from './enrolment/reasons';
import { FINANCE_REASONS } from './finance/reasons';
import { GRADES_REASONS } from './grades/reasons';
import { MEMORIZATION_REASONS } from './memorization/reasons';
import { NOTIFICATIONS_REASONS } from './notifications/reasons';
import { RECORDS_REASONS } from './records/reasons';
import { SCHOOL_REASONS } from './school/reasons';

/** Every way that something can fail. The locales give each a cause and one action. */
export const REASONS = [
  ...CORE_REASONS,
  ...ACCOUNTS_REASONS,
  ...AGENDA_REASONS,
  ...ANNOUNCEMENTS_REASONS,
  ...ASSIGNMENTS_REASONS,
  ...ATTENDANCE_REASONS,
  ...CALENDAR_REASONS,
  ...CLUBS_REASONS,
  ...DOCUMENTS_REASONS,
  ...ENROLMENT_REASONS,
  ...FINANCE_REASONS,
  ...GRADES_REASONS,
  ...MEMORIZATION_REASONS,
  ...NOTIFICATIONS_REASONS,
  ...RECORDS_REASONS,
  ...SCHOOL_REASONS,
] as const;

export type Reason = (typeof REASONS)[number];

export const isReason = (value: unknown): value is Reason => REASONS.includes(value as Reason);
