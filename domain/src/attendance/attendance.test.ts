import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attendanceRate, daysFromTo, MARKS, monthSpan, tallyMarks } from '../core';
import type { Lesson, Student } from '../school';
import { markOfDay, summarizeAttendance } from './months';
import type { RosterMarks } from './records';
import { blankRegister, registerLines, withDayMarks } from './registers';
import { absenteesOn, lessonsWithSheets, lessonToRecord } from './schoolDay';
import { excusedEarlier, hasChangedMarks, nextSheet, rosterOfSheet } from './sheets';

const MONDAY = '2027-01-11';

const lessonAt = (hour: number): Lesson => ({
  id: `at${hour}`,
  class_id: 'x1',
  class_name: 'X-1',
  subject: 'Fikih',
  teacher_id: 'ahmad',
  teacher_name: 'Ahmad',
  weekday: 1,
  start: `${hour}:00`,
  end: `${hour}:45`,
  academic_year: '2026/2027',
  from: '2027-01-01',
  to: null,
});

const sheetAt = (hour: number, marks: RosterMarks) =>
  nextSheet(null, {
    lesson: lessonAt(hour),
    date: MONDAY,
    term: { academic_year: '2026/2027', semester: 2 },
    roster: Object.keys(marks).map((id) => ({ id, name: id })),
    marks,
    by: { id: 'ahmad', name: 'Ahmad' },
    at: '2027-01-11T01:00:00.000Z',
  });

const studentOf = (id: string, from = '2026-07-01', to: string | null = null) =>
  ({ id, name: id, nis: null, class_history: [{ class_id: 'x1', from, to }] }) as Student;

test('23 present of 80 is 28.8, and nothing recorded has no rate', () => {
  expect(attendanceRate(23, 80)).toBe(28.8);
  expect(summarizeAttendance(null)).toMatchObject({ rate: null, days: [] });
});

test('a day is H if any lesson was attended, otherwise S, then I, then A; not recorded is blank', () => {
  expect(markOfDay(['absent', 'sick', 'present', 'permitted'])).toBe('present');
  expect(markOfDay(['absent', 'permitted', 'sick'])).toBe('sick');
  expect(markOfDay(['absent', 'permitted'])).toBe('permitted');
  expect(markOfDay(['absent'])).toBe('absent');
  expect(markOfDay([])).toBeNull();
});

test('a register gives back the latest mark of each student and day, in whatever order days are written', () => {
  const period = monthSpan('2027-01');
  const days = daysFromTo(...period);
  const ids = ['ani', 'budi'];
  const students = ids.map((id) => studentOf(id));
  const write = fc.tuple(fc.constantFrom(...ids), fc.constantFrom(...days), fc.constantFrom(...MARKS));
  fc.assert(
    fc.property(fc.array(write, { maxLength: 80, size: 'max' }), (writes) => {
      const register = writes.reduce(
        (page, [id, day, mark]) => withDayMarks(page, day, { [id]: [mark] }),
        blankRegister('x1', '2027-01'),
      );
      const latest = new Map(writes.map(([id, day, mark]) => [id + day, mark]));
      const expected = ids.map((id) => {
        const marks = days.map((day) => latest.get(id + day) ?? null);
        return { id, marks, tally: tallyMarks(marks.filter((mark) => mark !== null)) };
      });
      expect(registerLines(students, [register], 'x1', period)).toMatchObject(expected);
    }),
  );
});

test('a backdated move keeps a student on what was already recorded, and off the rest', () => {
  const students = [
    studentOf('gone', '2026-07-01', '2026-12-31'),
    studentOf('moved', '2026-07-01', '2026-12-31'),
    studentOf('new', '2027-01-20'),
  ];
  const register = withDayMarks(blankRegister('x1', '2027-01'), MONDAY, { moved: ['sick'] });
  expect(rosterOfSheet(students, 'x1', MONDAY, sheetAt(10, { moved: 'sick' }))).toMatchObject([{ id: 'moved' }]);
  expect(registerLines(students, [register], 'x1', monthSpan('2027-01'))).toMatchObject([
    { id: 'moved' },
    { id: 'new' },
  ]);
});

test('sick and permitted carry over from earlier lessons until the student is seen again', () => {
  const sheets = [
    sheetAt(14, { later: 'sick' }),
    sheetAt(11, { ill: 'absent', back: 'present', left: 'permitted', truant: 'absent' }),
    sheetAt(10, { ill: 'sick', back: 'permitted', left: 'present', truant: 'absent' }),
  ];
  expect(excusedEarlier(sheets, lessonAt(12))).toEqual({ ill: 'sick', left: 'permitted' });
  expect(absenteesOn(sheets)[0]).toMatchObject({ name: 'back', lessons: [{ mark: 'permitted' }, { mark: 'present' }] });
});

test.each([
  ['05:00', 'at10'],
  ['10:44', 'at10'],
  ['11:10', 'at12'],
  ['23:59', 'at10'],
])('at %s Home offers the lesson %s', (now, id) => {
  const lessons = lessonsWithSheets([12, 11, 10].map(lessonAt), [], [sheetAt(11, { ani: 'present' })], MONDAY);
  expect(lessonToRecord(lessons, now)?.id).toBe(id);
});

test.each<[marks: RosterMarks, savedMarks: RosterMarks | null, expected: boolean]>([
  [{ ani: 'absent' }, null, true],
  [{ ani: 'present' }, null, false],
  [{ ani: 'present' }, { ani: 'absent' }, true],
  [{ ani: 'absent' }, { ani: 'absent', budi: 'sick' }, false],
])('hasChangedMarks for %j against the saved marks %j returns %s', (marks, savedMarks, expected) => {
  const sheet = savedMarks && sheetAt(10, savedMarks);
  expect(hasChangedMarks(marks, sheet)).toBe(expected);
});
