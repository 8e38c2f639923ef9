import {
  blankRegister,
  classRegisterId,
  daysApart,
  daysFromTo,
  lessonMarkOf,
  lessonsOn,
  monthOf,
  monthPartOf,
  nextSheet,
  plusDays,
  plusMonths,
  schoolInstant,
  teacherCheckInId,
  termOn,
  withDayMarks,
  type AttendanceMonth,
  type AttendanceSheet,
  type ClassRegister,
  type Day,
  type Lesson,
  type Mark,
  type TeacherCheckIn,
  type TimeOfDay,
} from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { groupBy, mapValues, merge } from 'es-toolkit';
import { CAST, studentId } from './cast';
import type { History } from './history';
import { writeRecords } from './people';
import type { SchoolPlan } from './plan';

const MINUTE_MS = 60_000;
/** Gives the cast a notice in the inbox, and the first teacher's next lessons something to carry over. */
const TODAYS_MARKS: Record<string, Mark> = {
  [studentId(2, 1)]: 'sick',
  [studentId(2, 2)]: 'absent',
  [studentId(3, 2)]: 'permitted',
};

/** From 0 up to 1, and the same at every run. */
const chance = (a: number, b: number) => (Math.abs(Math.sin(a * 12.9898 + b * 78.233)) * 43_758.5453) % 1;
const minutesAfter = (day: Day, time: TimeOfDay, minutes: number) =>
  new Date(schoolInstant(day, time, 'WIB').getTime() + Math.floor(minutes) * MINUTE_MS).toISOString();

function inventMark(seat: number, daysAgo: number, { start }: Lesson): Mark {
  // The first student has one day of each kind in the past week.
  const luck = (seat === 0 && [1, 0.05, 0.01, 1, 0.025][daysAgo]) || chance(seat + 1, daysAgo);
  if (luck < 0.02) return 'sick';
  if (luck < 0.033) return 'permitted';
  if (luck < 0.04) return 'absent';
  return luck < 0.055 && start > '12:00' ? 'absent' : 'present';
}

function summariesOf(sheets: AttendanceSheet[], monthsFrom: Day) {
  const months = new Map<string, AttendanceMonth>();
  for (const sheet of sheets.filter(({ date }) => date >= monthsFrom)) {
    for (const [id, mark] of Object.entries(sheet.marks)) {
      const part = monthPartOf(sheet, id, mark);
      months.set(part.id, merge(months.get(part.id) ?? part, part));
    }
  }
  const registers = new Map<string, ClassRegister>();
  for (const ofDay of Object.values(groupBy(sheets, (sheet) => `${sheet.class_id} ${sheet.date}`))) {
    const [{ class_id, date, marks }] = ofDay as [AttendanceSheet];
    const before = registers.get(classRegisterId(class_id, monthOf(date))) ?? blankRegister(class_id, monthOf(date));
    const dayMarks = mapValues(marks, (_, id) => ofDay.flatMap((sheet) => sheet.marks[id] ?? []));
    registers.set(before.id, withDayMarks(before, date, dayMarks));
  }
  return { months: [...months.values()], registers: [...registers.values()] };
}

function inventCheckIns({ teachers }: SchoolPlan, days: Day[], today: Day): TeacherCheckIn[] {
  return days.flatMap((date, dayNumber) =>
    teachers.flatMap(({ id, name }, index) => {
      const luck = chance(index + 1, dayNumber);
      if (date === today ? id === CAST.teacher.id : luck < 0.04) return [];
      return {
        id: teacherCheckInId(id, date),
        teacher_id: id,
        teacher_name: name,
        date,
        check_in: minutesAfter(date, '06:25', luck * 35),
        check_out: date === today || luck > 0.95 ? null : minutesAfter(date, '14:20', luck * 80),
        corrected_by_name: null,
      };
    }),
  );
}

/**
 * Every past lesson, and today's first period apart from the first teacher's. The emulator cannot hold a large
 * school's whole semester: that gets all its registers and check-ins, two months of students' months, a week of
 * sheets, and `student_attendance` only for the cast's classes today.
 */
export const attendanceHistory: History = async (school, plan, { weeks, large }) => {
  const today = school.today();
  const events = await list(school.db.all('events'));
  const seated = plan.students.map((student, seat) => ({ ...student, seat }));
  const rosters = groupBy(seated, (student) => student.class_id);
  const firstDay = plusDays(today, -7 * weeks);

  const invented = daysFromTo(firstDay, today).flatMap((date) =>
    lessonsOn(plan.lessons, events, date)
      .filter(({ start, teacher_id }) => date < today || (start < '08:00' && teacher_id !== CAST.teacher.id))
      .map((lesson) => {
        const roster = rosters[lesson.class_id] ?? [];
        const daysAgo = daysApart(date, today);
        const marks = Object.fromEntries(
          roster.map(({ id, seat }) => [id, (date === today && TODAYS_MARKS[id]) || inventMark(seat, daysAgo, lesson)]),
        );
        const by = { id: lesson.teacher_id, name: lesson.teacher_name };
        const term = termOn(plan.settings, date);
        return nextSheet(null, { lesson, date, term, roster, marks, by, at: minutesAfter(date, lesson.start, 6) });
      }),
  );
  const { sent = [], stored = [] } = groupBy(invented, ({ date, marks }) =>
    date === today && Object.keys(TODAYS_MARKS).some((id) => marks[id]) ? 'sent' : 'stored',
  );
  const { months, registers } = summariesOf(stored, large ? `${plusMonths(monthOf(today), -1)}-01` : firstDay);
  const sheets = stored.filter(({ date }) => !large || daysApart(date, today) < 7);
  const records = (large ? [] : sheets).flatMap((sheet) =>
    Object.entries(sheet.marks).map(([id, mark]) => lessonMarkOf(sheet, id, mark)),
  );

  await Promise.all([
    writeRecords(school, 'attendance_sheets', sheets),
    writeRecords(school, 'student_attendance', records),
    writeRecords(school, 'attendance_months', months),
    writeRecords(school, 'attendance_registers', registers),
    writeRecords(
      school,
      'teacher_attendance',
      inventCheckIns(plan, [...new Set(invented.map(({ date }) => date))], today),
    ),
  ]);
  await Promise.all(
    sent.map(({ teacher_id, session_id, date, marks }) =>
      school.as(teacher_id).run('recordAttendance', { session_id, date, revision: 0, marks }),
    ),
  );
};
