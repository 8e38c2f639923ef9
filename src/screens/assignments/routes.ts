import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';
import { AnswerCorrectionPage } from './AnswerCorrectionPage';
import { AssignmentEditorPage } from './AssignmentEditorPage';
import { AssignmentsPage } from './AssignmentsPage';
import { ChildAssignmentPage } from './ChildAssignmentPage';
import { ChildAssignmentsPage } from './ChildAssignmentsPage';
import { GradeWorkPage } from './GradeWorkPage';
import { HandInPage } from './HandInPage';
import { WorkRosterPage } from './WorkRosterPage';

type OneStudentsWork = { id: string; studentId: string };

export type AssignmentsRoutes = {
  Assignments: undefined;
  AssignmentEditor: { id?: string; classId?: string } | undefined;
  WorkRoster: { classId: string; id: string };
  GradeWork: OneStudentsWork;
  AnswerCorrection: OneStudentsWork;
  ChildAssignments: undefined;
  ChildAssignment: OneStudentsWork;
  HandIn: OneStudentsWork;
};

const tile = { icon: ClipboardList, label: () => i18n.t('assignments:title') };

export const routes: RouteTable<AssignmentsRoutes> = {
  Assignments: { path: 'tugas-kelas', roles: EMPLOYEES, screen: () => AssignmentsPage, tile },
  AssignmentEditor: { path: 'tulis-tugas/:id?', roles: EMPLOYEES, screen: () => AssignmentEditorPage },
  WorkRoster: { path: 'tugas-kelas/:classId/:id', roles: EMPLOYEES, screen: () => WorkRosterPage },
  GradeWork: { path: 'periksa-tugas/:id/:studentId', roles: EMPLOYEES, screen: () => GradeWorkPage },
  AnswerCorrection: { path: 'koreksi-jawaban/:id/:studentId', roles: STAFF, screen: () => AnswerCorrectionPage },
  ChildAssignments: { path: 'tugas', roles: FAMILIES, screen: () => ChildAssignmentsPage, tile },
  ChildAssignment: { path: 'tugas/:id/:studentId', roles: FAMILIES, screen: () => ChildAssignmentPage },
  HandIn: { path: 'tugas/:id/:studentId/kumpulkan', roles: ['student'], screen: () => HandInPage },
};

export const inboxTargets: InboxTargets = {
  assignment: ({ target_id, student_id }) =>
    student_id ? ['ChildAssignment', { id: target_id, studentId: student_id }] : ['ChildAssignments', undefined],
};
