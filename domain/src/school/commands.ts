import { z } from 'zod';
import { loginIdentifier, madeId, personName, schoolNumber, singleLine } from '../accounts/fields';
import { command } from '../core/command';
import { ZONES } from '../core/days';
import * as field from '../core/fields';
import type { RunProgress } from '../core/records';
import type { YearCensus } from './newYear';
import type { Classroom, Lesson, SchoolSettings, Student } from './records';

const MAX_CLASS_COUNT = 200;
const MAX_EXCEPTION_COUNT = 2000;
const STAFF = ['staff'] as const;
export const MOST_BANK_ACCOUNTS = 5;

const weekday = z.int().min(1).max(7);
const subject = singleLine(60);
const className = singleLine(30);
const academicYear = z.string().regex(/^20\d\d\/20\d\d$/);

export const settingsInput = z.object({
  name: singleLine(100),
  foundation: field.optionalText(100),
  address: field.optionalText(200),
  city: field.optionalText(60),
  phone: field.optionalText(40),
  nsm: field.optionalText(20),
  npsn: field.optionalText(20),
  logo_url: field.mediaPath.nullable(),
  head_name: field.optionalText(100),
  head_number: field.optionalText(30),
  bank_accounts: z
    .array(
      z.object({
        bank: singleLine(40),
        // Parents paste it into a banking app, which takes digits alone.
        number: field
          .text(40)
          .overwrite((typed) => typed.replace(/[\s.-]/g, ''))
          .regex(/^\d{5,}$/, 'bad-account-number'),
        holder: singleLine(100),
      }),
    )
    .max(MOST_BANK_ACCOUNTS),
  zone: z.enum(ZONES),
  school_days: z
    .array(weekday)
    .min(1)
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  juz_division: z.enum(['madinah', 'kemenag']),
});

const classroomFields = z.object({
  name: className,
  grade_level: z.int().min(10).max(12),
  homeroom_teacher_id: field.id.nullable(),
});

const studentFacts = z.object({
  name: personName,
  nis: field.blankOr(schoolNumber),
  nisn: field.blankOr(
    field
      .text(30)
      .overwrite((typed) => typed.replace(/[\s'’.-]/g, ''))
      .regex(/^\d{10}$/, 'bad-nisn'),
  ),
  gender: z.enum(['L', 'P']).nullable(),
  birth_place: field.blankOr(singleLine(100)),
  birth_date: field.blankOr(field.day),
  address: field.blankOr(field.text(300)),
});

const firstParent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('new'), name: personName, login_id: loginIdentifier }),
  z.object({ kind: z.literal('existing'), id: field.id }),
]);

export const schoolCommands = {
  /** An edit carries only the fields that changed, so that it never undoes someone else's. */
  editSchool: command(STAFF, settingsInput.partial()).returns<SchoolSettings>(),
  saveSubject: command(STAFF, z.object({ name: subject, replaces: subject.nullable() })).returns<SchoolSettings>(),
  dropSubject: command(STAFF, z.object({ name: subject })).returns<SchoolSettings>(),

  saveClassroom: command(STAFF, classroomFields.extend({ id: madeId })).returns<Classroom>(),
  editClassroom: command(STAFF, classroomFields.partial().extend({ id: field.id })).returns<Classroom>(),
  archiveClassroom: command(STAFF, z.object({ id: field.id })),

  /** `id` is always new: a changed lesson ends, and this one takes its place. */
  placeLesson: command(
    STAFF,
    z
      .object({
        id: madeId,
        replaces: field.id.nullable(),
        class_id: field.id,
        subject,
        teacher_id: field.id,
        weekday,
        start: field.time,
        end: field.time,
      })
      .refine(({ start, end }) => start < end, field.because('end-before-start', 'end')),
  ).returns<Lesson>(),
  endLesson: command(STAFF, z.object({ id: field.id })),

  registerStudent: command(
    STAFF,
    studentFacts
      .extend({ id: madeId, class_id: field.id, from: field.day, parent: firstParent })
      .refine(({ nis, nisn }) => nis ?? nisn, field.because('student-number-needed', 'nis')),
  ).returns<Student>(),
  editStudent: command(STAFF, studentFacts.partial().extend({ id: field.id })).returns<Student>(),
  /** Also takes a leaver back. */
  moveStudent: command(STAFF, z.object({ id: field.id, class_id: field.id, from: field.day })).returns<Student>(),
  releaseStudent: command(STAFF, z.object({ id: field.id, last_day: field.day })).returns<Student>(),

  switchSemester: command(
    STAFF,
    z.object({ academic_year: academicYear, semester: z.literal([1, 2]) }),
  ).returns<SchoolSettings>(),
  getYearCensus: command(
    STAFF,
    z.object({
      class_ids: z.array(field.id).max(MAX_CLASS_COUNT),
      student_ids: z.array(field.id).max(MAX_EXCEPTION_COUNT),
    }),
  ).returns<YearCensus>(),
  beginYear: command(
    STAFF,
    z.object({
      academic_year: academicYear,
      classes: z.array(z.object({ class_id: field.id, next_name: className.nullable() })).max(MAX_CLASS_COUNT),
      exceptions: z
        .array(z.object({ student_id: field.id, fate: z.enum(['repeats', 'leaves']) }))
        .max(MAX_EXCEPTION_COUNT),
      /** Each class hands its lessons and homeroom teacher to next year's class of the same name. */
      keeps_timetable: z.boolean(),
    }),
  ).returns<RunProgress>(),
};
