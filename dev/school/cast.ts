export const TEST_PASSWORD = 'bismillah';

/** Ids count from 1: `studentId(2, 7)` is the seventh student of the second class. */
export const classId = (room: number) => `class-${room}`;
export const studentId = (room: number, seat: number) => `student-${room}-${seat}`;
export const studentUserId = (room: number, seat: number) => `pupil-${room}-${seat}`;
export const parentId = (room: number, seat: number) => `parent-${room}-${seat}`;
export const lessonId = (room: number, weekday: number, period: number) => `lesson-${room}-${weekday}-${period}`;

/** The accounts that can sign in, in the demo school and in every test school. */
export const CAST = {
  staff: { id: 'staff-1', login: '1001', name: 'Siti Rahmawati', about: 'staff' },
  otherStaff: { id: 'staff-2', login: 'bendahara@example.com', name: 'Hendra Kurniawan', about: 'staff, by e-mail' },
  teacher: { id: 'teacher-1', login: '2001', name: 'Ahmad Fauzi', about: 'teacher, homeroom of X-1' },
  teacherParent: { id: 'teacher-2', login: '2002', name: 'Nur Halimah', about: 'teacher who is also a parent' },
  otherTeacher: {
    id: 'teacher-3',
    login: '2003',
    name: 'Bambang Sutrisno',
    about: 'teacher, homeroom of XI-1, no lessons in X-1',
  },
  parent: { id: parentId(1, 1), login: '080000001001', name: 'Abdul Hakim', about: 'parent of three' },
  otherParent: { id: parentId(2, 2), login: '080000002002', name: 'Sri Wahyuni', about: 'parent of one, in XI-1' },
  student: { id: studentUserId(1, 1), login: '260101', name: 'Aisyah Putri Hakim', about: 'student in X-1' },
  otherStudent: { id: studentUserId(2, 2), login: '260202', name: 'Bagas Prasetyo', about: 'student in XI-1' },
} as const;

export type CastName = keyof typeof CAST;
