import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays, weekdayOf, type Span } from '../core/days';
import { MARKS, type Mark } from '../core/marks';
import { getClubOfficeInTerm, isInClubOn, spansAfterJoining, spansAfterLeaving } from './membership';
import type { ClubResultDraft } from './records';
import { blankClubRegister, marksAtMeeting, marksOfMember, registerWith, registerWithout } from './register';
import { getClubPublicationState, isClubResultDue, type ClubGridLine } from './results';
import { clubTimesClash, isClubQuiet, nextClubDay } from './schedule';
import { suggestedClubSentence } from './wording';

const anyDay = fc.nat(30).map((offset) => plusDays('2027-01-01', offset));

test('joining and leaving change no earlier day, and stays never overlap', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), anyDay)), anyDay, (steps, probe) => {
      let spans: Span[] = [];
      for (const [joins, day] of steps) {
        const was = isInClubOn({ spans }, probe);
        spans = joins ? spansAfterJoining(spans, day) : spansAfterLeaving(spans, day);
        expect(isInClubOn({ spans }, probe)).toBe(joins ? was || probe >= day : was && probe <= day);
        expect(spans.slice(1).filter(({ from }, index) => from <= (spans[index]?.to ?? from))).toEqual([]);
      }
    }),
  );
});

test('a register gives back, by column and by row, the marks last saved for each meeting', () => {
  const meetingIds = ['m1', 'm2', 'm3'];
  const marks = fc.dictionary(fc.constantFrom('s1', 's2', 's3'), fc.constantFrom(...MARKS));
  const step = fc.record({
    id: fc.constantFrom(...meetingIds),
    date: anyDay,
    cancelled: fc.boolean(),
    marks: fc.option(marks),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const register = steps.reduce(
        (page, each) => (each.marks ? registerWith(page, each, each.marks) : registerWithout(page, each.id)),
        blankClubRegister('page'),
      );
      for (const id of meetingIds) {
        const last = steps.filter((each) => each.id === id).at(-1);
        const expected: Record<string, Mark> = { ...last?.marks };
        expect(marksAtMeeting(register, id)).toEqual(expected);
        expect(marksOfMember(register, 's1').find((each) => each.meeting_id === id)?.mark).toBe(
          last?.cancelled ? undefined : expected.s1,
        );
      }
    }),
  );
});

test('the next meeting skips one that is over, a cancellation and a holiday', () => {
  const club = { weekday: weekdayOf('2027-01-11'), end: '17:00', cancelled_days: ['2027-01-18'], last_met_on: null };
  const isHoliday = (day: string) => day === '2027-01-25';
  expect(nextClubDay(club, '2027-01-11', '16:59', isHoliday)).toBe('2027-01-11');
  expect(nextClubDay(club, '2027-01-11', '17:00', isHoliday)).toBe('2027-02-01');
});

test('times clash when they overlap on one weekday, not when they touch', () => {
  const scouts = { weekday: 6, start: '14:00', end: '15:30' };
  expect(clubTimesClash(scouts, { weekday: 6, start: '15:00', end: '16:00' })).toBe(true);
  expect(clubTimesClash(scouts, { weekday: 6, start: '15:30', end: '16:00' })).toBe(false);
  expect(clubTimesClash(scouts, { ...scouts, weekday: 5 })).toBe(false);
});

test('a club is quiet after more than two weeks without a meeting', () => {
  const club = { archived: false, created_on: '2026-07-01', last_met_on: '2027-01-04' };
  expect([isClubQuiet(club, '2027-01-18'), isClubQuiet(club, '2027-01-19')]).toEqual([false, true]);
});

test.each([
  [{ from: '2027-06-28', to: null }, true],
  [{ from: '2026-07-01', to: '2027-06-10' }, true],
  [{ from: '2026-07-01', to: '2027-01-10' }, false],
  [{ from: '2027-07-01', to: '2027-12-01' }, false],
])('a stay of %o is due a result for January to June: %s', (stay, isDue) => {
  expect(isClubResultDue({ spans: [stay] }, { from: '2027-01-01', to: '2027-06-30' })).toBe(isDue);
});

test('the suggested sentence follows the predicate and the attendance', () => {
  expect(suggestedClubSentence('Hadrah', 'needs_guidance', 50)).toBe(
    'Masih memerlukan bimbingan dalam kegiatan Hadrah. Kehadiran perlu ditingkatkan.',
  );
  expect(suggestedClubSentence('Hadrah', 'fair', null)).toBe(
    'Menunjukkan perkembangan yang cukup dalam kegiatan Hadrah.',
  );
});

test.each([
  ['2025/2026', 1, ''],
  ['2025/2026', 2, 'Ketua'],
  ['2026/2027', 1, 'Ketua'],
  ['2026/2027', 2, ''],
] as const)('the office in %s, semester %i, is "%s"', (academic_year, semester, expected) => {
  const office_history = { '2026-2027-2': '', '2025-2026-2': 'Ketua' };
  expect(getClubOfficeInTerm({ office_history }, { academic_year, semester })).toBe(expected);
});

const PUBLISHED_DRAFT: ClubResultDraft = {
  id: 'draft',
  grades: { s1: { predicate: 'good', sentence: null } },
  revision: 1,
  published_revision: 1,
  published_attendance: { s1: '12/14' },
};

const makeGridLine = (id: string, present: number): ClubGridLine => ({
  id,
  name: id,
  class_id: 'c1',
  class_name: 'X-1',
  office: '',
  spans: [],
  present,
  total: 14,
  rate: null,
});

test("an ungraded member's attendance does not outdate published results", () => {
  expect(getClubPublicationState(PUBLISHED_DRAFT, [makeGridLine('s1', 12), makeGridLine('s2', 3)])).toBe('published');
});

test("a change to a graded member's attendance outdates published results", () => {
  expect(getClubPublicationState(PUBLISHED_DRAFT, [makeGridLine('s1', 13)])).toBe('outdated');
});

test('a newer draft revision outdates published results', () => {
  expect(getClubPublicationState({ ...PUBLISHED_DRAFT, revision: 2 }, [makeGridLine('s1', 12)])).toBe('outdated');
});

test('withdrawn results are unpublished', () => {
  const withdrawn = { ...PUBLISHED_DRAFT, grades: {}, published_attendance: {} };
  expect(getClubPublicationState(withdrawn, [makeGridLine('s1', 12)])).toBe('unpublished');
});
