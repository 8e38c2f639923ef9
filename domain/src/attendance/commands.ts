import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import { MARKS } from '../core/marks';
import type { GeneratedFile } from '../core/media';
import type { AttendanceSheet, TeacherCheckIn } from './records';

const LARGEST_ROSTER = 200;

const marks = z
  .record(field.id, z.enum(MARKS))
  .refine((all) => Object.keys(all).length > 0, field.because('required'))
  .refine(
    (all) => Object.keys(all).length <= LARGEST_ROSTER,
    field.because('too-many', undefined, { max: LARGEST_ROSTER }),
  );
const format = z.enum(['pdf', 'xlsx']);

export const attendanceCommands = {
  /** `marks` holds the whole roster, so that nobody is recorded whom the teacher did not see. */
  recordAttendance: command(
    ['teacher', 'staff'],
    z.object({ session_id: field.id, date: field.day, revision: field.revision, marks }),
  ).returns<AttendanceSheet>(),
  /** Checks out when `leaving` is today. Null checks in, and so does a day that has ended meanwhile. */
  clockTeacher: command(['teacher'], z.object({ leaving: field.day.nullable() })).returns<TeacherCheckIn>(),
  correctCheckIn: command(
    ['staff'],
    z
      .object({ teacher_id: field.id, date: field.day, check_in: field.time, check_out: field.blankOr(field.time) })
      .refine(
        ({ check_in, check_out }) => check_out === null || check_in <= check_out,
        field.because('end-before-start', 'check_out'),
      ),
  ),
  exportClassMonth: command(
    ['teacher', 'staff'],
    z.object({ class_id: field.id, month: field.month, format }),
  ).returns<GeneratedFile>(),
  exportClassSemester: command(
    ['teacher', 'staff'],
    z.object({
      class_id: field.id,
      academic_year: z.string().regex(/^20\d\d\/20\d\d$/),
      semester: z.literal([1, 2]),
      format,
    }),
  ).returns<GeneratedFile>(),
  exportCheckIns: command(['staff'], z.object({ month: field.month, format })).returns<GeneratedFile>(),
};
