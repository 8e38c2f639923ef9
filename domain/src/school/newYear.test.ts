import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countYearMoves, isNextYearTooEarly, planNewYear, shiftedYear, usualYearChoices } from './newYear';
import type { Classroom, DatedTerm } from './records';

const classes = ['X-1', 'XI-1', 'XII-1'].map(
  (name, index) => ({ id: name, name, grade_level: 10 + index }) as Classroom,
);

test('unless staff say otherwise, each class goes up and the last graduates', () => {
  expect(usualYearChoices(classes).classes.map(({ next_name }) => next_name)).toEqual(['XI-1', 'XII-1', null]);
  expect(shiftedYear('2026/2027', 1)).toBe('2027/2028');
});

test('every student leaves or has one place in a class that will exist', () => {
  const nextName = fc.constantFrom('XI-1', '11 1', 'XI IPA', 'Umar', null);
  const exception = fc.constantFrom('repeats', 'leaves', null);
  fc.assert(
    fc.property(fc.constantFrom(...classes), nextName, exception, ({ id: class_id }, next_name, excepted) => {
      const { nextClasses, placeOf } = planNewYear(classes, {
        classes: classes.map(({ id }) => ({ class_id: id, next_name })),
        exceptions: excepted ? [{ student_id: 'ali', fate: excepted }] : [],
      });
      const { fate, room } = placeOf({ id: 'ali', class_id });
      expect(fate).toBe(excepted ?? (next_name ? 'advances' : 'leaves'));
      expect(nextClasses.filter((each) => each === room)).toHaveLength(fate === 'leaves' ? 0 : 1);
      if (fate === 'repeats') expect(room?.name).toBe(class_id);
      expect(nextClasses).toHaveLength(next_name === 'XI IPA' || next_name === 'Umar' ? 4 : 3);
    }),
  );
});

test('the moves counted from a census equal the moves of the individual students', () => {
  const student = fc.record({ room: fc.constantFrom(...classes), fate: fc.constantFrom('repeats', 'leaves', null) });
  fc.assert(
    fc.property(fc.array(student), (generated) => {
      const students = generated.map(({ room, fate }, index) => ({
        id: `s${index}`,
        name: '',
        class_id: room.id,
        class_name: room.name,
        fate,
      }));
      const exceptions = students.flatMap(({ id, fate }) => (fate ? [{ student_id: id, fate }] : []));
      const plan = planNewYear(classes, { ...usualYearChoices(classes), exceptions });
      const census = {
        student_counts: Object.fromEntries(
          classes.map(({ id }) => [id, students.filter(({ class_id }) => class_id === id).length]),
        ),
        students: students.filter(({ fate }) => fate),
      };

      const actual = countYearMoves(classes, plan, census).flatMap(({ from, count, fate, room }) =>
        Array<string>(count).fill(`${from.id} ${fate} ${room?.name}`),
      );

      const expected = students.map((each) => {
        const { fate, room } = plan.placeOf(each);
        return `${each.class_id} ${fate} ${room?.name}`;
      });
      expect(actual.sort()).toEqual(expected.sort());
    }),
  );
});

test.each([
  ['2027-12-31', true],
  ['2028-01-01', false],
])('after a rollover in July 2027, isNextYearTooEarly on %s is %s', (today, expected) => {
  const terms: DatedTerm[] = [
    { academic_year: '2026/2027', semester: 2, from: '2027-01-01' },
    { academic_year: '2027/2028', semester: 1, from: '2027-07-12' },
  ];
  expect(isNextYearTooEarly({ academic_year: '2027/2028', terms }, today)).toBe(expected);
});
