import { expect, test } from 'vitest';
import { deadlineAt } from './deadlines';
import { isAssignedTo } from './recipients';

const school = { zone: 'WIB' } as const;
const assignment = { class_id: 'x-1', set_on: '2027-01-11', due_at: deadlineAt('2027-01-18', '06:00', 'WIB') };
const createStudent = (from: string, to: string | null) => ({ class_history: [{ class_id: 'x-1', from, to }] });

test.each([
  ['joined on the due day', createStudent('2027-01-18', null), true],
  ['joined after the due day', createStudent('2027-01-19', null), false],
  ['left on the creation day', createStudent('2026-07-01', '2027-01-11'), true],
  ['left before the creation day', createStudent('2026-07-01', '2027-01-10'), false],
])('isAssignedTo for a student who %s', (_description, student, expected) => {
  expect(isAssignedTo(assignment, student, school)).toBe(expected);
});

test('an assignment created after its deadline applies to the roster of its creation day', () => {
  const backdated = { ...assignment, set_on: '2027-01-20' };
  expect(isAssignedTo(backdated, createStudent('2027-01-20', null), school)).toBe(true);
});
