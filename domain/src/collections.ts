import type { CoreCollections } from './core/records';
import type { AccountsCollections } from './accounts/records';
import type { AgendaCollections } from './agenda/records';
import type { AnnouncementsCollections } from './announcements/records';
import type { AssignmentsCollections } from './assignments/records';
import type { AttendanceCollections } from './attendance/records';
import type { CalendarCollections } from './calendar/records';
import type { ClubsCollections } from './clubs/records';
import type { DocumentsCollections } from './documents/records';
import type { EnrolmentCollections } from './enrolment/records';
import type { FinanceCollections } from './finance/records';
import type { GradesCollections } from './grades/records';
import type { MemorizationCollections } from './memorization/records';
import type { NotificationsCollections } from './notifications/records';
import type { RecordsCollections } from './records/records';
import type { SchoolCollections } from './school/records';

/** Each Firestore collection and the shape of its documents. */
export interface Collections
  extends
    CoreCollections,
    AccountsCollections,
    AgendaCollections,
    AnnouncementsCollections,
    AssignmentsCollections,
    AttendanceCollections,
    CalendarCollections,
    ClubsCollections,
    DocumentsCollections,
    EnrolmentCollections,
    FinanceCollections,
    GradesCollections,
    MemorizationCollections,
    NotificationsCollections,
    RecordsCollections,
    SchoolCollections {}

export type CollectionName = keyof Collections;
