import type { Role } from '@rehal/domain';
import type { RouteName, TopicRoutes } from './routes';

/** The routes that open without params. */
export type MenuRouteName = { [Name in RouteName]: undefined extends TopicRoutes[Name] ? Name : never }[RouteName];

interface RoleMenu {
  /** The middle tab. */
  main: MenuRouteName;
  /** The screen that this role most often opens from Home. Its code is loaded in advance. */
  preload: RouteName;
  tiles: MenuRouteName[];
  groups?: { label: 'learning' | 'finance' | 'office' | 'setup'; rows: MenuRouteName[] }[];
}

const CHILD_MODULES: MenuRouteName[] = [
  'ChildAttendance',
  'ChildMemorization',
  'ChildGrades',
  'ChildAssignments',
  'ChildClubs',
  'Bills',
  'ChildDocuments',
  'ChildRecord',
];

/** What each role sees. */
export const ROLE_MENUS: Record<Role, RoleMenu> = {
  teacher: {
    main: 'Lessons',
    preload: 'LessonRoster',
    tiles: [
      'Agenda',
      'Circles',
      'Clubs',
      'Gradebook',
      'Assignments',
      'ClassAttendance',
      'StudentRecords',
      'ClassClubResults',
    ],
  },
  staff: {
    main: 'ProofQueue',
    preload: 'ProofQueue',
    tiles: ['SchoolToday', 'Billing', 'Announcements', 'Accounts'],
    groups: [
      { label: 'finance', rows: ['Arrears', 'Payments'] },
      {
        label: 'learning',
        rows: [
          'ClassAttendance',
          'TeacherAttendance',
          'AllAgenda',
          'Gradebook',
          'Assignments',
          'Circles',
          'Clubs',
          'ClassClubResults',
        ],
      },
      { label: 'office', rows: ['StudentRecords', 'Documents'] },
      {
        label: 'setup',
        rows: [
          'Students',
          'Classes',
          'TimetableEditor',
          'Subjects',
          'ImportStudents',
          'SignInSlips',
          'NewTerm',
          'SchoolSettings',
        ],
      },
    ],
  },
  parent: { main: 'Bills', preload: 'ChildAttendance', tiles: CHILD_MODULES },
  student: { main: 'ChildAssignments', preload: 'ChildAssignments', tiles: CHILD_MODULES },
};
