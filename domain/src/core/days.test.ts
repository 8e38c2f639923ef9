import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  daysApart,
  isDay,
  monthSpan,
  plusDays,
  plusMonths,
  schoolDate,
  schoolInstant,
  schoolTime,
  weekdayOf,
  ZONES,
} from './days';

const anyMoment = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-01-01'), noInvalidDate: true });
const anyZone = fc.constantFrom(...ZONES);

test('23:45 UTC on Sunday is Monday at the school', () => {
  const day = schoolDate(new Date('2027-01-10T23:45Z'), 'WIB');
  expect([day, weekdayOf(day)]).toEqual(['2027-01-11', 1]);
});

test("the school's date agrees with the time zone database", () => {
  const names = { WIB: 'Asia/Jakarta', WITA: 'Asia/Makassar', WIT: 'Asia/Jayapura' };
  fc.assert(
    fc.property(anyMoment, anyZone, (moment, zone) => {
      expect(schoolDate(moment, zone)).toBe(moment.toLocaleDateString('sv', { timeZone: names[zone] }));
    }),
  );
});

test("the school's date and time lead back to the same minute", () => {
  fc.assert(
    fc.property(anyMoment, anyZone, (moment, zone) => {
      const back = schoolInstant(schoolDate(moment, zone), schoolTime(moment, zone), zone);
      expect(back.getTime()).toBe(moment.getTime() - (moment.getTime() % 60_000));
    }),
  );
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(anyMoment, fc.integer({ min: -900, max: 900 }), (moment, count) => {
      const day = schoolDate(moment, 'WIB');
      expect(daysApart(day, plusDays(day, count))).toBe(count);
    }),
  );
});

test('months have their real lengths', () => {
  expect(monthSpan('2028-02')).toEqual(['2028-02-01', '2028-02-29']);
  expect(plusMonths('2027-01', -1)).toBe('2026-12');
  expect(['2027-02-28', '2027-02-29', '2027-13-01', '27-1-1'].map(isDay)).toEqual([true, false, false, false]);
});
