import { MARK_LETTERS, MARKS, type Mark } from '../core/marks';
import { attendanceRate } from '../core/rounding';
import { isInClubOn } from './membership';
import type { ClubMark, ClubMember, ClubRegister } from './records';

const UNMARKED = '-';

const markOf = (letter: string | undefined) => MARKS.find((mark) => MARK_LETTERS[mark] === letter);

export const blankClubRegister = (id: string): ClubRegister => ({ id, meetings: [], rows: {} });

/** One meeting's column, by student. */
export function marksAtMeeting(register: ClubRegister, meetingId: string): Record<string, Mark> {
  const column = register.meetings.findIndex(({ id }) => id === meetingId);
  return Object.fromEntries(
    Object.entries(register.rows).flatMap(([studentId, row]) => {
      const mark = markOf(row[column]);
      return mark ? [[studentId, mark]] : [];
    }),
  );
}

/** One member's row, oldest first, without cancelled meetings. */
export const marksOfMember = (register: ClubRegister, studentId: string): ClubMark[] =>
  register.meetings
    .flatMap(({ id, date, cancelled }, column) => {
      const mark = markOf(register.rows[studentId]?.[column]);
      return mark && !cancelled ? [{ meeting_id: id, date, mark }] : [];
    })
    .sort((a, b) => (a.date < b.date ? -1 : 1));

export function registerWithout(register: ClubRegister, meetingId: string): ClubRegister {
  const column = register.meetings.findIndex(({ id }) => id === meetingId);
  if (column < 0) return register;
  const rows = Object.entries(register.rows).map(([id, row]) => [id, row.slice(0, column) + row.slice(column + 1)]);
  return {
    id: register.id,
    meetings: register.meetings.filter(({ id }) => id !== meetingId),
    rows: Object.fromEntries(rows),
  };
}

/** The register with this meeting's column added, or replaced. */
export function registerWith(
  register: ClubRegister,
  { id, date, cancelled }: ClubRegister['meetings'][number],
  marks: Record<string, Mark>,
): ClubRegister {
  const { meetings, rows } = registerWithout(register, id);
  const longer = Object.keys({ ...rows, ...marks }).map((studentId) => {
    const mark = marks[studentId];
    return [studentId, (rows[studentId] ?? UNMARKED.repeat(meetings.length)) + (mark ? MARK_LETTERS[mark] : UNMARKED)];
  });
  return { id: register.id, meetings: [...meetings, { id, date, cancelled }], rows: Object.fromEntries(longer) };
}

export interface ClubTurnout {
  present: number;
  total: number;
  rate: number | null;
}

/** Only days of membership count, so a leaving date entered late takes back the absences after it. */
export function clubTurnout(marks: readonly ClubMark[], member: Pick<ClubMember, 'spans'>): ClubTurnout {
  const counted = marks.filter(({ date }) => isInClubOn(member, date));
  const present = counted.filter(({ mark }) => mark === 'present').length;
  return { present, total: counted.length, rate: attendanceRate(present, counted.length) };
}
