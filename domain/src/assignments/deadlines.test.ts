import fc from 'fast-check';
import { expect, test } from 'vitest';
import { schoolDate, schoolTime, ZONES } from '../core/days';
import { deadlineAt, isPastDeadline } from './deadlines';

test("work is late exactly when the school's clock shows a later minute than the deadline's", () => {
  const moments = fc.date({ min: new Date('2020-01-01'), max: new Date('2050-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(
      moments,
      fc.integer({ min: -120_000, max: 120_000 }),
      fc.constantFrom(...ZONES),
      (due, laterMs, zone) => {
        const sent = new Date(due.getTime() + laterMs);
        const onClock = (moment: Date) => schoolDate(moment, zone) + schoolTime(moment, zone);
        const due_at = deadlineAt(schoolDate(due, zone), schoolTime(due, zone), zone);
        expect(isPastDeadline({ due_at }, sent.toISOString())).toBe(onClock(sent) > onClock(due));
      },
    ),
  );
});
