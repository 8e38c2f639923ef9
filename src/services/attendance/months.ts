import { attendanceMonthId, summarizeAttendance, type Month } from '@rehal/domain';
import { useMemo } from 'react';
import { useOptionalRecord } from '../reads';

/** One document. Home reads it too, so the month opens without waiting. */
export function useAttendanceMonth(studentId: string, month: Month) {
  const { data: record, ...read } = useOptionalRecord('attendance_months', attendanceMonthId(studentId, month));
  const data = useMemo(() => (record === undefined ? undefined : summarizeAttendance(record)), [record]);
  return { ...read, data };
}
