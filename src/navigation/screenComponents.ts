// Each route's component, exported under the route's name. Metro evaluates a module on its first use.
export { NewAccountPage as NewAccount, EditAccountPage as EditAccount } from '../screens/accounts/AccountForm';
export { AccountPage as AccountFile } from '../screens/accounts/AccountPage';
export { AccountsPage as Accounts } from '../screens/accounts/AccountsPage';
export { AgendaCorrectionPage as AgendaCorrection } from '../screens/agenda/AgendaCorrectionPage';
export { AllAgendaPage as AllAgenda } from '../screens/agenda/AllAgendaPage';
export { LessonAgendaPage as AgendaForLesson } from '../screens/agenda/LessonAgendaPage';
export { OwnAgendaPage as Agenda } from '../screens/agenda/OwnAgendaPage';
export { AnnouncementEditorPage as AnnouncementEditor } from '../screens/announcements/AnnouncementEditorPage';
export { AnnouncementPage as OneAnnouncement } from '../screens/announcements/AnnouncementPage';
export { AnnouncementsPage as Announcements } from '../screens/announcements/AnnouncementsPage';
export { AnswerCorrectionPage as AnswerCorrection } from '../screens/assignments/AnswerCorrectionPage';
export { AssignmentEditorPage as AssignmentEditor } from '../screens/assignments/AssignmentEditorPage';
export { AssignmentsPage as Assignments } from '../screens/assignments/AssignmentsPage';
export { ChildAssignmentPage as ChildAssignment } from '../screens/assignments/ChildAssignmentPage';
export { ChildAssignmentsPage as ChildAssignments } from '../screens/assignments/ChildAssignmentsPage';
export { GradeWorkPage as GradeWork } from '../screens/assignments/GradeWorkPage';
export { HandInPage as HandIn } from '../screens/assignments/HandInPage';
export { WorkRosterPage as WorkRoster } from '../screens/assignments/WorkRosterPage';
export { CheckInsPage as TeacherAttendance } from '../screens/attendance/CheckInsPage';
export { ChildMonthPage as ChildAttendance } from '../screens/attendance/ChildMonthPage';
export {
  ClassMonthPage as ClassAttendance,
  ClassSemesterPage as ClassSemesterAttendance,
} from '../screens/attendance/ClassRegisterPages';
export { LessonRosterPage as LessonRoster } from '../screens/attendance/LessonRosterPage';
export { LessonsPage as Lessons } from '../screens/attendance/LessonsPage';
export { SchoolTodayPage as SchoolToday } from '../screens/attendance/SchoolTodayPage';
export { CalendarPage as Calendar } from '../screens/calendar/CalendarPage';
export { AddMembersPage as ClubAddMembers } from '../screens/clubs/AddMembersPage';
export { AwardFormPage as ClubAwardForm } from '../screens/clubs/AwardFormPage';
export { AwardPage as ClubAward } from '../screens/clubs/AwardPage';
export { ChildClubsPage as ChildClubs } from '../screens/clubs/ChildClubsPage';
export { ClassResultsPage as ClassClubResults } from '../screens/clubs/ClassResultsPage';
export { ClubFormPage as ClubForm } from '../screens/clubs/ClubFormPage';
export { ClubPage as Club } from '../screens/clubs/ClubPage';
export { ClubsPage as Clubs } from '../screens/clubs/ClubsPage';
export { EndMembersPage as ClubEndMembers } from '../screens/clubs/EndMembersPage';
export { MeetingFormPage as ClubMeetingForm } from '../screens/clubs/MeetingFormPage';
export { MeetingPage as ClubMeeting } from '../screens/clubs/MeetingPage';
export { MembersPage as ClubMembers } from '../screens/clubs/MembersPage';
export { ResultsPage as ClubResults } from '../screens/clubs/ResultsPage';
export { ChildDocumentsPage as ChildDocuments } from '../screens/documents/ChildDocumentsPage';
export { LetterWordingPage as LetterWording } from '../screens/documents/LetterWordingPage';
export { NewLetterPage as NewLetter } from '../screens/documents/NewLetterPage';
export {
  SchoolDocumentsPage as Documents,
  OwnerDocumentsPage as OwnerDocuments,
} from '../screens/documents/OfficeDocuments';
export {
  DocumentOwnersPage as DocumentOwners,
  LetterRecipientsPage as LetterRecipients,
} from '../screens/documents/studentChoice';
export { ImportStudentsPage as ImportStudents } from '../screens/enrolment/ImportStudentsPage';
export { SignInSlipsPage as SignInSlips } from '../screens/enrolment/SignInSlipsPage';
export { ArrearsPage as Arrears } from '../screens/finance/ArrearsPage';
export { BillingPage as Billing } from '../screens/finance/BillingPage';
export { FamilyBillsPage as Bills, StudentBillsPage as StudentBills } from '../screens/finance/BillLists';
export { BillPage as Bill } from '../screens/finance/BillPage';
export { IssueBillsPage as IssueBills } from '../screens/finance/IssueBillsPage';
export { PaymentPage as Payment } from '../screens/finance/PaymentPage';
export { PaymentsPage as Payments } from '../screens/finance/PaymentsPage';
export { ProofQueuePage as ProofQueue } from '../screens/finance/ProofQueuePage';
export { SendProofPage as SendProof } from '../screens/finance/SendProofPage';
export { TakePaymentPage as TakePayment } from '../screens/finance/TakePaymentPage';
export { ChildGradesPage as ChildGrades } from '../screens/grades/ChildGradesPage';
export { GradebookPage as Gradebook } from '../screens/grades/GradebookPage';
export { ScoreGridPage as ScoreGrid } from '../screens/grades/ScoreGridPage';
export { CircleDayPage as CircleDay } from '../screens/memorization/circle/CircleDayPage';
export { CirclesPage as Circles } from '../screens/memorization/circle/CirclesPage';
export { FollowUpPage as HifzFollowUp } from '../screens/memorization/circle/FollowUpPage';
export { ChildHifzPage as ChildMemorization } from '../screens/memorization/progress/ChildHifzPage';
export { StudentHifzPage as StudentMemorization } from '../screens/memorization/progress/StudentHifzPage';
export { StudentSearchPage as HifzStudentSearch } from '../screens/memorization/progress/StudentSearchPage';
export { AddMembersPage as CircleAddMembers } from '../screens/memorization/setup/AddMembersPage';
export { MembersPage as CircleMembers } from '../screens/memorization/setup/MembersPage';
export { OtherMaterialsPage as HifzMaterials } from '../screens/memorization/setup/OtherMaterialsPage';
export { TargetsPage as HifzTargets } from '../screens/memorization/setup/TargetsPage';
export { FindRecordPage as StudentRecords } from '../screens/records/FindRecordPage';
export { PortraitPage as StudentPortrait } from '../screens/records/PortraitPage';
export { StudentRecordPage as StudentRecord, ChildRecordPage as ChildRecord } from '../screens/records/RecordPage';
export { ClassesPage as Classes } from '../screens/school/ClassesPage';
export { NewTermPage as NewTerm } from '../screens/school/NewTermPage';
export { NewYearPage as NewYear } from '../screens/school/NewYearPage';
export { SchoolSettingsPage as SchoolSettings } from '../screens/school/SchoolSettingsPage';
export { StudentFilePage as StudentFile } from '../screens/school/StudentFilePage';
export { NewStudentPage as NewStudent, EditStudentPage as EditStudent } from '../screens/school/StudentForm';
export { StudentsPage as Students } from '../screens/school/StudentsPage';
export { SubjectsPage as Subjects } from '../screens/school/SubjectsPage';
export { TimetableEditorPage as TimetableEditor } from '../screens/school/TimetableEditorPage';
