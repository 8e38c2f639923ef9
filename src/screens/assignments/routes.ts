import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';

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
  Assignments: { path: 'tugas-kelas', roles: EMPLOYEES, tile },
  AssignmentEditor: { path: 'tulis-tugas/:id?', roles: EMPLOYEES },
  WorkRoster: { path: 'tugas-kelas/:classId/:id', roles: EMPLOYEES },
  GradeWork: { path: 'periksa-tugas/:id/:studentId', roles: EMPLOYEES },
  AnswerCorrection: { path: 'koreksi-jawaban/:id/:studentId', roles: STAFF },
  ChildAssignments: { path: 'tugas', roles: FAMILIES, tile },
  ChildAssignment: { path: 'tugas/:id/:studentId', roles: FAMILIES },
  HandIn: { path: 'tugas/:id/:studentId/kumpulkan', roles: ['student'] },
};

export const inboxTargets: InboxTargets = {
  assignment: ({ target_id, student_id }) =>
    student_id ? ['ChildAssignment', { id: target_id, studentId: student_id }] : ['ChildAssignments', undefined],
};
