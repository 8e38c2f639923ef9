import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysFromTo, plusDays, spanHolds } from '../core/days';
import type { Student } from './records';
import { classOn, rosterOn, stampOf } from './rosters';
import { blankSchool } from './settings';
import { leftAfter, movedTo } from './stays';

const FIRST_DAY = '2026-12-28';
const DAYS = daysFromTo(FIRST_DAY, plusDays(FIRST_DAY, 20));
const room = (id: string) => ({ id, name: id });
const joined = (name: string) =>
  movedTo({ id: name, name, class_history: [] as Student['class_history'] } as Student, room('a'), FIRST_DAY);

test('moving and leaving never change an earlier day, and nobody is ever in two classes', () => {
  const steps = fc.array(fc.record({ wait: fc.nat(3), to: fc.constantFrom('a', 'b', 'c', null) }), { maxLength: 6 });
  fc.assert(
    fc.property(steps, (changes) => {
      let student: Student = joined('Ali');
      let day = FIRST_DAY;
      for (const { wait, to } of changes) {
        day = plusDays(day, wait);
        const before = student;
        student = to ? movedTo(before, room(to), day) : leftAfter(before, day);
        const changedFrom = to ? day : plusDays(day, 1);
        expect(DAYS.map((each) => classOn(student, each))).toEqual(
          DAYS.map((each) => (each < changedFrom ? classOn(before, each) : to)),
        );
        expect(DAYS.filter((each) => student.class_history.filter((stay) => spanHolds(stay, each)).length > 1)).toEqual(
          [],
        );
        expect(new Set(student.class_ids)).toEqual(new Set(student.class_history.map((stay) => stay.class_id)));
      }
    }),
  );
});

test('a move undone on the same day leaves no trace', () => {
  expect(movedTo(movedTo(joined('Ali'), room('b'), '2027-01-04'), room('a'), '2027-01-04')).toEqual(joined('Ali'));
});

test('a roster and a backdated record follow the class of their day', () => {
  const moved = movedTo(joined('Budi'), room('b'), '2027-01-04');
  const students = [joined('citra'), moved, leftAfter(joined('Ali'), '2027-01-04')];
  const namesOn = (day: string) => rosterOn(students, 'a', day).map(({ name }) => name);
  expect(['2027-01-03', '2027-01-04', '2027-01-05'].map(namesOn)).toEqual([
    ['Ali', 'Budi', 'citra'],
    ['Ali', 'citra'],
    ['citra'],
  ]);
  expect(stampOf(moved, blankSchool('2027-01-11'), '2026-12-30')).toEqual({
    student_id: 'Budi',
    class_id: 'a',
    academic_year: '2026/2027',
    semester: 1,
  });
});
