import type { attendanceCommands } from '@rehal/domain/attendance/commands';
import type { ServerTopic } from '../core/topic';
import { exportCheckIns } from './checkInReport';
import { clockTeacher, correctCheckIn } from './checkIns';
import { exportClassMonth, exportClassSemester } from './classReports';
import { recordAttendance } from './recordAttendance';

export const attendance: ServerTopic<typeof attendanceCommands> = {
  handlers: { recordAttendance, clockTeacher, correctCheckIn, exportClassMonth, exportClassSemester, exportCheckIns },
};
