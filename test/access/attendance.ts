import { CAST, classId, lessonId, studentId } from '../../dev/school/cast';
import {
  checkInsOfDay,
  classLessonsOnWeekday,
  homeroomClasses,
  ownCheckIn,
  registersById,
  schoolLessonsOnWeekday,
  sheetsOfClassDay,
  sheetsOfDay,
  sheetsOfTeacherDay,
} from '../../src/services/attendance/queries';
import { MONDAY, rosterInput } from '../server/attendanceInput';
import type { TestSchool } from '../support/school';
import { EMPLOYEES, EVERYONE, FAMILY, queryRow, STAFF, type AccessTable } from './table';

const date = MONDAY;
const month = '2027-01';
const academic_year = '2026/2027';
const class_id = classId(1);
const teacher_id = CAST.teacher.id;
const sheetId = `${lessonId(1, 1, 1)}_${date}`;
const OWNERS = ['staff', 'teacher'] as const;

const afterRecording = (id: string) => async (school: TestSchool) => {
  await school.as('teacher').run('recordAttendance', rosterInput(school));
  return id;
};

export const attendance: AccessTable = {
  collections: {
    attendance_sheets: { arrange: afterRecording(sheetId), allowed: EMPLOYEES },
    attendance_registers: { arrange: afterRecording(`${class_id}_${month}`), allowed: EMPLOYEES },
    student_attendance: {
      arrange: afterRecording(`${sheetId}_${studentId(1, 1)}`),
      allowed: [...EMPLOYEES, ...FAMILY],
    },
    attendance_months: { arrange: afterRecording(`${studentId(1, 1)}_${month}`), allowed: [...EMPLOYEES, ...FAMILY] },
    teacher_attendance: {
      arrange: async (school) => (await school.as('teacher').run('clockTeacher', { leaving: null })).id,
      allowed: OWNERS,
    },
  },
  queries: [
    queryRow(sheetsOfDay, { date }, EMPLOYEES),
    queryRow(sheetsOfClassDay, { class_id, date }, EMPLOYEES),
    queryRow(sheetsOfTeacherDay, { teacher_id, date }, EMPLOYEES),
    queryRow(registersById, { id: [`${class_id}_${month}`] }, EMPLOYEES),
    queryRow(checkInsOfDay, { date }, STAFF),
    queryRow(ownCheckIn, { teacher_id, date }, OWNERS),
    queryRow(schoolLessonsOnWeekday, { academic_year, weekday: 1 }, EVERYONE),
    queryRow(classLessonsOnWeekday, { class_id, weekday: 1 }, EVERYONE),
    queryRow(homeroomClasses, { homeroom_teacher_id: teacher_id, academic_year }, EVERYONE),
  ],
  commands: {
    recordAttendance: { arrange: (school) => rosterInput(school, { away: { 1: 'absent' } }), allowed: OWNERS },
    clockTeacher: { arrange: () => ({ leaving: null }), allowed: ['teacher', 'otherTeacher'] },
    correctCheckIn: { arrange: () => ({ teacher_id, date, check_in: '06:45', check_out: '' }), allowed: STAFF },
    exportClassMonth: { arrange: () => ({ class_id, month, format: 'xlsx' }), allowed: OWNERS },
    exportClassSemester: { arrange: () => ({ class_id, academic_year, semester: 2, format: 'xlsx' }), allowed: OWNERS },
    exportCheckIns: { arrange: () => ({ month, format: 'xlsx' }), allowed: STAFF },
  },
};
