import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysFromTo, plusDays } from '../core/days';
import type { Lesson } from './records';
import { hoursAfter, isTimetabledOn, lessonsClash } from './timetable';

const MONDAY = '2027-01-04';
const DAYS = daysFromTo(MONDAY, plusDays(MONDAY, 30));
const HOURS = ['10:00', '11:00', '12:00', '13:00'];

const anyLesson = fc
  .record({
    class_id: fc.constantFrom('a', 'b'),
    teacher_id: fc.constantFrom('a', 'b'),
    weekday: fc.constantFrom(1, 7),
    hour: fc.nat(2),
    extra: fc.nat(1),
    first: fc.nat(10),
    days: fc.option(fc.nat(10)),
  })
  .map(
    ({ hour, extra, first, days, ...rest }) =>
      ({
        ...rest,
        start: `1${hour}:00`,
        end: `1${hour + extra + 1}:00`,
        from: plusDays(MONDAY, first),
        to: days === null ? null : plusDays(MONDAY, first + days),
      }) as Lesson,
  );

test('two lessons clash exactly when someone is in both at some moment', () => {
  fc.assert(
    fc.property(anyLesson, anyLesson, (a, b) => {
      const meetTogether =
        DAYS.some((day) => isTimetabledOn(a, day) && isTimetabledOn(b, day)) &&
        HOURS.some((hour) => [a, b].every(({ start, end }) => start <= hour && hour < end));
      expect(lessonsClash(a, b)).toBe(meetTogether && (a.class_id === b.class_id || a.teacher_id === b.teacher_id));
    }),
    { numRuns: 500 },
  );
});

test('the next lesson follows the last, within the day', () => {
  expect(hoursAfter({ start: '07:00', end: '07:45' })).toEqual({ start: '07:45', end: '08:30' });
  expect(hoursAfter({ start: '20:00', end: '23:00' })).toEqual({ start: '23:00', end: '23:59' });
});
