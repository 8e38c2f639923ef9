import {
  attendanceMonthId,
  attendanceSheetId,
  blankRegister,
  classRegisterId,
  dayWithMark,
  holidayOn,
  isTimetabledOn,
  lessonMarkOf,
  monthOf,
  monthPartOf,
  nextSheet,
  Problem,
  rosterOfSheet,
  sheetLock,
  termOn,
  unlistedOnSheet,
  withDayMarks,
  type Day,
  type Lesson,
  type Mark,
  type SchoolEvent,
} from '@rehal/domain';
import { isEqual } from 'es-toolkit';
import { audit } from '../core/audit';
import { allowIf } from '../core/caller';
import { list, need, read, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import { notify, parentsOf } from '../notifications/notify';
import { absenceNotice } from './absenceNotice';
import { everInClass } from './queries';

function checkHeld(lesson: Lesson, events: SchoolEvent[], date: Day) {
  if (!isTimetabledOn(lesson, date)) throw new Problem('attendance-wrong-day');
  const holiday = holidayOn(events, date, lesson.class_id);
  if (holiday) throw new Problem('attendance-on-holiday', { title: holiday.title });
}

const isMissed = (mark: Mark | undefined) => mark !== undefined && mark !== 'present';

/** Two rounds of reads and one commit. Only a student who misses or missed the lesson has their month read. */
export const recordAttendance: Handler<'recordAttendance'> = ({ session_id, date, revision, marks }, context) => {
  const { db, caller, isStaff, school, today, now } = context;
  const month = monthOf(date);
  const sheetRef = db.ref('attendance_sheets', attendanceSheetId(session_id, date));

  return db.transaction(async (tx) => {
    const [lesson, before] = await Promise.all([need(db.ref('sessions', session_id)), read(sheetRef, tx)]);
    allowIf(isStaff || lesson.teacher_id === caller.id);

    const changed = Object.keys(marks).filter((id) => marks[id] !== before?.marks[id]);
    if (before && changed.length === 0) return before;

    const missing = changed.filter((id) => isMissed(marks[id]) || isMissed(before?.marks[id]));
    const monthRef = (id: string) => db.ref('attendance_months', attendanceMonthId(id, month));
    const registerRef = db.ref('attendance_registers', classRegisterId(lesson.class_id, month));
    const [students, events, months, storedRegister] = await Promise.all([
      list(db.query(everInClass, { class_ids: lesson.class_id })),
      before ? [] : list(db.all('events').where('months', 'array-contains', month)),
      readMany(missing.map(monthRef), tx),
      read(registerRef, tx),
    ]);
    if (!before) checkHeld(lesson, events, date);
    const lock = sheetLock(date, today, isStaff);
    if (lock) throw new Problem(lock);
    if (revision !== (before?.revision ?? 0)) throw new Problem('stale');

    const unlisted = await readMany(unlistedOnSheet(students, before).map((id) => db.ref('students', id)));
    const roster = rosterOfSheet([...students, ...unlisted], lesson.class_id, date, before);
    const enrolled = new Set(roster.map(({ id }) => id));
    if (roster.some(({ id }) => !marks[id]) || changed.some((id) => !enrolled.has(id)))
      throw new Problem('attendance-roster-changed');

    const sheet = nextSheet(before, { lesson, date, term: termOn(school, date), roster, marks, by: caller, at: now });
    const dayMarks: Record<string, Mark[]> = {};
    for (const student of roster) {
      const mark = marks[student.id];
      if (!mark || !changed.includes(student.id)) continue;
      const record = lessonMarkOf(sheet, student.id, mark);
      tx.set(db.ref('student_attendance', record.id), record);
      tx.set(monthRef(student.id), monthPartOf(sheet, student.id, mark), { merge: true });

      const storedMonth = months.find(({ student_id }) => student_id === student.id);
      const lessons = dayWithMark(storedMonth, sheet, mark);
      dayMarks[student.id] = lessons.filter((each) => each.class_id === sheet.class_id).map((each) => each.mark);
      if (missing.includes(student.id)) notify(context, tx, parentsOf(student), absenceNotice(student, date, lessons));
    }

    const register = withDayMarks(storedRegister ?? blankRegister(lesson.class_id, month), date, dayMarks);
    if (!isEqual(register, storedRegister)) tx.set(registerRef, register);
    tx.set(sheetRef, sheet);
    if (date < today) {
      const changes = changed.map((id) => ({ student_id: id, from: before?.marks[id] ?? null, to: marks[id] }));
      audit(context, tx, { type: 'attendance_sheets', id: sheet.id }, { changes });
    }
    return sheet;
  });
};
