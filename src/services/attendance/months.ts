import { attendanceMonthId, summarizeAttendance, type Month } from '@rehal/domain';
import { derive } from '../../utils/loadable';
import { useOptionalRecord } from '../reads';

/** One document. Home reads it too, so the month opens without waiting. */
export const useAttendanceMonth = (studentId: string, month: Month) =>
  derive(useOptionalRecord('attendance_months', attendanceMonthId(studentId, month)), summarizeAttendance);
