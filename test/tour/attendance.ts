import { weekdayOf } from '@rehal/domain';
import { lessonId } from '../../dev/school/cast';
import type { AttendanceRoutes } from '../../src/screens/attendance/routes';
import type { Tour } from './stop';

export const attendance: Tour<AttendanceRoutes> = {
  Lessons: { as: ['teacher'] },
  LessonRoster: {
    as: ['teacher'],
    params: (school) => ({ session: lessonId(2, weekdayOf(school.today()), 2), date: school.today() }),
  },
  ChildAttendance: { as: ['parent', 'student'] },
  ClassAttendance: { as: ['teacher', 'staff'] },
  ClassSemesterAttendance: { as: ['teacher', 'staff'] },
  SchoolToday: { as: ['staff'] },
  TeacherAttendance: { as: ['staff'] },
};
