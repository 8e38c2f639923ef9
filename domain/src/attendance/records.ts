import type { Day, Instant, Month } from '../core/days';
import type { Mark, MarkTally } from '../core/marks';
import type { Lesson, StudentStamp, Term } from '../school/records';

/** By student id. */
export type RosterMarks = Record<string, Mark>;

/** One lesson on one date. Its id is `{session}_{date}`. */
export interface AttendanceSheet
  extends Term, Pick<Lesson, 'class_id' | 'class_name' | 'subject' | 'teacher_id' | 'start'> {
  id: string;
  session_id: string;
  date: Day;
  marks: RosterMarks;
  tally: MarkTally;
  /** The names of those not present, by student id, so that a day's absences need no rosters. */
  absent_names: Record<string, string>;
  revision: number;
  /** Who saved it last. */
  recorded_by: string;
  recorded_by_name: string;
  recorded_at: Instant;
}

/** One student at one lesson. Its id is `{session}_{date}_{student}`. */
export interface LessonMark extends StudentStamp {
  id: string;
  session_id: string;
  date: Day;
  status: Mark;
  /** Who gave this mark. Correcting a classmate's leaves it as it is. */
  recorded_by: string;
  recorded_at: Instant;
}

/** One student's marks in one month. Its id is `{student}_{month}`. */
export interface AttendanceMonth extends StudentStamp {
  id: string;
  month: Month;
  /** By session id. */
  lessons: Record<string, Pick<Lesson, 'class_id' | 'subject' | 'start'>>;
  /** By date, then by session id. */
  days: Record<Day, Record<string, Mark>>;
}

/** A class's page of the paper register. Its id is `{class}_{month}`. */
export interface ClassRegister {
  id: string;
  class_id: string;
  month: Month;
  /** By student id: one letter for each day from the 1st, and a space where nothing is recorded. */
  letters: Record<string, string>;
}

/** A teacher's day at school. Its id is `{teacher}_{date}`. */
export interface TeacherCheckIn {
  id: string;
  teacher_id: string;
  teacher_name: string;
  date: Day;
  check_in: Instant;
  check_out: Instant | null;
  /** Set when staff entered the times. */
  corrected_by_name: string | null;
}

export const attendanceSheetId = (sessionId: string, date: Day): string => `${sessionId}_${date}`;
export const attendanceMonthId = (studentId: string, month: Month): string => `${studentId}_${month}`;
export const classRegisterId = (classId: string, month: Month): string => `${classId}_${month}`;
export const teacherCheckInId = (teacherId: string, date: Day): string => `${teacherId}_${date}`;

export interface AttendanceCollections {
  attendance_sheets: AttendanceSheet;
  student_attendance: LessonMark;
  attendance_months: AttendanceMonth;
  attendance_registers: ClassRegister;
  teacher_attendance: TeacherCheckIn;
}
